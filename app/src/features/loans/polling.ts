import { useIsFocused } from 'expo-router';

const POLL_MS = 3000;

/** A `refetchInterval` for what must arrive by itself. It rests while another screen covers this one. */
export function useLiveInterval(): number | false {
  return useIsFocused() && POLL_MS;
}
