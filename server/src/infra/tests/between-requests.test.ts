import { expect, onTestFinished, test, vi } from 'vitest';
import { betweenRequests } from '../between-requests';

/** On a made-up clock, where an item takes 1 ms and requests take `waitMs` whenever they are let in. */
async function itemsPerTurn(itemCount: number, waitMs: number) {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  onTestFinished(() => clock.mockRestore());
  const turns: number[] = [];
  const letRequestsIn = () =>
    setTimeout(() => {
      now += waitMs;
      turns.push(0);
    });
  letRequestsIn();
  for await (const itemMs of betweenRequests<number>(Array(itemCount).fill(1))) {
    now += itemMs;
    if (turns[turns.length - 1]!++ === 0) letRequestsIn();
  }
  return turns;
}

test.each([
  { server: 'idle', waitMs: 1, itemCount: 6, turns: [2, 2, 2] },
  { server: 'busy', waitMs: 80, itemCount: 100, turns: [40, 40, 20] },
  { server: 'stalled', waitMs: 5000, itemCount: 250, turns: [100, 100, 50] },
])('turns on a server that is $server take $turns items', async ({ waitMs, itemCount, turns }) =>
  expect(await itemsPerTurn(itemCount, waitMs)).toEqual(turns),
);
