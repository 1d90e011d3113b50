import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { ScreenFocus } from './contracts';

export const useScreenFocus: ScreenFocus = () => {
  const isShown = useIsFocused();
  const lastControl = useRef<HTMLElement | null>(null);
  useEffect(() => {
    const { activeElement, body } = document;
    const isFocusLost = activeElement === body || activeElement?.closest('[inert]');
    if (isShown && isFocusLost) lastControl.current?.focus({ preventScroll: true });
  }, [isShown]);
  return {
    inert: !isShown,
    // Returning to a text field would raise a phone's keyboard.
    onFocus: ({ target }: { target: HTMLElement }) => {
      lastControl.current = target.matches('input, textarea') ? null : target;
    },
  };
};
