import { dayLabel, type Plan, type PlanDay } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconBadge, TONES } from '@/components/Icon';
import { RowGroup } from '@/components/Rows';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useSheet } from '@/lib/useSheet';
import { MOVED_TEXTS, useDayLook } from './day-look';
import { DaySheet } from './Day.sheet';

function DayRow({ day, name, onPress }: { day: PlanDay; name: string; onPress: () => void }): ReactNode {
  const { icon, tone, title, note } = useDayLook(day);
  const moved = day.session?.moved;
  return (
    <Tappable
      aria-label={`${name}: ${title}. ${note}${moved ? `. ${MOVED_TEXTS[moved]}` : ''}`}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <IconBadge of={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{name}</Text>
          <Text
            className={cn('tabular-nums', tone === 'plain' ? 'text-muted' : ['font-bold', TONES[tone].text])}
          >
            {title}
          </Text>
        </View>
        <Text variant="note" className="tabular-nums">
          {moved ? `${note} · moved` : note}
        </Text>
      </View>
    </Tappable>
  );
}

interface Props {
  plan: Plan;
  days: PlanDay[];
  today: string;
  /** The place's zone, when it is not the phone's. */
  zone: string | undefined;
}

export function DayList({ plan, days, today, zone }: Props): ReactNode {
  const [show, sheet] = useSheet();
  const [date, setDate] = useState<string>();
  const chosen = days.find((day) => day.date === date);
  return (
    <>
      {[days.slice(0, 7), days.slice(7)].map((week, index) => (
        <RowGroup key={index} title={`Week ${index + 1}${zone ? ` · ${zone}` : ''}`}>
          {week.map((day) => (
            <DayRow
              key={day.date}
              day={day}
              name={dayLabel(day.date, today)}
              onPress={() => {
                setDate(day.date);
                show();
              }}
            />
          ))}
        </RowGroup>
      ))}
      {chosen && <DaySheet {...sheet} plan={plan} day={chosen} today={today} />}
    </>
  );
}
