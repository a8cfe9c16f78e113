import { type ThemeColor, useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const SWEEP = 270;
const STROKE = 8.5;
const RADIUS = 50 - STROKE / 2;

function pointOnRing(degrees: number): string {
  const angle = ((135 + degrees) * Math.PI) / 180;
  return `${(50 + RADIUS * Math.cos(angle)).toFixed(2)} ${(50 + RADIUS * Math.sin(angle)).toFixed(2)}`;
}

function arc(degrees: number): string {
  return `M ${pointOnRing(0)} A ${RADIUS} ${RADIUS} 0 ${degrees > 180 ? 1 : 0} 1 ${pointOnRing(degrees)}`;
}

interface Props {
  /** From 0 to 1. */
  share: number;
  /** What a screen reader says. */
  label: string;
  size?: number;
  color?: ThemeColor;
  children?: ReactNode;
}

/** A thick ring, open at the bottom, with its children in the middle. */
export function Ring({ share, label, size = 248, color = 'accent', children }: Props): ReactNode {
  const [track, fill] = useThemeColor(['default', color]);
  const shown = Math.min(1, Math.max(0, share));
  const line = { strokeWidth: STROKE, strokeLinecap: 'round', fill: 'none' } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center"
      style={{ width: size, height: size * 0.88 }}
    >
      <Svg width={size} height={size * 0.88} viewBox="0 0 100 88">
        <Path d={arc(SWEEP)} stroke={track} {...line} />
        {shown > 0 && <Path d={arc(Math.max(0.5, SWEEP * shown))} stroke={fill} {...line} />}
      </Svg>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ paddingTop: size * 0.12, paddingHorizontal: size * 0.1 }}
      >
        {children}
      </View>
    </View>
  );
}
