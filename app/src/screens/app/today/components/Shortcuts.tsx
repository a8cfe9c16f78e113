import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, IconBadge } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { FEATURES } from '../../premium/components/features';
import { usePremium } from '../../premium/PremiumGate';

const ACTIONS = [
  ['Plan', FEATURES.plan],
  ['Spots', FEATURES.spots],
  ['Scan', FEATURES.scan],
] as const;

export function Shortcuts(): ReactNode {
  const [{ navigate }, premium] = [useNavigation(), usePremium()];
  return (
    <View className="flex-row gap-3">
      {ACTIONS.map(([name, { icon }]) => (
        <Tappable
          key={name}
          aria-label={name}
          accessibilityHint={premium ? undefined : 'Needs Premium'}
          onPress={() => navigate(name)}
          className="flex-1"
        >
          <Card className="items-center gap-1.5 px-0 pt-5 pb-4">
            <IconBadge of={icon} className="rounded-2xl" />
            <Text variant="strong" maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
            {!premium && (
              <View className="absolute top-2.5 right-2.5">
                <Icon of={Lock} color="muted" size={12} />
              </View>
            )}
          </Card>
        </Tappable>
      ))}
    </View>
  );
}
