import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Top, middle and bottom. The upper two keep a contrast of 7 under white text. */
export const GRADIENTS = {
  day: ['#073b8f', '#0b55b4', '#58aef0'],
  overcast: ['#313f54', '#445870', '#93a6bb'],
  twilight: ['#262a68', '#693a7a', '#fb9d4b'],
  night: ['#070b22', '#121b45', '#2a3674'],
} as const;
const CLOUD = 'M20 44a19 19 0 0 1-1-38 27 27 0 0 1 51-4 21 21 0 0 1 6 42z';
const MOON = 'M158 46a34 34 0 1 0 26 50 30 30 0 0 1-26-50z';
const STARS = [
  [60, 30],
  [96, 64],
  [204, 36],
  [216, 122],
  [108, 138],
  [122, 22],
  [182, 150],
] as const;

interface Props {
  /** The cosine of the sun's zenith angle. */
  sunHeight: number;
  cloudPct: number;
}

function moodOf({ sunHeight, cloudPct }: Props): keyof typeof GRADIENTS {
  if (sunHeight < -0.05) return 'night';
  if (cloudPct >= 70) return 'overcast';
  return sunHeight < 0.15 ? 'twilight' : 'day';
}

/** A backdrop that follows the sun and the cloud. It fills its parent. */
export function Sky(props: Props): ReactNode {
  const id = useId().replace(/\W/g, '');
  const mood = moodOf(props);
  const sun = { cx: 162, cy: mood === 'night' ? 78 : 96 - 26 * Math.max(0, props.sunHeight) };
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            {GRADIENTS[mood].map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id}sky)`} />
      </Svg>
      <View className="absolute top-0 right-0 aspect-square w-2/3 max-w-64">
        <Svg width="100%" height="100%" viewBox="0 0 240 240">
          <Defs>
            <RadialGradient id={`${id}glow`}>
              <Stop offset={0.25} stopColor="#ffe3a1" stopOpacity={0.85} />
              <Stop offset={0.5} stopColor="#ffd9a0" stopOpacity={0.28} />
              <Stop offset={0.75} stopColor="#ffe9c9" stopOpacity={0.08} />
              <Stop offset={1} stopColor="#ffffff" stopOpacity={0} />
            </RadialGradient>
            <LinearGradient id={`${id}sun`} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset={0} stopColor="#fff4c4" />
              <Stop offset={1} stopColor="#ffb257" />
            </LinearGradient>
          </Defs>
          {mood === 'night' ? (
            <>
              <Path d={MOON} fill="#f5eed8" />
              {STARS.map(([cx, cy]) => (
                <Circle key={cx} cx={cx} cy={cy} r={1.3} fill="#ffffff" opacity={0.7} />
              ))}
            </>
          ) : (
            <>
              <Circle {...sun} r={110} fill={`url(#${id}glow)`} opacity={1 - props.cloudPct / 200} />
              <Circle {...sun} r={38} fill={`url(#${id}sun)`} />
            </>
          )}
          {props.cloudPct >= 55 && (
            <Path d={CLOUD} transform={`translate(160 ${sun.cy - 14}) scale(0.7)`} fill="#c9d6e6" />
          )}
          {props.cloudPct >= 25 && (
            <Path d={CLOUD} transform={`translate(126 ${sun.cy + 12}) scale(0.9)`} fill="#ffffff" />
          )}
        </Svg>
      </View>
    </View>
  );
}
