import { quantilesOf } from './numbers';
import type { Axis, Term } from './terms';
import type { Traits } from './traits';

/** Where each curve bends, and the grid of the price surface, as chosen for one market. */
export interface Layout {
  lastDay: number;
  /** For each term, in order. Null for one that is left out. */
  knots: (number[] | null)[];
  grid: { east: number[]; north: number[] };
}

/** Receives the few columns in which a home's row is not zero. */
type Emit = (column: number, value: number) => void;

const MOST_GRID_PIECES = 20;
const SALES_PER_GRID_CELL = 20;
const GRID_STIFFNESS = 0.5;
/** The share of its stiffness that holds each knot of a curve to zero. */
const CURVE_SHRINKAGE = 0.02;

function knotsFor(valueAt: (share: number) => number, cuts: Term['cuts'] = { pieces: 1 }): number[] {
  if ('at' in cuts) return cuts.at;
  if ('width' in cuts) {
    const [first, last] = [valueAt(0), valueAt(1)];
    const pieces = Math.max(1, Math.ceil((last - first) / cuts.width));
    return Array.from({ length: pieces + 1 }, (_, index) => last - (pieces - index) * cuts.width);
  }
  const shares = Array.from({ length: cuts.pieces + 1 }, (_, index) => 0.002 + (0.996 * index) / cuts.pieces);
  const knots = [...new Set(shares.map(valueAt))];
  return knots.length > 1 ? knots : [knots[0]!, knots[0]! + 1];
}

/** The homes are in order of date. */
export function layOut(terms: readonly Term[], homes: readonly Traits[]): Layout {
  const [firstDay, lastDay] = [homes[0]?.day ?? 0, homes.at(-1)?.day ?? 0];
  const pieces = Math.min(MOST_GRID_PIECES, Math.ceil(Math.sqrt(homes.length / SALES_PER_GRID_CELL)));
  const axes = new Set<Axis>(['east', 'north', ...terms.flatMap(({ along }) => along ?? [])]);
  const sorted = new Map([...axes].map((axis) => [axis, quantilesOf(homes.map((home) => home[axis]))]));
  const knotsOn = (axis: Axis, cuts: Term['cuts']): number[] => knotsFor(sorted.get(axis)!, cuts);
  return {
    lastDay,
    knots: terms.map(({ along, cuts, needsDays = 0 }) =>
      lastDay - firstDay < needsDays ? null : along ? knotsOn(along, cuts) : [],
    ),
    grid: { east: knotsOn('east', { pieces }), north: knotsOn('north', { pieces }) },
  };
}

/** The index of the knot below a value, plus how far it is toward the next. Beyond its ends a curve is flat. */
function positionOn(knots: readonly number[], value: number): number {
  let index = 0;
  while (index < knots.length - 2 && value > knots[index + 1]!) index++;
  const share = (value - knots[index]!) / (knots[index + 1]! - knots[index]!);
  return index + Math.min(1 - 1e-9, Math.max(0, share));
}

function emitBetween(column: number, position: number, factor: number, emit: Emit): void {
  const index = Math.floor(position);
  emit(column + index, factor * (1 - position + index));
  emit(column + index + 1, factor * (position - index));
}

/** The grid takes the first columns. */
export function emitPlace({ grid }: Layout, home: Traits, emit: Emit): void {
  const east = positionOn(grid.east, home.east);
  const north = positionOn(grid.north, home.north);
  const row = Math.floor(north);
  emitBetween(row * grid.east.length, east, 1 - north + row, emit);
  emitBetween((row + 1) * grid.east.length, east, north - row, emit);
}

/** Each term then takes a column for each knot, and one more: its own number, or a curve's value for "unknown". */
export function emitRow(terms: readonly Term[], layout: Layout, home: Traits, emit: Emit): void {
  emitPlace(layout, home, emit);
  let column = layout.grid.east.length * layout.grid.north.length;
  terms.forEach(({ along, times }, index) => {
    const knots = layout.knots[index];
    if (!knots) return;
    const factor = times ? times(home, layout.lastDay) : 1;
    if (factor !== 0) {
      const value = along ? home[along] : NaN;
      if (Number.isNaN(value)) emit(column + knots.length, factor);
      else emitBetween(column, positionOn(knots, value), factor, emit);
    }
    column += knots.length + 1;
  });
}

/** An equation for least squares: the sum of values × coefficients should be the target. */
export interface Equation {
  columns: Int32Array;
  values: Float64Array;
  target: number;
  weight: number;
}

/** What is believed before any sale is seen, as equations. Every column has one. */
export function priorsOf(terms: readonly Term[], { grid, knots }: Layout): { priors: Equation[]; columnCount: number } {
  const priors: Equation[] = [];
  const add = (columns: number[], values: number[], weight: number, target = 0): void =>
    void priors.push({ columns: Int32Array.from(columns), values: Float64Array.from(values), target, weight });
  let column = 0;
  for (const width = grid.east.length; column < width * grid.north.length; column++) {
    add([column], [1], GRID_STIFFNESS / 10);
    if (column % width > 0) add([column - 1, column], [1, -1], GRID_STIFFNESS);
    if (column >= width) add([column - width, column], [1, -1], GRID_STIFFNESS);
  }
  terms.forEach(({ stiffness, straightness, prior }, index) => {
    const knotCount = knots[index]?.length;
    if (knotCount === undefined) return;
    for (let knot = 0; knot < knotCount; knot++, column++) {
      add([column], [1], stiffness * CURVE_SHRINKAGE);
      if (knot > 0) add([column - 1, column], [1, -1], stiffness);
      if (knot > 1 && straightness) add([column - 2, column - 1, column], [1, -2, 1], straightness);
    }
    add([column++], [1], stiffness, prior);
  });
  return { priors, columnCount: column };
}
