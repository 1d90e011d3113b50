import type { Point } from '@flipwright/core/geo';

export interface MapPin extends Point {
  id: string;
  /** Short text on the pin, such as a price. */
  text: string;
  /** Read out by a screen reader. */
  label: string;
  /** A dot is a small pin that shows its text only when selected. */
  kind: 'subject' | 'strong' | 'plain' | 'muted' | 'dot' | 'strongDot';
}

export interface PinMapProps {
  label: string;
  height: number;
  /** Where the map looks, and how far around. It moves only when this changes. */
  focus: Point & { miles: number };
  pins: readonly MapPin[];
  circle?: (Point & { miles: number }) | null;
  selectedId?: string | null;
  onSelect?(id: string): void;
  onPressMap?(point: Point): void;
}
