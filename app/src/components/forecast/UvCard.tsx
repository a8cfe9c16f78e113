import {
  conditionsAt,
  type Outlook,
  type Place,
  sunHeight,
  UV_BANDS,
  uvBand,
  uvLabel,
} from '@apricate/rules';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useNow } from '@/stores/hooks';
import { BandChip } from '../BandChip';
import { Sky } from '../Sky';
import { Text } from '../Text';

interface Props {
  place: Place;
  outlook: Outlook;
  /** The content of the panel under the UV index. */
  children: ReactNode;
}

/** The current UV index at `place`, on a background that follows the sun's height and the cloud cover. */
export function UvCard({ place, outlook, children }: Props): ReactNode {
  const now = useNow();
  const { uv, uvClear, cloudPct } = conditionsAt(outlook, now);
  const uvDescription = uv === null ? 'unknown' : `${uvLabel(uv)}, ${UV_BANDS[uvBand(uv)].label}`;
  // A clear-sky UV above 0 always draws the sun above the horizon, even if `sunHeight` is negative.
  const minimumSunHeight = uvClear ? Math.min(1, uvClear / 12) : -1;
  // At full size, a two-digit UV would overlap the sun on a narrow phone.
  const isNarrowWindow = useWindowDimensions().width < 375;

  return (
    <View className="gap-4 overflow-hidden rounded-3xl bg-[#0b55b4] p-3">
      <Sky sunHeight={Math.max(sunHeight(place, now), minimumSunHeight)} cloudPct={cloudPct ?? 0} />
      <View
        accessible
        role="group"
        aria-label={`UV index ${uvDescription}`}
        className="items-start px-2 pt-2"
      >
        <Text variant="label" className="text-white">
          UV index now
        </Text>
        <Text
          variant="display"
          className="leading-[96px] text-white"
          style={{ fontSize: isNarrowWindow ? 72 : 88 }}
        >
          {uvLabel(uv)}
        </Text>
        {uv !== null && <BandChip uv={uv} large />}
      </View>
      <View className="gap-3 rounded-[20px] bg-[#04102c]/55 p-3.5">{children}</View>
    </View>
  );
}
