import { dateLabel, type VitDDay } from '@apricate/rules';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { countLabel } from '@/lib/format';
import { useProfile } from '@/stores/hooks';
import { Card } from '../Card';
import { GoalKey, GoalLine } from '../GoalLine';
import { Text } from '../Text';
import { useVitaminD } from './useVitaminD';

/** "850", "1.2k" or "50k", so that seven fit side by side. */
function shortCount(iu: number): string {
  return iu < 1000 ? String(iu) : `${Number((iu / 1000).toPrecision(2))}k`;
}

/** Seven days of vitamin D against the goal. */
export function WeekChart({ week, small }: { week: VitDDay[]; small?: boolean }): ReactNode {
  const { vitDGoalIu } = useProfile();
  const [empty, fill] = useThemeColor(['default', 'accent']);
  const height = small ? 56 : 128;
  const top = 1.08 * Math.max(vitDGoalIu, ...week.map(({ totalIu }) => totalIu));
  const across = (columns: number): `${number}%` => `${(100 * columns) / week.length}%`;
  const days = week.map(({ date, totalIu }) => `${dateLabel(date, 'EEEE')} ${countLabel(totalIu)}`);
  const summary = `Estimated vitamin D in IU: ${days.join(', ')}. The goal is ${countLabel(vitDGoalIu)}.`;

  return (
    <View accessible role="img" aria-label={summary} className="gap-1.5">
      <Svg width="100%" height={height}>
        {week.map(({ date, totalIu }, index) => {
          const bar = Math.max(4, (totalIu / top) * height);
          return (
            <Rect
              key={date}
              x={across(index + 0.2)}
              y={height - bar}
              width={across(0.6)}
              height={bar}
              rx={Math.min(small ? 4 : 8, bar / 2)}
              fill={totalIu > 0 ? fill : empty}
            />
          );
        })}
        <GoalLine y={height * (1 - vitDGoalIu / top)} />
      </Svg>
      <View className="flex-row">
        {week.map((day) => (
          <View key={day.date} className="flex-1 items-center">
            <Text variant="axis" className={cn(day === week.at(-1) && 'font-bold text-foreground')}>
              {dateLabel(day.date, small ? 'EEEEE' : 'EEE')}
            </Text>
            {!small && (
              <Text variant="axis" className="text-foreground">
                {shortCount(day.totalIu)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

export function WeekCard({ title }: { title: string }): ReactNode {
  const [{ week, averageIu }, { vitDGoalIu }] = [useVitaminD(), useProfile()];
  return (
    <Card title={title} note={`Estimated average: ${countLabel(averageIu)} IU a day`}>
      <WeekChart week={week} />
      <GoalKey label={`${countLabel(vitDGoalIu)} IU`} />
    </Card>
  );
}
