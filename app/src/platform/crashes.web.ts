import type { Crashes } from './contracts';

export const { startCrashReports, reportError, restartApp }: Crashes = {
  startCrashReports: () => undefined,
  reportError: () => undefined,
  restartApp: () => window.location.assign('/'),
};
