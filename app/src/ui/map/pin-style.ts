import type { Colors } from '../theme';
import type { MapPin } from './types';

export const METERS_PER_MILE = 1609.344;

export interface PinStyle {
  fill: string;
  text: string;
  border: string;
  layer: number;
  showsText: boolean;
}

export function pinStyle({ kind }: MapPin, isSelected: boolean, colors: Colors): PinStyle {
  if (isSelected)
    return { fill: colors.accentWash, text: colors.ink, border: colors.accent, layer: 5, showsText: true };
  return {
    subject: { fill: colors.ink, text: colors.paper, border: colors.paper, layer: 4, showsText: true },
    strong: { fill: colors.accent, text: colors.onAccent, border: colors.surface, layer: 3, showsText: true },
    plain: { fill: colors.surface, text: colors.ink, border: colors.outline, layer: 2, showsText: true },
    muted: { fill: colors.paper, text: colors.inkMuted, border: colors.outline, layer: 0, showsText: false },
    strongDot: { fill: colors.accent, text: colors.onAccent, border: colors.surface, layer: 2, showsText: false },
    dot: { fill: colors.outline, text: colors.onAccent, border: colors.surface, layer: 1, showsText: false },
  }[kind];
}
