import type { Place } from '@apricate/rules';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Field } from '@/components/Field';
import { DetailLayout } from '@/layouts/Detail.layout';
import type { ScreenProps } from '@/lib/routes';
import { useAttempt } from '@/lib/useAttempt';
import { useStores } from '@/stores/hooks';
import { PlaceResults } from './components/PlaceResults';
import { YourPlaces } from './components/YourPlaces';

export function PlacesScreen({ navigation, route }: ScreenProps<'Places'>): ReactNode {
  const { places } = useStores();
  const attempt = useAttempt();
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim();
  const keep = route.params?.keep;

  async function pick(place: Place): Promise<void> {
    if (!keep) {
      places.choose(place);
      navigation.goBack();
    } else if (await attempt(() => places.add(place))) navigation.popTo('Week', { placeId: place.id });
  }

  return (
    <DetailLayout title={keep ? 'Add a place' : 'Places'}>
      <Field
        control={control}
        name="query"
        label="Search for a place"
        placeholder="Town, island or coast"
        inputMode="search"
        autoCorrect={false}
        maxLength={80}
      />
      {query ? (
        <PlaceResults query={query} onPick={pick} />
      ) : (
        <YourPlaces onPick={pick} onLocated={keep ? undefined : navigation.goBack} />
      )}
    </DetailLayout>
  );
}
