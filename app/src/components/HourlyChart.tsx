import {
  axisLabel,
  chartHours,
  chartTop,
  type ForecastHour,
  HOUR,
  type Outlook,
  type OutlookDay,
  findPeakHour,
  placeClock,
  UV_BANDS,
  uvBand,
  uvLabel,
} from '@apricate/rules';
import { useThemeColor } from 'heroui-native/hooks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { pctLabel, tempLabel } from '@/lib/format';
import { useHour12, useNow, useProfile } from '@/stores/hooks';
import { PillButton } from './PillButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HEIGHT = 128;

export function uvInWords(uv: number | null): string {
  return uv === null ? 'UV unknown' : `UV ${uvLabel(uv)} ${UV_BANDS[uvBand(uv)].label}`;
}

function Bars({ hours, picked }: { hours: ForecastHour[]; picked: number }): ReactNode {
  const [track, unknown] = useThemeColor(['default', 'muted']);
  const top = chartTop(hours);
  const across = (columns: number): `${number}%` => `${(100 * columns) / hours.length}%`;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect x={across(picked)} width={across(1)} height={HEIGHT} rx={8} fill={track} />
      {hours.map(({ at, uv }, index) => {
        const height = Math.max(uv === null ? 12 : 4, ((uv ?? 0) / top) * (HEIGHT - 8));
        const paint = uv === null ? { fill: 'none', stroke: unknown } : { fill: UV_BANDS[uvBand(uv)].color };
        return (
          <Rect
            key={at}
            x={across(index + 0.17)}
            y={HEIGHT - 4 - height}
            width={across(0.66)}
            height={height}
            rx={Math.min(5, height / 2)}
            opacity={uv === 0 ? 0.35 : 1}
            {...paint}
          />
        );
      })}
    </Svg>
  );
}

interface Props {
  outlook: Outlook;
  day: OutlookDay;
  /** More detail on the picked hour. */
  children?: (hour: ForecastHour) => ReactNode;
}

/** A day's UV from 06:00 to 21:00 in the place's time. It opens on the present hour, or else on the peak. */
export function HourlyChart({ outlook, day, children }: Props): ReactNode {
  const [now, hour12, { unitsTemp }] = [useNow(), useHour12(), useProfile()];
  const [pickedAt, pick] = useState<number>();
  const hours = chartHours(day);
  const holding = (at = NaN): ForecastHour | undefined =>
    hours.find((hour) => at >= hour.at && at < hour.at + HOUR);
  const picked = holding(pickedAt) ?? holding(now) ?? holding(findPeakHour(day)?.at) ?? hours[0];
  if (!picked) return null;
  const index = hours.indexOf(picked);
  const headline = (hour: ForecastHour): string =>
    `${placeClock(outlook, hour.at, hour12)} · ${uvInWords(hour.uv)}`;
  const step = (by: number): { disabled: boolean; onPress: () => void } => ({
    disabled: !hours[index + by],
    onPress: () => pick(hours[index + by]?.at),
  });

  return (
    <View className="gap-3">
      <View role="group" aria-label="Hourly UV chart" className="pb-6">
        <Bars hours={hours} picked={index} />
        <View className="absolute inset-0 flex-row">
          {hours.map((hour) => (
            <Tappable
              key={hour.at}
              aria-label={headline(hour)}
              onPress={() => pick(hour.at)}
              className="flex-1 items-center justify-end"
            >
              {axisLabel(hour, hour12) !== '' && (
                <View className="w-12 items-center">
                  <Text variant="axis">{axisLabel(hour, hour12)}</Text>
                </View>
              )}
            </Tappable>
          ))}
        </View>
      </View>
      <View className="flex-row items-center rounded-3xl bg-surface-secondary py-1">
        <PillButton label="Earlier hour" icon={ChevronLeft} iconOnly variant="ghost" {...step(-1)} />
        <View className="-mx-2 flex-1" aria-live="polite">
          <Text variant="strong" className="text-center tabular-nums">
            {headline(picked)}
          </Text>
          <Text variant="note" className="text-center">
            {tempLabel(picked.tempC, unitsTemp)} · {pctLabel(picked.cloudPct)} cloud
          </Text>
        </View>
        <PillButton label="Later hour" icon={ChevronRight} iconOnly variant="ghost" {...step(1)} />
      </View>
      {children?.(picked)}
    </View>
  );
}
