import './map.css';
import type { Map as WebMap, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, MapViewProps } from '@/ports';

interface Drawn {
  map: WebMap;
  Marker: typeof Marker;
}

function PlacedMarker({ drawn, marker }: { drawn: Drawn; marker: MapMarker }): ReactNode {
  const { lat, lon, anchor, label, selected, onPress, view } = marker;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const placed = new drawn.Marker({ element, anchor }).setLngLat([lon, lat]).addTo(drawn.map);
    return () => void placed.remove();
  }, [drawn, element, anchor, lat, lon]);
  return createPortal(
    onPress ? (
      <button aria-label={label} aria-pressed={selected} onClick={onPress} className="map-marker">
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    element,
  );
}

export function MapView({ mapStyle, camera, markers, onZoom, onFail }: MapViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState<Drawn>();
  const zoomed = useEffectEvent(onZoom);
  const failed = useEffectEvent(onFail);
  const start = useEffectEvent(() => ({ center: camera, zoom: camera.zoom }));

  useEffect(() => {
    let map: WebMap | undefined;
    import('./maplibre')
      .then((library) => {
        if (!container.current) return;
        map = new library.Map({
          ...start(),
          container: container.current,
          attributionControl: false,
          dragRotate: false,
          maxPitch: 0,
        });
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
        map.on('moveend', ({ target }) => zoomed(target.getZoom()));
        map.on('error', ({ error }) => console.warn(error.message));
        setDrawn({ map, Marker: library.Marker });
      })
      .catch((error: unknown) => {
        console.warn(error);
        failed();
      });
    return () => map?.remove();
  }, []);
  useEffect(() => void drawn?.map.setStyle(mapStyle), [drawn, mapStyle]);
  useEffect(() => void drawn?.map.easeTo({ center: camera, zoom: camera.zoom }), [drawn, camera]);

  return (
    <div ref={container} className="map">
      {drawn && markers.map((marker) => <PlacedMarker key={marker.id} drawn={drawn} marker={marker} />)}
    </div>
  );
}
