import { UV_BANDS, uvBand, uvLabel } from '@apricate/rules';
import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  uv: number;
  /** Puts the number before the word. */
  withNumber?: boolean;
  large?: boolean;
}

/** The band's colour, always with its word. */
export function BandChip({ uv, withNumber, large }: Props): ReactNode {
  const { label, color, ink } = UV_BANDS[uvBand(uv)];
  return (
    <View className={cn('rounded-full py-1', large ? 'px-4' : 'px-3')} style={{ backgroundColor: color }}>
      <Text
        variant="strong"
        className={cn('font-bold tabular-nums', !large && 'text-sm')}
        style={{ color: ink }}
      >
        {withNumber ? `${uvLabel(uv)} ${label}` : label}
      </Text>
    </View>
  );
}
