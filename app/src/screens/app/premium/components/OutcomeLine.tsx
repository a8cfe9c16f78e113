import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Outcome } from '../hooks/useCheckout';

/** It sits in the footer, which does not scroll, so it grows less with large text than a Notice does. */
export function OutcomeLine({ title, text, tone }: Outcome): ReactNode {
  return (
    <View role="alert" className={cn('rounded-2xl px-3 py-2', TONES[tone].tint)}>
      <Text
        variant="axis"
        className={cn('text-center font-semibold text-[15px] leading-5', TONES[tone].text)}
      >
        {title}
      </Text>
      <Text variant="axis" className="text-center text-foreground">
        {text}
      </Text>
    </View>
  );
}
