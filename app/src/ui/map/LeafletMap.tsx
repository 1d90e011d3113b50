import 'leaflet/dist/leaflet.css';
import './leaflet-map.css';
import { getClientSettings } from '@flipwright/core/api/health';
import { boundsAround } from '@flipwright/core/geo';
import * as L from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useTheme } from '../theme';
import type { MapPin, PinMapProps } from './types';
import { METERS_PER_MILE, pinStyle, type PinStyle } from './pin-style';

const DOT_REACH = 12;

// Leaflet takes strings as HTML, so text reaches it inside an element.
const textElement = (textContent: string): HTMLElement =>
  Object.assign(document.createElement('span'), { textContent });

function markerFor(pin: MapPin, style: PinStyle): L.Layer {
  // Dots share one canvas. As markers, each would be a layer that the browser sorts again on every frame.
  if (!style.showsText)
    return L.circleMarker(pin, {
      radius: 5,
      weight: 1.5,
      color: style.border,
      fillColor: style.fill,
      fillOpacity: 1,
      bubblingMouseEvents: false,
    });
  const html = textElement(pin.text);
  Object.assign(html.style, { background: style.fill, color: style.text, borderColor: style.border });
  const icon = L.divIcon({ html, className: 'pin-map-pin', iconSize: [24, 24] });
  // The list beside a map offers every pin by keyboard.
  return L.marker(pin, { icon, title: pin.label, zIndexOffset: style.layer * 1000, keyboard: false });
}

function useLayer(map: L.Map | null, build: () => L.Layer | null): void {
  useEffect(() => {
    const layer = map && build()?.addTo(map);
    return () => void layer?.remove();
  }, [map, build]);
}

export default function LeafletMap(props: PinMapProps): ReactNode {
  const {
    label,
    focus: { lat, lng, miles },
    pins,
    circle,
    selectedId,
  } = props;
  const { colors } = useTheme();
  const settings = useApiQuery(getClientSettings, {}, { staleTime: Infinity }).data;
  const [map, setMap] = useState<L.Map | null>(null);

  const mount = useCallback((element: HTMLDivElement) => {
    const created = L.map(element, {
      renderer: L.canvas({ tolerance: DOT_REACH }),
      scrollWheelZoom: false,
      zoomSnap: 0.25,
      zoomAnimation: false,
      maxZoom: 19,
      worldCopyJump: true,
    }).setView([0, 0], 1);
    created.attributionControl.setPrefix(false);
    const resizes = new ResizeObserver(() => element.clientWidth > 0 && created.invalidateSize());
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const { north, south, east, west } = boundsAround({ lat, lng }, miles);
    map?.fitBounds(
      [
        [south, west],
        [north, east],
      ],
      { animate: false, padding: [8, 8] },
    );
  }, [map, lat, lng, miles]);

  const press = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    props.onPressMap?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  );
  useEffect(() => void map?.on('click', (event) => press(event)), [map]);

  const select = useEffectEvent((id: string) => props.onSelect?.(id));
  useEffect(() => {
    const markers = pins.map((pin) =>
      markerFor(pin, pinStyle(pin, pin.id === selectedId, colors)).on('click', () => select(pin.id)),
    );
    const layer = map && L.layerGroup(markers).addTo(map);
    return () => void layer?.remove();
  }, [map, pins, selectedId, colors]);

  useLayer(
    map,
    useCallback(
      () =>
        settings?.mapTileUrl
          ? L.tileLayer(settings.mapTileUrl, { maxZoom: 19, attribution: textElement(settings.mapCredit).innerHTML })
          : null,
      [settings],
    ),
  );
  useLayer(
    map,
    useCallback(
      () =>
        circle
          ? L.circle(circle, {
              radius: circle.miles * METERS_PER_MILE,
              color: colors.accent,
              weight: 1,
              fillOpacity: 0.05,
              interactive: false,
            })
          : null,
      [circle, colors],
    ),
  );

  return <div ref={mount} className="pin-map" role="group" aria-label={label} />;
}
