import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { headingFont } from '@/platform/startup';
import { textSize } from '@/platform/text-size';
import { useTheme, type Tone } from './theme';

function sized(fontSize: number, lineHeight: number, maxScale?: number | null): TextStyle {
  return { fontSize: textSize(fontSize, maxScale), lineHeight: textSize(lineHeight, maxScale) };
}

/** Each has its size, its line height and its face. */
const VARIANTS = {
  display: [34, 40, headingFont],
  title: [28, 34, headingFont],
  heading: [19, 25, headingFont],
  figure: [24, 30, headingFont],
  body: [16, 22, {}],
  strong: [16, 22, { fontWeight: '600' }],
  label: [14, 19, { fontWeight: '500' }],
  note: [13, 18, {}],
} satisfies Record<string, [number, number, TextStyle]>;
const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(VARIANTS).map(([name, [size, height, face]]) => [name, { ...face, ...sized(size, height) }]),
  ),
);
const shared = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
const HEADING_LEVELS: Record<string, number> = { title: 1, heading: 2 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactNode {
  const color = useTheme().colors[tone ?? (variant === 'note' ? 'inkMuted' : 'ink')];
  const level = HEADING_LEVELS[variant];
  const [size, height] = VARIANTS[variant];
  const capped = !!props.maxFontSizeMultiplier && sized(size, height, props.maxFontSizeMultiplier);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[shared.text, variants[variant], capped, { color, textAlign: align }, style]}
      {...props}
    />
  );
});
