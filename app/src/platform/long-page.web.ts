import type { ViewStyle } from 'react-native';

// As a flex box, Chromium takes time over all that it holds when one word changes: five times longer in the analyzer.
export const LONG_PAGE = { display: 'block' } as unknown as ViewStyle;
