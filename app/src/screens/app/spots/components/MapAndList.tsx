import type { Spot } from '@apricate/rules';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ForecastCredit } from '@/components/ForecastCredit';
import { useForecast } from '@/stores/hooks';
import { useMapFocus } from '../hooks/useMapFocus';
import type { Found } from '../hooks/useSpots';
import { SpotMap } from './SpotMap';
import { SpotRow } from './SpotRow';

const MAP = { share: 0.36, tallest: 340 };

/** The map stays in view over the list. A pin selects its row, and pressed again it opens the spot. */
export function MapAndList({ found, header }: { found: Found; header: ReactElement }): ReactNode {
  const { navigate } = useNavigation();
  const { outlook } = useForecast(found.place);
  const [{ bottom }, animated] = [useSafeAreaInsets(), !useReducedMotion()];
  const height = Math.min(MAP.tallest, Math.round(useWindowDimensions().height * MAP.share));
  const [width, setWidth] = useState(0);
  const [hasMap, setHasMap] = useState(true);
  const focus = useMapFocus(found, { width, height });
  const list = useRef<FlashListRef<Spot>>(null);

  function open(spot: Spot): void {
    const { id, name, kind, lat, lon } = spot;
    focus.select(spot);
    navigate('Spot', { id, name, kind, lat, lon });
  }

  function pressPin(spot: Spot): void {
    if (spot.id === focus.selectedId) return open(spot);
    focus.select(spot);
    list.current?.scrollToItem({ item: spot, animated });
  }

  function showAll(): void {
    focus.showAll();
    list.current?.scrollToTop({ animated });
  }

  return (
    <>
      {hasMap && (
        <View
          className="mx-4 mt-4 mb-3 overflow-hidden rounded-3xl bg-default"
          style={{ height }}
          // A screen that is covered may be laid out with no width.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          {width > 0 && (
            <SpotMap
              found={found}
              focus={focus}
              onPress={pressPin}
              onShowAll={showAll}
              onFail={() => setHasMap(false)}
            />
          )}
        </View>
      )}
      <FlashList
        ref={list}
        data={found.spots}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SpotRow
            spot={item}
            selected={hasMap && item.id === focus.selectedId}
            onOpen={() => open(item)}
            onShow={hasMap ? () => focus.select(item) : undefined}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={outlook && <ForecastCredit outlook={outlook} />}
        ListFooterComponentStyle={{ padding: 8 }}
        contentContainerStyle={{ paddingTop: hasMap ? 0 : 16, paddingBottom: bottom + 8 }}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}
