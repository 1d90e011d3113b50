import { daysBetween, formatDate, type CalendarDate } from '../calendar';
import { DEFAULT_HOLD_MONTHS } from '../deals';
import { formatCount, formatMoney, formatOutcome } from '../money';
import { addressLabel } from '../properties';
import type { BuyBox } from './buy-box';
import type { Lead, LeadKind } from './lead';

/** An old file does not tell that the home stayed on the market, so its listings give their date instead. */
export function describeDaysOnMarket({ home }: Lead, today: CalendarDate): string | null {
  const { listedOn, oldFileFrom } = home.listing;
  if (listedOn === null) return null;
  if (oldFileFrom) return `Listed ${formatDate(listedOn)}`;
  const days = daysBetween(listedOn, today);
  return days <= 0 ? 'Listed today' : `${formatCount(days, 'day')} on market`;
}

export function describeLastSeen({ home }: Lead): string {
  const { lastSeenOn, oldFileFrom } = home.listing;
  return oldFileFrom
    ? `Imported ${formatDate(lastSeenOn)} in a file from about ${formatDate(oldFileFrom)}.`
    : `Last seen ${formatDate(lastSeenOn)}.`;
}

export function describeBasis(kind: LeadKind, { rehabPerSqft }: BuyBox): string {
  const price = kind === 'lead' ? 'list price' : 'the offer price';
  return `At ${price}, all cash, ${DEFAULT_HOLD_MONTHS} months, rehab at $${rehabPerSqft} per sqft`;
}

export function describeSecondOpinion({ secondOpinion: opinion }: Lead): string {
  if (!('value' in opinion))
    return opinion.verdict === 'pending' ? 'Getting a second opinion…' : 'Too few sales here for a second opinion.';
  const opening = opinion.verdict === 'confirmed' ? 'Confirmed by the second opinion' : 'The two estimates disagree';
  return `${opening}: renovated value ${formatMoney(opinion.value)}, for a ${formatOutcome(opinion.profit)}.`;
}

/** Where the analyzer opens on a lead's own numbers. */
export function analyzerPath({ propertyId, purchasePrice, estRehab }: Lead): `/analyzer?${string}` {
  return `/analyzer?propertyId=${encodeURIComponent(propertyId)}&purchase=${purchasePrice}&rehab=${estRehab}`;
}

export function leadLabel({ home }: Lead): string {
  return addressLabel({ ...home, address: home.address || 'Address not given' });
}
