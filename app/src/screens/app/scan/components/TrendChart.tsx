import { dayLabel, type Measure, RETAKE_NOISE, type ScanPair, type ScoredScan } from '@apricate/rules';
import { useThemeColor } from 'heroui-native/hooks';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useDate } from '@/stores/hooks';
import { MEASURE_WORDS } from './measures';

const HEIGHT = 160;
/** Kept clear all round, so that no dot is cut. */
const INSET = 8;
/** The whole scale, since a closer view would make noise look like change. */
const TICKS = [100, 75, 50, 25, 0];

interface Props {
  /** Oldest first. */
  scans: ScoredScan[];
  ends: ScanPair;
  measure: Measure;
}

/** One score over time, on a band of the values that are no clear change from the first. */
export function TrendChart({ scans, ends: [first, last], measure }: Props): ReactNode {
  const [grid, band, line, dot] = useThemeColor([
    'border',
    'accent-soft',
    'accent',
    'accent-soft-foreground',
  ]);
  const [[width, setWidth], today] = [useState(0), useDate()];
  const x = ({ takenAt }: ScoredScan): number =>
    INSET + ((width - 2 * INSET) * (takenAt - first.takenAt)) / (last.takenAt - first.takenAt || 1);
  const y = (score: number): number => INSET + (HEIGHT - 2 * INSET) * (1 - score / 100);
  const top = y(Math.min(100, first[measure] + RETAKE_NOISE[measure]));
  const bottom = y(Math.max(0, first[measure] - RETAKE_NOISE[measure]));
  const spoken = `${MEASURE_WORDS[measure].name}, oldest first: ${scans.map((scan) => scan[measure]).join(', ')}`;

  return (
    <View accessible role="img" aria-label={spoken} className="flex-row gap-2">
      <View className="items-end justify-between" style={{ height: HEIGHT }}>
        {TICKS.map((tick) => (
          <Text key={tick} variant="axis">
            {tick}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          <Rect y={top} width="100%" height={bottom - top} rx={6} fill={band} />
          {TICKS.map((tick) => (
            <Line key={tick} x1={0} x2="100%" y1={y(tick)} y2={y(tick)} stroke={grid} />
          ))}
          {width > 0 && (
            <>
              <Polyline
                points={scans.map((scan) => `${x(scan)},${y(scan[measure])}`).join(' ')}
                fill="none"
                stroke={line}
                strokeWidth={3}
                strokeLinejoin="round"
              />
              {scans.map((scan) => (
                <Circle
                  key={scan.id}
                  cx={x(scan)}
                  cy={y(scan[measure])}
                  r={scan === last ? 6 : 3.5}
                  fill={dot}
                />
              ))}
            </>
          )}
        </Svg>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="axis">{dayLabel(first.date, today)}</Text>
          <Text variant="axis">{dayLabel(last.date, today)}</Text>
        </View>
      </View>
    </View>
  );
}
