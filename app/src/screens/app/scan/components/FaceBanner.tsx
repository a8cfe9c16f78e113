import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { SKIN } from '@/lib/skin';
import { useProfile } from '@/stores/hooks';

const INK = '#1f1208';
const FRAME =
  'M58 36V22a14 14 0 0 1 14-14h14M154 8h14a14 14 0 0 1 14 14v14M58 94v14a14 14 0 0 0 14 14h10M182 94v14a14 14 0 0 1-14 14h-10';
const FEATURES = 'M99 55q7-4 14-1M127 54q7-3 14 1M116 82q4 3 8 0M110 94q10 7 20 0';

/** A well-framed face in the person's own tone, under a headline. */
export function FaceBanner({ title, text }: { title: string; text: string }): ReactNode {
  const { tones } = SKIN[useProfile().skinType];
  const [accent, frame] = useThemeColor(['accent', 'accent-soft-foreground']);
  return (
    <View className="grow gap-3 overflow-hidden rounded-3xl bg-accent-soft pt-6">
      <View className="gap-1 px-4">
        <Text variant="title" className="text-center text-2xl">
          {title}
        </Text>
        <Text variant="note" className="text-center text-foreground">
          {text}
        </Text>
      </View>
      <View aria-hidden className="min-h-32 grow">
        <View className="absolute inset-0">
          <Svg width="100%" height="100%" viewBox="10 0 220 160" preserveAspectRatio="xMidYMax meet">
            <Circle cx={120} cy={66} r={56} fill={accent} opacity={0.45} />
            <Path d="M79 64a41 44 0 0 1 82 0v30q0 16-16 16H95q-16 0-16-16z" fill={INK} />
            <Path d="M58 160c2-24 26-36 62-36s60 12 62 36z" fill={accent} />
            <Path d="M106 100h28v25a14 12 0 0 1-28 0z" fill={tones[3]} />
            <Ellipse cx={120} cy={70} rx={33} ry={43} fill={tones[1]} />
            <Path
              d="M87 66c-5-30 12-44 33-44s38 14 33 44c-3-12-7-20-13-25-14 5-32 2-42 4-6 5-9 12-11 21z"
              fill={INK}
            />
            {[106, 134].map((cx) => (
              <G key={cx}>
                <Ellipse cx={cx} cy={66} rx={6.5} ry={4} fill="#ffffff" />
                <Circle cx={cx} cy={66} r={3.4} fill={INK} />
              </G>
            ))}
            <G fill="none" strokeLinecap="round">
              <Path d={FEATURES} stroke={INK} strokeWidth={2} />
              <Path d={FRAME} stroke={frame} strokeWidth={4} />
            </G>
          </Svg>
        </View>
      </View>
    </View>
  );
}
