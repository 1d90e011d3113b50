import { useSyncExternalStore } from 'react';
import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { proxy, ref, subscribe } from 'valtio';
import { onTextScaleChange, textScale } from '@/platform/text-size';

const LIGHT = {
  paper: '#FAF7F0',
  surface: '#FFFFFF',
  wash: '#F1ECE0',
  rule: '#DDD6C6',
  outline: '#857F70',
  ink: '#1A2238',
  inkMuted: '#596075',
  accent: '#1F3A78',
  onAccent: '#FFFFFF',
  accentWash: '#E5EAF5',
  gain: '#17673A',
  gainWash: '#E3F0E4',
  loss: '#A8261D',
  lossWash: '#F9E6E1',
  caution: '#7A5200',
  cautionWash: '#F8EDCF',
  scrim: '#1A223873',
};
export type Colors = typeof LIGHT;

const DARK: Colors = {
  paper: '#12161F',
  surface: '#1B2130',
  wash: '#242B3C',
  rule: '#323A4E',
  outline: '#7D869C',
  ink: '#F2EEE3',
  inkMuted: '#A9B0C2',
  accent: '#A9C1F5',
  onAccent: '#101A33',
  accentWash: '#222F4F',
  gain: '#7BD3A0',
  gainWash: '#173226',
  loss: '#F5A097',
  lossWash: '#3B2124',
  caution: '#E9C46F',
  cautionWash: '#352C17',
  scrim: '#000000A6',
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 28 } as const;
export type Space = keyof typeof space;
export const radius = { control: 4, sheet: 12 } as const;
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 720;
export const WIDE_COLUMN_WIDTH = 1240;
const WIDE_FROM = 960;
const USUAL_PHONE_FROM = 360;
const ROOMY_FROM = 280;

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const THEMES = { light: { colors: LIGHT, isDark: false }, dark: { colors: DARK, isDark: true } };

const themeFor = (scheme: unknown): Theme => THEMES[scheme === 'dark' ? 'dark' : 'light'];

// Read once. In Chromium, asking again just after a change swallows its event, which leaves half a screen dark.
const appearance = proxy({ theme: ref(themeFor(Appearance.getColorScheme())) });
Appearance.addChangeListener(({ colorScheme }) => (appearance.theme = ref(themeFor(colorScheme))));
const onThemeChange = (listener: () => void): (() => void) => subscribe(appearance, listener);

export function useTheme(): Theme {
  return useSyncExternalStore(onThemeChange, () => appearance.theme);
}

/** Builds a component's styles once for each theme, and gives the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(build(LIGHT)), StyleSheet.create(build(DARK))];
  return function useStyles() {
    return useTheme().isDark ? dark : light;
  };
}

function onRoomChange(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  const stopListening = onTextScaleChange(listener);
  return () => {
    subscription.remove();
    stopListening();
  };
}

/** The window's width, less what large text takes of it. */
const room = (): number => Dimensions.get('window').width / Math.max(1, textScale());

/** Whether there is room for two columns. */
export function useIsWide(): boolean {
  return useSyncExternalStore(onRoomChange, () => room() >= WIDE_FROM);
}

/** Whether the window is narrower than most phones. */
export function useIsNarrow(): boolean {
  return useSyncExternalStore(onRoomChange, () => room() < USUAL_PHONE_FROM);
}

/** Whether large text or zoom leaves too little width for things to sit side by side. */
export function useIsCramped(): boolean {
  return useSyncExternalStore(onRoomChange, () => room() < ROOMY_FROM);
}

/** What to multiply a width by, when it has to hold text. */
export function useTextScale(): number {
  return useSyncExternalStore(onTextScaleChange, textScale);
}

export type Tone = 'ink' | 'inkMuted' | 'accent' | 'onAccent' | 'gain' | 'loss' | 'caution';
export type Mood = 'neutral' | 'accent' | 'gain' | 'loss' | 'caution';

export const MOODS: Record<Mood, { tone: Tone; wash: keyof Colors }> = {
  neutral: { tone: 'inkMuted', wash: 'wash' },
  accent: { tone: 'accent', wash: 'accentWash' },
  gain: { tone: 'gain', wash: 'gainWash' },
  loss: { tone: 'loss', wash: 'lossWash' },
  caution: { tone: 'caution', wash: 'cautionWash' },
};

/** For a figure that also shows its sign. */
export function toneOfAmount(amount: number | null): Tone {
  return amount === null || amount === 0 ? 'ink' : amount > 0 ? 'gain' : 'loss';
}
