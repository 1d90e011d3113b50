import { HOME_TYPES } from '../../properties';
import { DAYS_PER_YEAR, type Traits } from './traits';

export type Axis = 'east' | 'north' | 'level' | 'day' | 'logSqft' | 'logLot' | 'yearBuilt' | 'age' | 'beds' | 'baths';

/** One part of the log price: a number, or a piecewise linear curve along an axis, perhaps times a factor. */
export interface Term {
  along?: Axis;
  /** How many pieces, cut at the sales' quantiles; or their width in the axis's units; or the cuts themselves. */
  cuts?: { pieces: number } | { width: number } | { at: number[] };
  times?: (home: Traits, lastDay: number) => number;
  /** How many sales it takes to pull the term away from its prior, or a curve away from flat. */
  stiffness: number;
  /** The same, for pulling a curve away from a straight line. */
  straightness?: number;
  prior?: number;
  /** Left out of a market with a shorter history than this. */
  needsDays?: number;
}

/** What renovating adds where there are no quick resales to learn from. */
const DEFAULT_UPLIFT = 0.05;

const LOG_TYPICAL_SQFT = Math.log(1500);
const OTHER_TYPES = HOME_TYPES.filter((type) => type !== 'single_family');

type Factor = NonNullable<Term['times']>;
const size: Factor = (home) => home.logSqft - LOG_TYPICAL_SQFT;
const level: Factor = (home) => home.level;
const renovated: Factor = (home) => home.renovated;
const boughtToFlip: Factor = (home) => home.boughtToFlip;
// Time stops at the last sale: the model never forecasts.
const yearsAgo: Factor = (home, lastDay) => Math.max(0, lastDay - home.day) / DAYS_PER_YEAR;
const season =
  (wave: (angle: number) => number, cycles: number): Factor =>
  (home, lastDay) =>
    wave((2 * Math.PI * cycles * Math.min(home.day, lastDay)) / DAYS_PER_YEAR);

const curve = (along: Axis, pieces: number, times?: Factor, stiffness = 5): Term => ({
  along,
  cuts: { pieces },
  times,
  stiffness,
});
const trend = (times: Factor, stiffness: number): Term => ({ along: 'day', cuts: { width: 180 }, times, stiffness });

export const MAIN_TERMS: readonly Term[] = [
  { stiffness: 1e-6 },
  { times: size, stiffness: 0.1, prior: 0.6 },
  { times: (home) => Math.min(home.baths, 4) - 2, stiffness: 10, prior: 0.05 },
  curve('logSqft', 6),
  curve('logLot', 6),
  curve('yearBuilt', 10),
  curve('beds', 20, undefined, 20),
  curve('baths', 20, undefined, 20),
  { along: 'age', cuts: { at: [0, 1, 2, 4, 8] }, stiffness: 5 },
  { along: 'day', cuts: { width: 30 }, stiffness: 0.3, straightness: 500 },
  ...[Math.sin, Math.cos].flatMap((wave) =>
    [1, 2].map((cycles) => ({ times: season(wave, cycles), stiffness: 30, needsDays: 2 * DAYS_PER_YEAR })),
  ),
  { times: renovated, stiffness: 5, prior: DEFAULT_UPLIFT },
  { times: boughtToFlip, stiffness: 1 },
  ...OTHER_TYPES.flatMap((type): Term[] => [
    { times: (home) => Number(home.homeType === type), stiffness: 0.2 },
    { times: (home, lastDay) => (home.homeType === type ? size(home, lastDay) : 0), stiffness: 1 },
  ]),
];

/** What a fact is worth depends on the neighborhood's prices, the home's size and its type. */
export const ALL_TERMS: readonly Term[] = [
  ...MAIN_TERMS,
  { times: level, stiffness: 0.05 },
  curve('level', 4),
  ...(['logSqft', 'logLot', 'yearBuilt', 'baths'] as const).map((axis) => curve(axis, 3, level)),
  ...(['logLot', 'yearBuilt', 'baths'] as const).map((axis) => curve(axis, 4, size)),
  ...(['east', 'north', 'yearBuilt'] as const).map((axis) => curve(axis, 4, yearsAgo, 20)),
  trend(level, 5),
  trend(size, 15),
  trend((home) => (home.age < 2 ? 1 : 0), 20),
  curve('level', 4, renovated),
  curve('yearBuilt', 3, renovated),
  curve('logSqft', 2, renovated),
  { times: (home) => home.boughtToFlip * home.level, stiffness: 1 },
  ...OTHER_TYPES.flatMap((type): Term[] => {
    const isOfType: Factor = (home) => Number(home.homeType === type);
    return [curve('level', 2, isOfType), curve('yearBuilt', 4, isOfType), trend(isOfType, 50)];
  }),
];
