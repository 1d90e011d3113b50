import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import type { SharedDeal } from '@flipwright/core/community';
import { formatNumber } from '@flipwright/core/money';
import { addressLabel, HOME_TYPE_LABELS } from '@flipwright/core/properties';

export function postedOn(timestamp: string): string {
  const day = calendarDateOf(new Date(timestamp));
  return day === calendarDateOf(new Date()) ? 'today' : formatDate(day);
}

export function placeOf(deal: SharedDeal): string {
  return addressLabel({ ...deal, address: deal.address ?? '' });
}

export function factsOf({ homeType, beds, baths, sqft, yearBuilt, isExact }: SharedDeal): string {
  if (homeType === null || sqft === null) return 'Its facts are kept back, so that it is hard to look up.';
  const size = `${isExact ? '' : 'about '}${formatNumber(sqft)} sqft`;
  const built = yearBuilt && `built ${yearBuilt}`;
  return [HOME_TYPE_LABELS[homeType], `${beds} bd`, baths !== null && `${baths} ba`, size, built]
    .filter(Boolean)
    .join(' · ');
}
