import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { countLabel, spfLabel } from '@/lib/format';
import { SHADE_NAMES, SKIN, skinLabel } from '@/lib/skin';
import { useProfile } from '@/stores/hooks';

export function ProfileCard(): ReactNode {
  const { navigate } = useNavigation();
  const { skinType, goalShade, defaultSpf, vitDGoalIu } = useProfile();
  const { tones } = SKIN[skinType];
  return (
    <Card>
      <Tappable onPress={() => navigate('Profile')} className="flex-row items-center gap-3">
        <View className="size-14 flex-row overflow-hidden rounded-full border border-border">
          <View className="flex-1" style={{ backgroundColor: tones[1] }} />
          <View className="flex-1" style={{ backgroundColor: tones[goalShade] }} />
        </View>
        <View className="flex-1">
          <Text variant="label">Skin and goals</Text>
          <Text variant="strong" className="text-lg">
            {skinLabel(skinType)}
          </Text>
          <Text variant="note">
            {SHADE_NAMES[goalShade]} · {spfLabel(defaultSpf)} · {countLabel(vitDGoalIu)} IU
          </Text>
        </View>
        <Icon of={ChevronRight} color="muted" />
      </Tappable>
    </Card>
  );
}
