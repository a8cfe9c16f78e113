import {
  Camera,
  type CameraRef,
  Map as NativeMap,
  Marker,
  OfflineManager,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useRef } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Maps, MapViewProps } from '@/ports';
import { directionsUrl } from './directions';
import { readMapProvider } from './map-provider.service';

function MapView({ mapStyle, camera, markers, onZoom }: MapViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const move = useReducedMotion() ? 'jumpTo' : 'easeTo';
  // The map mounts its children after its first layout. Until then `initialViewState` carries the camera.
  useEffect(() => {
    cameraRef.current?.[move]({ center: [camera.lon, camera.lat], zoom: camera.zoom });
  }, [camera, move]);

  return (
    <NativeMap
      mapStyle={mapStyle}
      // A surface view would ignore the card's rounded corners.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      logo={false}
      attribution
      attributionPosition={{ top: 12, left: 12 }}
      onRegionDidChange={({ nativeEvent }) => onZoom(nativeEvent.zoom)}
    >
      <Camera ref={cameraRef} initialViewState={{ center: [camera.lon, camera.lat], zoom: camera.zoom }} />
      {markers.map(({ id, lat, lon, anchor, label, selected, onPress, view }) => (
        <Marker key={id} id={id} lngLat={[lon, lat]} anchor={anchor} onPress={onPress}>
          <View
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            aria-selected={selected}
            accessibilityActions={onPress && [{ name: 'activate' }]}
            onAccessibilityAction={onPress}
          >
            {view}
          </View>
        </Marker>
      ))}
    </NativeMap>
  );
}

export function createMap(styleUrl: string | undefined): Maps {
  return {
    View: MapView,
    provider: async () => (styleUrl ? readMapProvider(styleUrl) : null),
    clear: () => OfflineManager.clearAmbientCache(),
    async openDirections(to) {
      try {
        await Linking.openURL(directionsUrl(to, Platform.OS));
      } catch (cause) {
        throw new Error('Install a maps app and try again.', { cause });
      }
    },
  };
}
