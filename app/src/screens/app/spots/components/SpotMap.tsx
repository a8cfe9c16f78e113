import { type Spot, uvLabel } from '@apricate/rules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useThemeColor } from 'heroui-native/hooks';
import Maximize from 'lucide-react-native/icons/maximize';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { uvInWords } from '@/components/HourlyChart';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import type { MapMarker, PlainMapStyle } from '@/ports';
import { useStores } from '@/stores/hooks';
import type { MapFocus } from '../hooks/useMapFocus';
import type { Found } from '../hooks/useSpots';
import { groupPins } from './map-layout';
import { SpotPin } from './SpotPin';

const ASK_AGAIN_MS = 30_000;

/** The provider's style once it has answered. Until then a plain one, since Android shows no pins without any. */
function useMapStyle(): { mapStyle: string | PlainMapStyle; caption: string } {
  const { map } = useStores().ports;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { data, isFetched } = useQuery({
    queryKey: ['map-provider', scheme],
    queryFn: () => map.provider(scheme),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.status === 'error' && ASK_AGAIN_MS,
  });
  const color = useThemeColor('default');
  const plain = useMemo<PlainMapStyle>(
    () => ({
      version: 8,
      sources: {},
      layers: [{ id: 'plain', type: 'background', paint: { 'background-color': color } }],
    }),
    [color],
  );
  if (data) return { mapStyle: data.styleUrl, caption: data.credit };
  return { mapStyle: plain, caption: isFetched ? 'The map is unavailable' : '' };
}

interface Props {
  found: Found;
  focus: MapFocus;
  onPress: (spot: Spot) => void;
  onShowAll: () => void;
  onFail: () => void;
}

/** Fills its parent. */
export function SpotMap({ found: { place, spots }, focus, onPress, onShowAll, onFail }: Props): ReactNode {
  const { map } = useStores().ports;
  const { mapStyle, caption } = useMapStyle();
  const pins = groupPins(spots, focus.zoom, focus.selectedId).map(({ spot, more }): MapMarker => {
    const selected = spot.id === focus.selectedId;
    return {
      ...spot,
      anchor: 'bottom',
      label: `${spot.name}, ${more > 0 ? `UV ${uvLabel(spot.uvNow)}, +${more} more` : uvInWords(spot.uvNow)}`,
      selected,
      onPress: () => onPress(spot),
      view: <SpotPin uv={spot.uvNow} more={more} selected={selected} />,
    };
  });
  const centre: MapMarker = {
    ...place,
    anchor: 'center',
    label: place.name,
    view: <View className="size-4 rounded-full border-[3px] border-surface bg-foreground" />,
  };

  return (
    <>
      <map.View
        mapStyle={mapStyle}
        camera={focus.camera}
        markers={[centre, ...pins]}
        onZoom={focus.onZoom}
        onFail={onFail}
      />
      <View className="absolute top-2 right-2 rounded-full bg-surface">
        <PillButton label="Show all spots" icon={Maximize} iconOnly variant="ghost" onPress={onShowAll} />
      </View>
      {caption !== '' && (
        <View className="absolute right-0 bottom-0 max-w-[90%] rounded-tl-xl bg-surface py-0.5 pr-5 pl-2">
          <Text variant="axis" maxFontSizeMultiplier={1} className="text-[11px] leading-4">
            {caption}
          </Text>
        </View>
      )}
    </>
  );
}
