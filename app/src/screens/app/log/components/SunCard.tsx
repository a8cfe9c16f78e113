import { clearSkyUv, uvLabel } from '@apricate/rules';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { SpfPicker } from '@/components/SpfPicker';
import { Text } from '@/components/Text';
import { usePlace } from '@/stores/hooks';
import type { PastForm } from '../hooks/usePastForm';

const SOURCES = [
  { value: 'forecast', label: 'Forecast' },
  { value: 'own', label: 'Enter it myself' },
] as const;

/** The sunscreen worn, and where the UV comes from. */
export function SunCard({ form: { control, choice, draft, span, cached } }: { form: PastForm }): ReactNode {
  const place = usePlace();
  const where = place?.isCurrent ? 'where you are now' : `in ${place?.name}`;
  const typical = place && uvLabel(clearSkyUv(place, (span.from + span.to) / 2));
  return (
    <Card className="gap-3">
      <Text variant="strong">Sunscreen you wore (SPF)</Text>
      <SpfPicker {...choice('spf')} />
      {cached && (
        <>
          <Text variant="strong">UV</Text>
          <Segmented label="Source of the UV" options={SOURCES} {...choice('uvFrom')} />
        </>
      )}
      {cached && draft.uvFrom === 'forecast' ? (
        <Text variant="note">Counted with the UV {where}.</Text>
      ) : (
        <>
          <Field control={control} name="uv" label="UV index at the time" inputMode="decimal" />
          <Text variant="note">
            {!cached && 'No forecast is saved for then. '}
            {typical && `A clear sky ${where} gives about ${typical} at that time.`}
          </Text>
        </>
      )}
    </Card>
  );
}
