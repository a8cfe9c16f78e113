import {
  dateLabel,
  HOUR,
  type Schedule,
  scheduleSchema,
  START_HOURS,
  type TimeOfDay,
  TIMES_OF_DAY,
  WEEKDAYS,
} from '@apricate/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useHour12 } from '@/stores/hooks';
import { spanLabel } from './day-look';

const TIME_NAMES: Record<TimeOfDay, string> = {
  morning: 'Morning',
  midday: 'Midday',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

export function useScheduleForm({ weekdays, times }: Schedule): UseFormReturn<Schedule> {
  return useForm<Schedule>({
    resolver: zodResolver(scheduleSchema),
    mode: 'onChange',
    values: { weekdays, times },
  });
}

interface TogglesProps {
  control: Control<Schedule>;
  name: keyof Schedule;
  label: string;
  options: { value: string | number; label: string; spoken: string; note?: string }[];
  optionClass: string;
}

/** Any number of a few options. */
function Toggles({ control, name, label, options, optionClass }: TogglesProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const chosen: (string | number)[] = field.value;
  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const on = chosen.includes(option.value);
          const ink = cn('text-center', on && 'text-accent-foreground');
          return (
            <Tappable
              key={option.value}
              role="checkbox"
              aria-checked={on}
              aria-label={option.spoken}
              onPress={() =>
                field.onChange(
                  on ? chosen.filter((each) => each !== option.value) : [...chosen, option.value],
                )
              }
              className={cn(
                'grow justify-center rounded-2xl px-2 py-2',
                optionClass,
                on ? 'bg-accent' : 'bg-default',
              )}
            >
              <Text variant={on ? 'strong' : 'body'} className={ink}>
                {option.label}
              </Text>
              {option.note && (
                <Text variant="axis" className={ink}>
                  {option.note}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
      {fieldState.error && (
        <Text role="alert" variant="note" className="text-danger-soft-foreground">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

export function ScheduleFields({ control }: { control: Control<Schedule> }): ReactNode {
  const hour12 = useHour12();
  const weekdays = WEEKDAYS.map((value) => {
    // That month began on a Monday.
    const date = `2024-01-0${value}`;
    return { value, label: dateLabel(date, 'EEE'), spoken: dateLabel(date, 'EEEE') };
  });
  const times = TIMES_OF_DAY.map((value) => {
    const [from, to] = START_HOURS[value];
    const note = spanLabel({ from: from * HOUR, to: to * HOUR }, hour12, 0);
    return { value, note, label: TIME_NAMES[value], spoken: `${TIME_NAMES[value]}, ${note}` };
  });
  return (
    <>
      <Toggles
        control={control}
        name="weekdays"
        label="Days that suit you"
        options={weekdays}
        optionClass="min-w-[22%]"
      />
      <Toggles
        control={control}
        name="times"
        label="Times that suit you"
        options={times}
        optionClass="min-w-[47%]"
      />
    </>
  );
}
