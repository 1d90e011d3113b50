export interface Crashes {
  /** Does nothing in a build without Firebase's files, and on the web. */
  startCrashReports(): void;
  reportError(error: unknown): void;
  restartApp(): void;
}
