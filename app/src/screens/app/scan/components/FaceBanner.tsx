import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { SKIN } from '@/lib/skin';
import { useProfile } from '@/stores/hooks';

const PATHS = {
  shoulders: 'M56 160c2-23 26-34 64-34s62 11 64 34z',
  neck: 'M105 96h30v31a15 12 0 0 1-30 0z',
  head: 'M120 22c21 0 33 16 33 39 0 28-15 49-33 49S87 89 87 61c0-23 12-39 33-39z',
  viewfinder:
    'M58 36V22a14 14 0 0 1 14-14h14M154 8h14a14 14 0 0 1 14 14v14M58 94v14a14 14 0 0 0 14 14h10M182 94v14a14 14 0 0 1-14 14h-10',
  alignmentGuides: 'M120 28v77M92 62q28 9 56 0',
};

/** A heading above a featureless head in a viewfinder, filled with the profile's skin tone. */
export function FaceBanner({ title, text }: { title: string; text: string }): ReactNode {
  const { tones } = SKIN[useProfile().skinType];
  const [accentColor, viewfinderColor] = useThemeColor(['accent', 'accent-soft-foreground']);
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
            <Circle cx={120} cy={66} r={54} fill="#fffaf3" />
            <Path d={PATHS.shoulders} fill={accentColor} />
            <G fill={tones[3]}>
              <Path d={PATHS.neck} />
              <Circle cx={87} cy={68} r={6} />
              <Circle cx={153} cy={68} r={6} />
            </G>
            <Path d={PATHS.head} fill={tones[2]} />
            <G fill="none" strokeLinecap="round">
              <Path d={PATHS.alignmentGuides} stroke="#ffffff" strokeWidth={2} strokeDasharray="0.1 5" />
              <Path d={PATHS.viewfinder} stroke={viewfinderColor} strokeWidth={4} />
            </G>
          </Svg>
        </View>
      </View>
    </View>
  );
}
