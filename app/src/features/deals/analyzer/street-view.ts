import type { Point } from '@flipwright/core/geo';
import { Linking } from 'react-native';

/** Leaves the app for Google Maps. No record tells a home's condition or its street. */
export function openStreetView({ lat, lng }: Point): void {
  void Linking.openURL(`https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${lat}%2C${lng}`);
}
