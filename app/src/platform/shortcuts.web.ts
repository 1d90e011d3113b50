import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import type * as phone from './shortcuts';

export const useShortcuts: typeof phone.useShortcuts = (actions) => {
  const latest = useRef(actions);
  useEffect(() => void (latest.current = actions));
  useFocusEffect(
    useCallback(() => {
      const onKeyDown = (event: KeyboardEvent): void => {
        const action = latest.current[event.key];
        const isTyping = (event.target as Element).matches('input, textarea');
        if (!action || isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
        if (document.querySelector('[aria-modal]')) return;
        event.preventDefault();
        action();
      };
      document.addEventListener('keydown', onKeyDown);
      return () => document.removeEventListener('keydown', onKeyDown);
    }, []),
  );
};
