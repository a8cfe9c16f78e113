import 'maplibre-gl/dist/maplibre-gl.css';
import { setWorkerUrl } from 'maplibre-gl';

// copy-worker.mjs puts it there.
setWorkerUrl('/maplibre-gl-worker.mjs');

export { Map, Marker } from 'maplibre-gl';
