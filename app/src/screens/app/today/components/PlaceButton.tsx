import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePlace } from '@/stores/hooks';

export function PlaceButton(): ReactNode {
  const { navigate } = useNavigation();
  const place = usePlace();
  const name = place?.name ?? 'No place';
  return (
    <Tappable
      aria-label={`${name}. Change place`}
      onPress={() => navigate('Places')}
      className="shrink flex-row items-center gap-1.5 rounded-full bg-default px-3.5"
    >
      <Icon of={place?.isCurrent ? Navigation : MapPin} size={16} />
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink text-[15px]">
        {name}
      </Text>
    </Tappable>
  );
}
