import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sky } from '@/components/Sky';
import { Text } from '@/components/Text';

export function SkyBanner({
  title,
  cloudPct = 0,
  sunHeight = 0.4,
}: {
  title: string;
  cloudPct?: number;
  sunHeight?: number;
}): ReactNode {
  return (
    <View className="min-h-52 grow overflow-hidden rounded-3xl p-5">
      <Sky sunHeight={sunHeight} cloudPct={cloudPct} />
      <Text variant="title" maxFontSizeMultiplier={1} className="w-1/2 text-[28px] leading-8 text-white">
        {title}
      </Text>
    </View>
  );
}
