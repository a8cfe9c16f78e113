import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from './Text';

/** The dashed line that marks a goal. It goes inside an Svg. */
export function GoalLine({ y }: { y: number }): ReactNode {
  return <Line x1="0" x2="100%" y1={y} y2={y} stroke={useThemeColor('muted')} strokeDasharray="4 4" />;
}

/** Says what the dashed line stands for. */
export function GoalKey({ label }: { label: string }): ReactNode {
  return (
    <View className="-mt-1 flex-row items-center justify-center gap-1.5">
      <Svg width={20} height={3}>
        <GoalLine y={1.5} />
      </Svg>
      <Text variant="axis">Goal: {label}</Text>
    </View>
  );
}
