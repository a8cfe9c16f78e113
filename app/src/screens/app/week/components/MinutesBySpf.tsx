import { type Curve, phoneDate, skyBlock, sunOffer, uvAt } from '@apricate/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPF_OPTIONS } from '@/components/SpfPicker';
import { Text } from '@/components/Text';
import { BLOCK_TEXTS } from '@/lib/offer';
import { useDate, useProfile, useTodayTotals } from '@/stores/hooks';

/** The safe minutes of a session that starts at an instant, at each SPF. */
export function MinutesBySpf({ curve, at }: { curve: Curve; at: number }): ReactNode {
  const [{ skinType }, { doseJm2 }, today] = [useProfile(), useTodayTotals(), useDate()];
  const exposure = { skinType, curve, now: at, doseTodayJm2: phoneDate(at) === today ? doseJm2 : 0 };
  const block = skyBlock(uvAt(curve, at));
  if (block) {
    return (
      <Text variant="strong" className="pb-2 text-center">
        {BLOCK_TEXTS[block].title}
      </Text>
    );
  }
  return (
    <View className="gap-2 pb-1">
      <Text variant="label" className="text-center">
        Safe minutes from this hour
      </Text>
      <View className="flex-row flex-wrap justify-around gap-x-3 gap-y-2">
        {SPF_OPTIONS.map(({ value: spf, label, spoken }) => {
          const { minutes } = sunOffer({ ...exposure, spf });
          return (
            <View
              key={spf}
              accessible
              role="group"
              aria-label={`${spoken}: ${minutes} min`}
              className="items-center"
            >
              <Text variant="figure" className="text-xl">
                {minutes}
              </Text>
              <Text variant="axis">{spf ? spoken : label}</Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
