import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { Sky } from '@/components/Sky';
import { Text } from '@/components/Text';

const SHORE_ASPECT_RATIO = 400 / 220;
/** The height above the shore that the title and the sun need. */
const MIN_SKY_HEIGHT = 100;

/** An illustration of sea, sand and a parasol. */
function Shore(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 220">
      <Path d="M0 96h400v124H0z" fill="#1273c4" />
      <Path d="M0 122q50-12 100 0t100 0 100 0 100 0v98H0z" fill="#35a3dc" />
      <Path d="M0 160q90-26 200-12t200-10v82H0z" fill="#e9f7fb" />
      <Path d="M0 168q90-26 200-12t200-11v75H0z" fill="#fbdcae" />
      <Ellipse cx={138} cy={194} rx={72} ry={11} fill="#e9bd83" />
      <Path d="M140 186h58l14 14h-62z" fill="#0b55b4" />
      <G transform="translate(118 194) rotate(9)">
        <Path d="M0 0v-150" stroke="#6b3a12" strokeWidth={4} strokeLinecap="round" />
        <Path d="M-78-94a84 78 0 0 1 156 0z" fill="#fb9d4b" />
        <Path d="M-48-94q10-44 48-49 38 5 48 49z" fill="#fff7ec" />
        <Path d="M-17-94q2-38 17-49 15 11 17 49z" fill="#fb9d4b" />
      </G>
    </Svg>
  );
}

interface Props {
  title: string;
  cloudPct?: number;
  sunHeight?: number;
}

export function SkyBanner({ title, cloudPct = 0, sunHeight = 0.6 }: Props): ReactNode {
  const [hasRoomForShore, setHasRoomForShore] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHasRoomForShore(layout.height >= MIN_SKY_HEIGHT + layout.width / SHORE_ASPECT_RATIO);
  }

  return (
    <View className="min-h-40 grow overflow-hidden rounded-3xl bg-[#0b55b4] p-5" onLayout={handleLayout}>
      <Sky sunHeight={sunHeight} cloudPct={cloudPct} />
      {hasRoomForShore && (
        <View
          aria-hidden
          className="absolute right-0 bottom-0 left-0"
          style={{ aspectRatio: SHORE_ASPECT_RATIO }}
        >
          <Shore />
        </View>
      )}
      <Text variant="title" maxFontSizeMultiplier={1} className="w-3/5 text-[28px] leading-8 text-white">
        {title}
      </Text>
    </View>
  );
}
