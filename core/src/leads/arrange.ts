import { z } from 'zod';
import { dayNumber } from '../calendar';
import { homeTypeSchema } from '../properties';
import { LEAD_KINDS, type Lead, type MatchGrade, type SecondOpinion } from './lead';

export const SORT_LABELS = {
  best: 'Best match',
  profit: 'Highest profit',
  roi: 'Highest ROI',
  price: 'Lowest price',
  newest: 'Newest listing',
  oldest: 'Longest on market',
} as const;
export type LeadSort = keyof typeof SORT_LABELS;

export const leadViewSchema = z.object({
  kind: z.enum(LEAD_KINDS).default('lead'),
  sort: z.enum(Object.keys(SORT_LABELS) as LeadSort[]).default('best'),
  confirmed: z.literal('only').optional(),
  priceCuts: z.literal('only').optional(),
  homeType: homeTypeSchema.optional(),
});
export type LeadView = z.infer<typeof leadViewSchema>;

export function isInView(view: LeadView, lead: Lead): boolean {
  return (
    lead.kind === view.kind &&
    (!view.confirmed || lead.secondOpinion.verdict === 'confirmed') &&
    (!view.priceCuts || lead.home.listing.earlierPrice !== null) &&
    (!view.homeType || lead.home.homeType === view.homeType)
  );
}

/** How far below the list price the estimates assume that the home is bought. */
export function discountPct({ listPrice, purchasePrice }: Lead): number {
  return ((listPrice - purchasePrice) * 100) / listPrice;
}

const VERDICT_ORDER: SecondOpinion['verdict'][] = ['confirmed', 'pending', 'unavailable', 'disagrees'];
const GRADE_ORDER: MatchGrade[] = ['strong', 'good', 'narrow', 'few_comps', 'odd_price'];

const SORT_KEYS: Record<LeadSort, (lead: Lead) => [group: number, value: number]> = {
  best: (lead) => [
    VERDICT_ORDER.indexOf(lead.secondOpinion.verdict) * GRADE_ORDER.length + GRADE_ORDER.indexOf(lead.match),
    lead.kind === 'offer' ? discountPct(lead) : -lead.marginPct,
  ],
  profit: (lead) => [0, -lead.estProfit],
  roi: (lead) => [0, -lead.estRoiPct],
  price: (lead) => [0, lead.purchasePrice],
  newest: ({ home: { listing } }) => (listing.listedOn ? [0, -dayNumber(listing.listedOn)] : [1, 0]),
  oldest: ({ home: { listing } }) => (listing.listedOn ? [0, dayNumber(listing.listedOn)] : [1, 0]),
};

type Position = [group: number, value: number, propertyId: string];

const positionOf = (sort: LeadSort, lead: Lead): Position => [...SORT_KEYS[sort](lead), lead.propertyId];

function comparePositions(a: Position, b: Position): number {
  return a[0] - b[0] || a[1] - b[1] || (a[2] < b[2] ? -1 : a[2] > b[2] ? 1 : 0);
}

/** A place in the order, not a count, so that dismissing a lead makes the next page skip none. */
export function cursorAfter(sort: LeadSort, lead: Lead): string {
  return positionOf(sort, lead).join(' ');
}

export const cursorSchema = z
  .string()
  .max(300)
  .regex(/^\d+ -?\d+(\.\d+)?(e[+-]\d+)? .+$/, 'That is not a place in the list.');

export function sortLeads(leads: readonly Lead[], sort: LeadSort, cursor?: string): Lead[] {
  const [group, value, ...id] = cursor?.split(' ') ?? [];
  const start: Position = [Number(group), Number(value), id.join(' ')];
  return leads
    .map((lead) => ({ lead, position: positionOf(sort, lead) }))
    .filter(({ position }) => !cursor || comparePositions(position, start) > 0)
    .sort((a, b) => comparePositions(a.position, b.position))
    .map(({ lead }) => lead);
}
