.pin-map.leaflet-container {
  height: 100%;
  background: transparent;
  font-family: system-ui, sans-serif;
}
.pin-map .leaflet-tile-pane {
  filter: saturate(0.45);
}
@media (prefers-color-scheme: dark) {
  .pin-map .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) saturate(0.3) brightness(0.85);
  }
  .pin-map .leaflet-bar {
    filter: invert(0.88) hue-rotate(180deg);
  }
}
.pin-map-pin > span {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%);
  padding: 1px 5px;
  border: 1.5px solid;
  border-radius: 4px;
  font-size: 12px;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
