import { setTimeout as sleep } from 'node:timers/promises';

const TURN_MS = { shortest: 2, longest: 100 };
const SHARE_OF_WAIT = 0.5;

/**
 * Gives the items in turns, and lets requests run between them. A turn is as long as half of the wait before it: with
 * turns of a fixed length, a busy server would take minutes over a second's work.
 */
export async function* betweenRequests<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let turnEndsAt = -Infinity;
  for (const item of items) {
    const pausedAt = performance.now();
    if (pausedAt >= turnEndsAt) {
      await sleep(1, undefined, { ref: false });
      const share = (performance.now() - pausedAt) * SHARE_OF_WAIT;
      turnEndsAt = performance.now() + Math.min(TURN_MS.longest, Math.max(TURN_MS.shortest, share));
    }
    yield item;
  }
}
