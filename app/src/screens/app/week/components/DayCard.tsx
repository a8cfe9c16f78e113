import {
  bestWindow,
  dayLabel,
  noWindowReason,
  type Outlook,
  type OutlookDay,
  findPeakHour,
  placeSpan,
} from '@apricate/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BandChip } from '@/components/BandChip';
import { Card } from '@/components/Card';
import { HourlyChart } from '@/components/HourlyChart';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { NO_WINDOW_TEXTS } from '@/lib/offer';
import { useHour12, useNow } from '@/stores/hooks';
import { MinutesBySpf } from './MinutesBySpf';

interface Props {
  outlook: Outlook;
  day: OutlookDay;
  /** The place's date now. */
  today: string;
  open: boolean;
  onToggle: () => void;
}

export function DayCard({ outlook, day, today, open, onToggle }: Props): ReactNode {
  const [now, hour12] = [useNow(), useHour12()];
  const best = bestWindow(outlook.curve, day, now);
  const peak = findPeakHour(day);
  return (
    <Card className="py-3">
      <Tappable aria-expanded={open} onPress={onToggle} className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text variant="strong">{dayLabel(day.date, today)}</Text>
            <Text variant="note" className="tabular-nums">
              {best
                ? placeSpan(outlook, best, hour12)
                : NO_WINDOW_TEXTS[noWindowReason(outlook.curve, day, now)]}
            </Text>
          </View>
          {peak && <BandChip uv={peak.uv} withNumber />}
        </View>
        <Icon of={open ? ChevronUp : ChevronDown} color="muted" />
      </Tappable>
      {open && (
        <HourlyChart outlook={outlook} day={day}>
          {(hour) => <MinutesBySpf curve={outlook.curve} at={hour.at} />}
        </HourlyChart>
      )}
    </Card>
  );
}
