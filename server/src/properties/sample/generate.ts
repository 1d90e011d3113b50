import { addDays, type CalendarDate } from '@flipwright/core/calendar';
import type { Place, Point } from '@flipwright/core/geo';
import type { HomeRecord } from '@flipwright/core/properties';
import { Dice } from './dice';
import { recordsOf, type Activity } from './events';
import { homesOf, NEIGHBORHOOD_MILES } from './homes';

export interface MarketPlan extends Pick<Activity, 'soldShare' | 'listedShare'> {
  seed: number;
  homeCount: number;
  homesPerSquareMile: number;
  center: Point;
  placeAt(point: Point): Place;
}

/** An invented town, twice as wide as it is long. One plan gives the same homes and prices whatever `today` is. */
export function* generateMarket(plan: MarketPlan, today: CalendarDate): Generator<HomeRecord> {
  const dice = new Dice(plan.seed);
  const dates: CalendarDate[] = [];
  const activity = { ...plan, dateOf: (daysAgo: number) => (dates[daysAgo] ??= addDays(today, -daysAgo)) };
  const perNeighborhood = Math.ceil(plan.homesPerSquareMile * NEIGHBORHOOD_MILES ** 2);
  const count = Math.ceil(plan.homeCount / perNeighborhood);
  const columns = Math.ceil(Math.sqrt(2 * count));
  const rows = Math.ceil(count / columns);
  for (let index = 0; index < count; index++) {
    const neighborhood = {
      ...plan,
      index,
      milesEast: ((index % columns) - Math.floor(columns / 2)) * NEIGHBORHOOD_MILES,
      milesNorth: (Math.floor(index / columns) - Math.floor(rows / 2)) * NEIGHBORHOOD_MILES,
      homeCount: Math.min(perNeighborhood, plan.homeCount - index * perNeighborhood),
    };
    for (const home of homesOf(neighborhood, dice)) yield* recordsOf(home, dice, activity);
  }
}
