import Bowser from 'bowser';

const UNKNOWN_DEVICE = 'Unknown device';
const MAX_USER_AGENT_LENGTH = 400;

/** "Chrome on macOS". The phone app is known by its platform's network library. */
export function deviceName(userAgent = ''): string {
  if (userAgent.includes('CFNetwork/')) return 'Flipwright on iOS';
  if (userAgent.startsWith('okhttp/')) return 'Flipwright on Android';
  if (!userAgent) return UNKNOWN_DEVICE;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_USER_AGENT_LENGTH));
  return browser.name && os.name ? `${browser.name.slice(0, 40)} on ${os.name}` : UNKNOWN_DEVICE;
}
