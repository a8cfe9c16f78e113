import { clearChange, type Measure, type ScanPair } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { changeLabel } from './measures';

/** A rise and a fall look alike, so that a deeper tan never reads as a win. */
export function ChangeChip({ pair, measure }: { pair: ScanPair; measure: Measure }): ReactNode {
  const clear = clearChange(pair, measure) !== null;
  return (
    <View className={cn('max-w-full rounded-2xl px-2.5 py-1', clear ? 'bg-foreground' : 'bg-default')}>
      <Text variant="axis" className={cn('text-center', clear && 'font-bold text-background')}>
        {changeLabel(pair, measure)}
      </Text>
    </View>
  );
}
