export const COLORS = {
  paper: '#FAF7F0',
  wash: '#F1ECE0',
  rule: '#DDD6C6',
  ink: '#1A2238',
  inkMuted: '#596075',
  accent: '#1F3A78',
  onAccent: '#FFFFFF',
  gain: '#17673A',
  loss: '#A8261D',
  caution: '#7A5200',
} as const;
export type Color = keyof typeof COLORS;

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, left: 54, top: 54, bottom: 728, contentWidth: 504 } as const;

export type Typeface = 'serif' | 'sans' | 'bold';

export interface TextStyle {
  typeface: Typeface;
  size: number;
  color: Color;
}

export const STYLES = {
  title: { typeface: 'serif', size: 23, color: 'ink' },
  figure: { typeface: 'serif', size: 18, color: 'ink' },
  heading: { typeface: 'serif', size: 13.5, color: 'ink' },
  body: { typeface: 'sans', size: 9.5, color: 'ink' },
  strong: { typeface: 'bold', size: 9.5, color: 'ink' },
  note: { typeface: 'sans', size: 8, color: 'inkMuted' },
} as const satisfies Record<string, TextStyle>;

export const lineHeight = ({ size }: TextStyle): number => size * 1.4;
