import { calendarDateOf, formatDate, type Timestamp } from '@flipwright/core/calendar';
import type { ApplicationSummary, LoanProduct } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';

export const formatDay = (timestamp: Timestamp): string => formatDate(calendarDateOf(new Date(timestamp)));

export const formatPoints = (points: number): string => `${points} ${points === 1 ? 'point' : 'points'}`;

/** "11% · 2 points · $1,500 fees · 12 months" */
export function priceLine({
  ratePct,
  points,
  fixedFees,
  termMonths,
}: Pick<LoanProduct, 'ratePct' | 'points' | 'fixedFees' | 'termMonths'>): string {
  const fees = `${formatMoney(fixedFees)} fees`;
  return [`${ratePct}%`, formatPoints(points), fees, formatCount(termMonths, 'month')].join(' · ');
}

export function homeLabel({ address }: Pick<ApplicationSummary, 'address'>): string {
  return address || 'No home chosen yet';
}
