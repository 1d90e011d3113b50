import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import type { Startup } from './contracts';

export const { useStartup, headingFont, showTitle, warnBeforeClosing, reloadPage }: Startup = {
  useStartup() {
    const [isLoaded, error] = useFonts({ SourceSerif4_600SemiBold });
    return isLoaded || error !== null;
  },
  headingFont: { fontFamily: 'SourceSerif4_600SemiBold' },
  showTitle: () => undefined,
  warnBeforeClosing: () => () => undefined,
  reloadPage: () => undefined,
};
