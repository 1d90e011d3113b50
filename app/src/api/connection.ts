import { API_ROOT } from '@flipwright/core/api/endpoint';
import { getHealth } from '@flipwright/core/api/health';
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { proxy, useSnapshot } from 'valtio';
import { serverAddress } from '@/platform/server-address';

const PROBE_TIMEOUT_MS = 5000;
const OFFLINE_PROBE_EVERY_MS = 3000;

/** Online means that our server answers, whatever the phone says of its network. */
export const connection = proxy({ isOnline: true });

export function useIsOnline(): boolean {
  return useSnapshot(connection).isOnline;
}

export async function probeServer(): Promise<void> {
  connection.isOnline = await axios
    .get(serverAddress() + API_ROOT + getHealth.path, { timeout: PROBE_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    );
}

/** Gives the function that stops watching. */
export function watchConnection(): () => void {
  // NetInfo's own probe would call an outside address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(() => void probeServer());
  const timer = setInterval(() => connection.isOnline || void probeServer(), OFFLINE_PROBE_EVERY_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
