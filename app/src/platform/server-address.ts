export function serverAddress(): string {
  return (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4400').replace(/\/+$/, '');
}
