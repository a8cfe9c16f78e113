import { dateLabel, daysBetween, type Shade, SHADES, type ShadeTrend } from '@apricate/rules';
import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { GoalLine } from '@/components/GoalLine';
import { Text } from '@/components/Text';
import { SHADE_NAMES, SKIN } from '@/lib/skin';
import { useProfile } from '@/stores/hooks';

const DEEPEST_FIRST = [...SHADES].reverse();
/** Per cent of the width kept clear at each side, so that no dot is cut. */
const MARGIN = 6;

function inWords({ points }: ShadeTrend, goal: Shade): string {
  const changes = points
    .filter(({ shade }, index) => shade !== points[index - 1]?.shade)
    .map(({ date, shade }) => `${SHADE_NAMES[shade]} on ${dateLabel(date, 'd MMMM')}`);
  return `Shade over time: ${changes.join(', ') || 'not rated'}. The goal is ${SHADE_NAMES[goal]}.`;
}

/** The rated shades in the person's own tones, against the goal. */
export function ShadeChart({ trend, small }: { trend: ShadeTrend; small?: boolean }): ReactNode {
  const { skinType, goalShade } = useProfile();
  const [line, rim] = useThemeColor(['accent', 'muted']);
  const { tones } = SKIN[skinType];
  const { from, to, points } = trend;
  const height = small ? 78 : 180;
  const y = (shade: Shade): number => height * (1 - (shade - 0.5) / SHADES.length);
  const x = (date: string): `${number}%` =>
    `${MARGIN + ((100 - 2 * MARGIN) * daysBetween(from, date)) / daysBetween(from, to)}%`;
  const pattern = daysBetween(from, to) > 120 ? 'MMM yyyy' : 'd MMM';

  return (
    <View accessible role="img" aria-label={inWords(trend, goalShade)} className="flex-row gap-1.5">
      {!small && (
        <View className="items-end justify-around" style={{ height }}>
          {DEEPEST_FIRST.map((shade) => (
            <Text
              key={shade}
              variant="axis"
              className={cn(shade === goalShade && 'font-bold text-foreground')}
            >
              {SHADE_NAMES[shade]}
            </Text>
          ))}
        </View>
      )}
      <View
        className={cn('overflow-hidden rounded-full border border-field-border', small ? 'w-3' : 'w-5')}
        style={{ height }}
      >
        {DEEPEST_FIRST.map((shade) => (
          <View key={shade} className="flex-1" style={{ backgroundColor: tones[shade] }} />
        ))}
      </View>
      <View className="flex-1">
        <Svg width="100%" height={height}>
          <GoalLine y={y(goalShade)} />
          {points.map(({ date, shade }, index) => {
            const next = points[index + 1];
            const ends = next && { x1: x(date), y1: y(shade), x2: x(next.date), y2: y(next.shade) };
            return ends && <Line key={date} {...ends} stroke={line} strokeWidth={small ? 2 : 3} />;
          })}
          {points.map(({ date, shade }, index) => (
            <Circle
              key={date}
              cx={x(date)}
              cy={y(shade)}
              r={(small ? 3.5 : 6) * (index === points.length - 1 ? 1.5 : 1)}
              fill={tones[shade]}
              stroke={rim}
              strokeWidth={small ? 0.75 : 1}
            />
          ))}
        </Svg>
        {!small && (
          <View className="flex-row justify-between">
            <Text variant="axis">{dateLabel(from, pattern)}</Text>
            <Text variant="axis">{dateLabel(to, pattern)}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
