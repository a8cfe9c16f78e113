import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sky } from '@/components/Sky';
import { Text } from '@/components/Text';
import { type Feature, FEATURES } from './features';

/** What Premium holds, under an evening sky. `first` goes on top. */
export function PremiumBanner({ title, first = 'plan' }: { title: string; first?: Feature }): ReactNode {
  const features = new Set([FEATURES[first], ...Object.values(FEATURES)]);
  return (
    <View className="gap-4 overflow-hidden rounded-3xl bg-[#693a7a] p-3">
      <Sky sunHeight={0.14} cloudPct={0} />
      <Text
        variant="title"
        maxFontSizeMultiplier={1}
        className="min-h-26 w-3/5 px-2 pt-2 text-[28px] leading-8 text-white"
      >
        {title}
      </Text>
      <View className="gap-3 rounded-[20px] bg-[#1c1238] p-3.5">
        {[...features].map(({ icon: Glyph, ...feature }) => (
          <View key={feature.title} className="flex-row items-center gap-3">
            <View aria-hidden className="size-10 items-center justify-center rounded-full bg-white/10">
              <Glyph color="#ffc48c" size={20} />
            </View>
            <View className="flex-1">
              <Text variant="strong" className="text-white">
                {feature.title}
              </Text>
              <Text variant="note" className="text-white/85">
                {feature.text}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
