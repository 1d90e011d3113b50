import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { headingFont } from '@/platform/startup';
import { textSize } from '@/platform/text-size';
import { useTheme, type Tone } from './theme';

interface Variant {
  size: number;
  lineHeight: number;
  face?: TextStyle;
  /** Large type grows less than small type, as in a phone's own apps, so that its words still fit a line. */
  maxScale?: number;
}

function styleOf({ size, lineHeight, face }: Variant, maxScale: number | undefined): TextStyle {
  return { ...face, fontSize: textSize(size, maxScale), lineHeight: textSize(lineHeight, maxScale) };
}

const VARIANTS = {
  display: { size: 34, lineHeight: 40, face: headingFont, maxScale: 1.25 },
  title: { size: 28, lineHeight: 34, face: headingFont, maxScale: 1.4 },
  figure: { size: 24, lineHeight: 30, face: headingFont, maxScale: 1.5 },
  narrowFigure: { size: 19, lineHeight: 25, face: headingFont, maxScale: 1.8 },
  heading: { size: 19, lineHeight: 25, face: headingFont, maxScale: 1.7 },
  body: { size: 16, lineHeight: 22 },
  strong: { size: 16, lineHeight: 22, face: { fontWeight: '600' } },
  label: { size: 14, lineHeight: 19, face: { fontWeight: '500' } },
  note: { size: 13, lineHeight: 18 },
} satisfies Record<string, Variant>;
const variants = StyleSheet.create(
  Object.fromEntries(Object.entries<Variant>(VARIANTS).map(([name, each]) => [name, styleOf(each, each.maxScale)])),
);
const shared = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
const HEADING_LEVELS: Record<string, number> = { title: 1, heading: 2 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactNode {
  const color = useTheme().colors[tone ?? (variant === 'note' ? 'inkMuted' : 'ink')];
  const level = HEADING_LEVELS[variant];
  const chosen: Variant = VARIANTS[variant];
  const capped = !!props.maxFontSizeMultiplier && styleOf(chosen, props.maxFontSizeMultiplier);
  return (
    <NativeText
      maxFontSizeMultiplier={chosen.maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[shared.text, variants[variant], capped, { color, textAlign: align }, style]}
      {...props}
    />
  );
});
