.map {
  flex: 1;
  isolation: isolate;
}

.map-marker {
  display: block;
  cursor: pointer;
}

.maplibregl-marker:has(.map-marker) {
  z-index: 1;
}
