import latinFont from '@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect } from 'react';
import type { Startup } from './contracts';

export const { useStartup, headingFont, showTitle, warnBeforeClosing, reloadPage }: Startup = {
  useStartup() {
    useFonts({ SourceSerif: { uri: latinFont, display: FontDisplay.SWAP } });
    // Browsers have no service workers on plain http away from localhost; the app then needs the network to start.
    useEffect(
      () => void (__DEV__ || navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined)),
      [],
    );
    return true;
  },
  headingFont: { fontFamily: 'SourceSerif, Georgia, serif' },
  showTitle(title) {
    document.title = `${title} · Flipwright`;
  },
  warnBeforeClosing() {
    const warn = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  },
  reloadPage: () => window.location.reload(),
};
