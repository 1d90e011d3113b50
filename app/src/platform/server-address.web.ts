/** The server that served the page, except under Expo's development server. */
export function serverAddress(): string {
  return (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
}
