import { dayAt } from '@apricate/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Text } from '@/components/Text';
import { UvCard } from '@/components/forecast/UvCard';
import { useForecast, useLiveSession, useNow, usePlace } from '@/stores/hooks';

/**
 * The first frame: the cached UV, at the position that it has on Today. It renders outside the UI providers, so it
 * must not use navigation, gesture or animation modules.
 */
export function LaunchScreen(): ReactNode {
  const place = usePlace();
  const now = useNow();
  const { outlook } = useForecast(place);
  const liveSession = useLiveSession();
  if (!place || !outlook || !dayAt(outlook, now)) return null;

  return (
    <View className="flex-1 bg-background">
      <View className="rounded-b-3xl bg-surface" style={{ paddingTop: initialWindowMetrics?.insets.top }}>
        <View className="min-h-17 justify-center px-5">
          <Text variant="title">Apricate</Text>
        </View>
      </View>
      <View className="gap-4 p-4">
        {liveSession && <View className="h-20 rounded-3xl bg-accent" />}
        <UvCard place={place} outlook={outlook}>
          <View className="h-33" />
        </UvCard>
      </View>
    </View>
  );
}
