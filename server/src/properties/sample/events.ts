import type { CalendarDate } from '@flipwright/core/calendar';
import type { HomeRecord } from '@flipwright/core/properties';
import type { Dice } from './dice';
import type { InventedHome } from './homes';

const HISTORY_DAYS = 3 * 365;
const YEARLY_GROWTH = 1.035;
const FLIPPED_SHARE = 0.07;
const RESOLD_SHARE = 0.04;
const DISTRESSED_SHARE = 0.14;

export interface Activity {
  /** The share of homes that sold in the last three years. */
  soldShare: number;
  /** The share of homes that are for sale. */
  listedShare: number;
  dateOf(daysAgo: number): CalendarDate;
}

const roundTo = (step: number, amount: number): number => Math.round(amount / step) * step;

/** Each as days ago, and the price as a share of the home's value then. */
function salesOf(dice: Dice): [number, number][] {
  const daysAgo = dice.whole(0, HISTORY_DAYS);
  if (dice.chance(FLIPPED_SHARE))
    return [
      [daysAgo + dice.whole(80, 270), dice.between(0.6, 0.8)],
      [daysAgo, 1.12 * dice.scatter(0.04)],
    ];
  const sales: [number, number][] = [[daysAgo, dice.scatter(0.06)]];
  if (dice.chance(RESOLD_SHARE)) sales.unshift([daysAgo + dice.whole(400, 900), dice.scatter(0.06)]);
  return sales;
}

function listingOf(value: number, dice: Dice, { dateOf }: Activity): HomeRecord['listing'] {
  const share = dice.chance(DISTRESSED_SHARE) ? dice.between(0.52, 0.76) : 1.02 * dice.scatter(0.05);
  const price = roundTo(5000, value * share) - 100;
  const daysOnMarket = Math.floor(150 * dice.between(0, 1) ** 2);
  const isCut = daysOnMarket > 21 && dice.chance(0.55);
  const originalPrice = isCut ? price + roundTo(5000, price * dice.between(0.03, 0.1)) : null;
  return { price, status: 'open', listedOn: dateOf(daysOnMarket), originalPrice };
}

/** A row for each sale and listing of a home, or one with only its facts. */
export function recordsOf({ record, value }: InventedHome, dice: Dice, activity: Activity): HomeRecord[] {
  const listing = dice.chance(activity.listedShare) ? listingOf(value, dice, activity) : null;
  const sales = dice.chance(activity.soldShare) ? salesOf(dice) : [];
  const records = sales.flatMap(([daysAgo, share]): HomeRecord[] => {
    const price = roundTo(500, (value * share) / YEARLY_GROWTH ** (daysAgo / 365));
    const sale = { price, date: activity.dateOf(daysAgo), isNonMarket: false };
    if (daysAgo > HISTORY_DAYS || (listing?.listedOn && sale.date >= listing.listedOn)) return [];
    return [{ ...record, source: share < 0.8 ? 'public_record' : 'mls', sale }];
  });
  if (listing) records.push({ ...record, source: 'mls', listing });
  return records.length > 0 ? records : [record];
}
