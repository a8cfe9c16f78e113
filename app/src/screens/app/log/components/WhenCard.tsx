import { clockLabel, dayLabel, MINUTE, readTime, shiftDate } from '@apricate/rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { type Choice, Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useDate, useHour12 } from '@/stores/hooks';
import { type PastForm, TIME_STEP_MIN } from '../hooks/usePastForm';

const NOON = 12 * 60;
const HALVES = [
  { value: 0, label: 'am' },
  { value: NOON, label: 'pm' },
];
const LENGTHS = { sun: [15, 30, 45, 60], outside: [30, 60, 120, 240], sunbed: [4, 6, 8, 10] };

function DayStepper({ value, onChange }: Choice<string>): ReactNode {
  const today = useDate();
  const step = (days: number) => (): void => onChange(shiftDate(value, days));
  return (
    <View className="flex-row items-center rounded-3xl bg-default">
      <PillButton label="Earlier day" icon={ChevronLeft} iconOnly variant="ghost" onPress={step(-1)} />
      <Text variant="strong" aria-live="polite" className="flex-1 text-center">
        {dayLabel(value, today)}
      </Text>
      <PillButton
        label="Later day"
        icon={ChevronRight}
        iconOnly
        variant="ghost"
        disabled={value >= today}
        onPress={step(1)}
      />
    </View>
  );
}

/** Changes the typed time without the keyboard, whose number pad has no am or pm. */
function TimeButtons({ value, onChange }: Choice<string>): ReactNode {
  const hour12 = useHour12();
  const { minutes = NaN, certain = false } = readTime(value) ?? {};
  const onClock = (time: number): boolean => time >= 0 && time < 2 * NOON;
  const set = (time: number): void => onChange(onClock(time) ? clockLabel(time * MINUTE, hour12, 0) : value);
  const unclear = hour12 && !certain;
  return (
    <>
      {hour12 && (
        <Segmented
          label="Morning or afternoon"
          options={HALVES}
          value={unclear ? NaN : minutes - (minutes % NOON)}
          onChange={(half) => set(half + (minutes % NOON))}
        />
      )}
      <ButtonRow>
        {[-TIME_STEP_MIN, TIME_STEP_MIN].map((by) => (
          <PillButton
            key={by}
            label={by < 0 ? 'Earlier' : 'Later'}
            variant="tertiary"
            className="grow basis-24"
            disabled={unclear || !onClock(minutes + by)}
            onPress={() => set(minutes + by)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

export function WhenCard({ form: { control, draft, choice } }: { form: PastForm }): ReactNode {
  const lengths = LENGTHS[draft.type]
    .map(String)
    .map((value) => ({ value, label: value, spoken: `${value} min` }));
  return (
    <Card className="gap-3">
      <Text variant="strong">Day</Text>
      <DayStepper {...choice('date')} />
      <Field control={control} name="start" label="Start time" inputMode="decimal" selectTextOnFocus />
      <TimeButtons {...choice('start')} />
      <Field control={control} name="minutes" label="Minutes" inputMode="numeric" selectTextOnFocus />
      <Segmented label="Usual lengths" options={lengths} {...choice('minutes')} />
    </Card>
  );
}
