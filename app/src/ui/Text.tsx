import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { headingFont } from '@/platform/startup';
import { useTheme, type Tone } from './theme';

const variants = StyleSheet.create({
  title: { ...headingFont, fontSize: 28, lineHeight: 34 },
  heading: { ...headingFont, fontSize: 19, lineHeight: 25 },
  figure: { ...headingFont, fontSize: 24, lineHeight: 30 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  note: { fontSize: 13, lineHeight: 18 },
});
const shared = StyleSheet.create({ text: { fontVariant: ['tabular-nums'], flexShrink: 1 } });
const HEADING_LEVELS: Record<string, number> = { title: 1, heading: 2 };

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone, align, style, ...props }: TextProps): ReactNode {
  const color = useTheme().colors[tone ?? (variant === 'note' ? 'inkMuted' : 'ink')];
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[shared.text, variants[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
