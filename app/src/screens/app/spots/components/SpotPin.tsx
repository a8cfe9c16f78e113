import { UV_BANDS, uvBand, uvLabel } from '@apricate/rules';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { PIN } from './map-layout';

const BUBBLE = 'M19 11h18a14 14 0 0 1 0 28h-3l-6 7-6-7h-3a14 14 0 0 1 0-28z';

interface Props {
  uv: number | null;
  more: number;
  selected: boolean;
}

/** The UV now in its band's colour, with a count of the spots that share the pin. */
export function SpotPin({ uv, more, selected }: Props): ReactNode {
  const [surface, foreground, muted] = useThemeColor(['surface', 'foreground', 'muted']);
  const { color, ink } = uv === null ? { color: muted, ink: surface } : UV_BANDS[uvBand(uv)];
  return (
    <View style={PIN}>
      <Svg {...PIN}>
        <Path
          d={BUBBLE}
          fill={color}
          stroke={selected ? foreground : surface}
          strokeWidth={selected ? 3.5 : 2}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-x-0 top-[11px] h-7 items-center justify-center">
        <Text
          maxFontSizeMultiplier={1}
          className="font-bold text-[14px] leading-5 tabular-nums"
          style={{ color: ink }}
        >
          {uvLabel(uv)}
        </Text>
      </View>
      {more > 0 && (
        <View className="absolute top-0 right-0 rounded-full bg-foreground px-1.5">
          <Text maxFontSizeMultiplier={1} className="font-bold text-[11px] leading-4 text-background">
            +{more}
          </Text>
        </View>
      )}
    </View>
  );
}
