import type { HomeFacts } from '../properties';
import { measuredItem, type Rehab, type RehabItem } from './rehab';

export const REHAB_SCOPES = ['cosmetic', 'moderate', 'gut'] as const;
export type RehabScope = (typeof REHAB_SCOPES)[number];

export const REHAB_SCOPE_DETAILS: Record<RehabScope, { name: string; summary: string; contingencyPct: number }> = {
  cosmetic: { name: 'Cosmetic', summary: 'Paint, floors and a refreshed kitchen and baths', contingencyPct: 10 },
  moderate: { name: 'Moderate', summary: 'Paint, floors, and a new kitchen, baths and HVAC', contingencyPct: 15 },
  gut: { name: 'Gut', summary: 'Down to the studs, with new wiring, pipes and windows', contingencyPct: 20 },
};

export type RehabHome = Pick<HomeFacts, 'sqft' | 'baths' | 'homeType'>;

export const ROUGH_REHAB_PER_SQFT = 25;

/** A rule of thumb, for a home that nobody has walked through yet. */
export function roughRehab({ sqft }: Pick<HomeFacts, 'sqft'>): number {
  return sqft * ROUGH_REHAB_PER_SQFT;
}

const FLOORED_SHARE = 0.8;
const SQFT_PER_WINDOW = 130;
/** Records give no count of units, so a multi-family home is taken for a duplex. */
const dwellings = ({ homeType }: RehabHome): number => (homeType === 'multi_family' ? 2 : 1);

const SIZES = {
  area: { unit: 'sqft', of: ({ sqft }) => sqft },
  floor: { unit: 'sqft', of: ({ sqft }) => Math.round(sqft * FLOORED_SHARE) },
  bath: { unit: 'bath', of: ({ baths }) => baths },
  dwelling: { unit: 'each', of: dwellings },
  window: { unit: 'each', of: ({ sqft }) => Math.ceil(sqft / SQFT_PER_WINDOW) },
  one: { unit: 'each', of: () => 1 },
} satisfies Record<string, { unit: string; of(home: RehabHome): number }>;

interface Work {
  label: string;
  size: keyof typeof SIZES;
  unitCost: number;
  scopes: readonly RehabScope[];
  /** A condo's association pays for it. */
  isOutside?: boolean;
}

const MAJOR = ['moderate', 'gut'] as const;

/** Rough national starting values, for the member to edit. */
const WORK: Work[] = [
  { label: 'Demolition and hauling', size: 'area', unitCost: 4, scopes: ['gut'] },
  { label: 'Roof', size: 'area', unitCost: 7, scopes: ['gut'], isOutside: true },
  { label: 'Rewire', size: 'area', unitCost: 7.5, scopes: ['gut'] },
  { label: 'Repipe', size: 'area', unitCost: 6.5, scopes: ['gut'] },
  { label: 'Windows', size: 'window', unitCost: 550, scopes: ['gut'] },
  { label: 'Insulation and drywall', size: 'area', unitCost: 7, scopes: ['gut'] },
  { label: 'HVAC', size: 'dwelling', unitCost: 10_000, scopes: MAJOR },
  { label: 'Kitchen', size: 'dwelling', unitCost: 15_000, scopes: MAJOR },
  { label: 'Baths', size: 'bath', unitCost: 7000, scopes: MAJOR },
  { label: 'Kitchen refresh', size: 'dwelling', unitCost: 4000, scopes: ['cosmetic'] },
  { label: 'Bath refresh', size: 'bath', unitCost: 1500, scopes: ['cosmetic'] },
  { label: 'Interior paint', size: 'area', unitCost: 2.25, scopes: REHAB_SCOPES },
  { label: 'Vinyl plank floor', size: 'floor', unitCost: 6, scopes: REHAB_SCOPES },
  { label: 'Lights and hardware', size: 'area', unitCost: 1, scopes: REHAB_SCOPES },
  { label: 'Exterior paint', size: 'area', unitCost: 1.75, scopes: MAJOR, isOutside: true },
  { label: 'Yard cleanup', size: 'one', unitCost: 2000, scopes: REHAB_SCOPES, isOutside: true },
  { label: 'Permits', size: 'one', unitCost: 2500, scopes: ['gut'] },
];

function itemsFor(home: RehabHome, work: Work[]): RehabItem[] {
  return work
    .filter(({ isOutside }) => !(isOutside && home.homeType === 'condo'))
    .map(({ label, size, unitCost }) =>
      measuredItem(label, { quantity: SIZES[size].of(home), unit: SIZES[size].unit, unitCost }),
    )
    .filter(({ cost }) => cost > 0);
}

/** Every piece of work that the presets know, sized for this home. */
export function commonRehabItems(home: RehabHome): RehabItem[] {
  return itemsFor(home, WORK);
}

export function rehabPreset(scope: RehabScope, home: RehabHome): Pick<Rehab, 'items' | 'contingencyPct'> {
  const work = WORK.filter(({ scopes }) => scopes.includes(scope));
  return { items: itemsFor(home, work), contingencyPct: REHAB_SCOPE_DETAILS[scope].contingencyPct };
}
