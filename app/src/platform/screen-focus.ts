import type { ScreenFocus } from './contracts';

/** A phone's navigator looks after focus by itself. */
export const useScreenFocus: ScreenFocus = () => ({});
