import type { ViewStyle } from 'react-native';

/** For a scroll view with much in it, some of which changes at every keystroke. */
export const LONG_PAGE: ViewStyle = {};
