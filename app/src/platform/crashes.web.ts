import type { Crashes } from './crashes-contract';

export const { startCrashReports, reportError, restartApp }: Crashes = {
  startCrashReports: () => undefined,
  reportError: () => undefined,
  restartApp: () => window.location.assign('/'),
};
