import { expect, test } from 'vitest';
import { gatherArrivals, MOST_TOGETHER } from '../http/arrivals';

test('requests that arrive together take each step together, in groups of a limited size', async () => {
  const waitForOthers = gatherArrivals();
  const steps: string[] = [];
  const request = async () => {
    await waitForOthers();
    steps.push('begin');
    await Promise.resolve();
    steps.push('end');
  };
  const stepsOf = (count: number) => [...Array(count).fill('begin'), ...Array(count).fill('end')];
  await Promise.all(Array.from({ length: MOST_TOGETHER + 2 }, request));
  await Promise.all([request(), request(), request()]);
  expect(steps).toEqual([MOST_TOGETHER, 2, 3].flatMap(stepsOf));
});
