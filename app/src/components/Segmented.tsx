import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<T> {
  value: T;
  onChange: (value: T) => void;
}

interface Props<T> extends Choice<T> {
  label: string;
  options: readonly { value: T; label: string; spoken?: string }[];
}

/** One of a few short options. They wrap onto a second line under large text. */
export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-default">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.spoken ?? option.label}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-w-12 grow items-center justify-center rounded-3xl px-2',
              chosen && 'bg-accent',
            )}
          >
            <Text variant="strong" className={cn(chosen && 'text-accent-foreground')}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
