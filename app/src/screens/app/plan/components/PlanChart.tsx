import { dateLabel, type PlanDay } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

const HEIGHT = 84;
const BARS = {
  Done: 'bg-success',
  Planned: 'bg-accent',
  Estimate: 'border border-accent bg-accent-soft',
};

function kindOf({ state, estimate }: PlanDay): keyof typeof BARS | null {
  if (state === 'done') return 'Done';
  if (state === 'live') return 'Planned';
  if (state !== 'open') return null;
  return estimate ? 'Estimate' : 'Planned';
}

/** The fortnight's minutes, a bar to a day. */
export function PlanChart({ days, today }: { days: PlanDay[]; today?: string }): ReactNode {
  const top = Math.max(1, ...days.map(({ minutes }) => minutes));
  const kinds = new Set(days.flatMap((day) => kindOf(day) ?? []));
  const spoken = days
    .filter(({ minutes }) => minutes > 0)
    .map(({ date, minutes }) => `${dateLabel(date)}: ${minutes}`);
  if (kinds.size === 0) return null;
  return (
    <View accessible role="img" aria-label={`Minutes by day. ${spoken.join(', ')}`} className="gap-3">
      <View className="-mx-1 flex-row items-end">
        {days.map((day) => {
          const kind = kindOf(day);
          return (
            <View key={day.date} className="flex-1 items-center gap-1">
              {day.minutes > 0 && (
                <Text
                  variant="axis"
                  maxFontSizeMultiplier={1}
                  className="w-8 text-center text-[11px] tracking-tighter"
                >
                  {day.minutes}
                </Text>
              )}
              <View
                className={cn('w-2/3 rounded-md', kind ? BARS[kind] : 'bg-default')}
                style={{ height: Math.max(4, (HEIGHT * day.minutes) / top) }}
              />
              <View
                className={cn('size-4.5 justify-center rounded-full', day.date === today && 'bg-foreground')}
              >
                <Text
                  variant="axis"
                  maxFontSizeMultiplier={1}
                  className={cn('text-center', day.date === today && 'font-bold text-background')}
                >
                  {dateLabel(day.date, 'EEEEE')}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {[...kinds].map((kind) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className={cn('size-2.5 rounded-full', BARS[kind])} />
            <Text variant="axis">{kind}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
