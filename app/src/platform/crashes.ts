import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Crashes } from './contracts';

let record: ((error: Error) => void) | undefined;

/** The kind of error and where it happened. Its message is dropped, as it can quote what someone typed. */
function withoutPersonalData(thrown: unknown): Error {
  const source = thrown instanceof Error ? thrown : new Error();
  const frames = (source.stack ?? '')
    .replace(source.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(source.name), { stack: [source.name, ...frames].join('\n') });
}

export const { startCrashReports, reportError, restartApp }: Crashes = {
  startCrashReports() {
    if (record || !Constants.expoConfig?.extra?.hasFirebase?.[Platform.OS]) return;
    const { getCrashlytics, recordError } =
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- without Firebase's files its native code is left out of the build
      require('@react-native-firebase/crashlytics') as typeof import('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    record = (error) => recordError(crashlytics, error);
    // Crashlytics has just put in a handler of its own, which would send each message as it is.
    const handle = ErrorUtils.getGlobalHandler();
    if (!__DEV__) ErrorUtils.setGlobalHandler((error: unknown, isFatal) => handle(withoutPersonalData(error), isFatal));
  },
  reportError: (error) => record?.(withoutPersonalData(error)),
  restartApp: () => void reloadAppAsync(),
};
