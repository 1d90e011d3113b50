import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from '../errors';

const RETRY_EVERY_MS = 500;

/** For a write that records what has already happened, which would otherwise happen again. */
export async function outlastOutage(write: () => Promise<unknown>, signal?: AbortSignal): Promise<void> {
  for (; ; await sleep(RETRY_EVERY_MS)) {
    try {
      await write();
      return;
    } catch (error) {
      if (!isOutage(error) || signal?.aborted) throw error;
    }
  }
}
