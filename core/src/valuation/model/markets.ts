import { boundsAround, cellBounds, cellOf, milesBetween, type Bounds, type Point } from '../../geo';
import { sum } from '../../money';
import { groupBy } from '../../properties';
import { FARTHEST_MILES } from './nearby';
import { FEWEST_MARKET_SALES } from './periods';

/** Sales in touching blocks of this size, about 8 miles, are one market. */
const BLOCKS_PER_DEGREE = 8;
/** A larger market is halved, which bounds the time and memory of one fit. */
const LARGEST = { sales: 60_000, degrees: 1.5 };

/** An area that gets one model. */
export interface Market {
  cells: ReadonlySet<number>;
  bounds: Bounds;
}

interface Cell extends Bounds {
  cell: number;
  count: number;
}

function touchingGroups(cells: readonly Cell[]): Cell[][] {
  const blockOf = ({ south, west }: Cell, up = 0, right = 0): string =>
    [Math.floor(south * BLOCKS_PER_DEGREE) + up, Math.floor(west * BLOCKS_PER_DEGREE) + right].join();
  const blocks = groupBy(cells, (cell) => blockOf(cell));
  const groups: Cell[][] = [];
  for (const [key, first] of blocks) {
    const group = [first];
    blocks.delete(key);
    for (const block of group)
      for (const up of [-1, 0, 1])
        for (const right of [-1, 0, 1]) {
          const beside = blockOf(block[0]!, up, right);
          const found = blocks.get(beside);
          if (found && blocks.delete(beside)) group.push(found);
        }
    groups.push(group.flat());
  }
  return groups;
}

const unite = (a: Bounds, b: Bounds): Bounds => ({
  south: Math.min(a.south, b.south),
  north: Math.max(a.north, b.north),
  west: Math.min(a.west, b.west),
  east: Math.max(a.east, b.east),
});

/** The model's flat map stretches a little toward a market's edges. */
const MAP_ERROR = 1.05;

export function widen({ south, north, west, east }: Bounds, miles: number): Bounds {
  return unite(
    boundsAround({ lat: south, lng: west }, miles * MAP_ERROR),
    boundsAround({ lat: north, lng: east }, miles * MAP_ERROR),
  );
}

function halveUntilSmall(cells: readonly Cell[]): Market[] {
  const total = sum(cells.map((cell) => cell.count));
  if (total < FEWEST_MARKET_SALES) return [];
  const bounds = cells.reduce<Bounds>(unite, cells[0]!);
  const [height, width] = [bounds.north - bounds.south, bounds.east - bounds.west];
  if (cells.length === 1 || (total <= LARGEST.sales && Math.max(height, width) <= LARGEST.degrees))
    return [{ cells: new Set(cells.map(({ cell }) => cell)), bounds }];
  const side = height > width ? 'south' : 'west';
  const inOrder = [...cells].sort((a, b) => a[side] - b[side] || a.cell - b.cell);
  let counted = 0;
  const middle = Math.max(
    1,
    inOrder.findIndex((cell) => (counted += cell.count) > total / 2),
  );
  return [inOrder.slice(0, middle), inOrder.slice(middle)].flatMap(halveUntilSmall);
}

/** Divides the grid cells that have sales into markets. Places with too few sales belong to none. */
export function findMarkets(salesPerCell: ReadonlyMap<number, number>): Market[] {
  const cells = [...salesPerCell]
    .sort(([a], [b]) => a - b)
    .map(([cell, count]) => ({ cell, count, ...cellBounds(cell) }));
  return touchingGroups(cells).flatMap(halveUntilSmall);
}

/** The market that holds the point, or else the one with the nearest sales, if they are near enough to use. */
export function marketAt<M extends Market>(markets: readonly M[], point: Point): M | undefined {
  const cell = cellOf(point);
  const holding = markets.find((market) => market.cells.has(cell));
  if (holding) return holding;
  const milesTo = ({ south, north, west, east }: Bounds): number =>
    milesBetween(point, {
      lat: Math.min(north, Math.max(south, point.lat)),
      lng: Math.min(east, Math.max(west, point.lng)),
    });
  return markets
    .filter((market) => milesTo(market.bounds) <= FARTHEST_MILES)
    .flatMap((market) => [...market.cells].map((each) => ({ market, miles: milesTo(cellBounds(each)) })))
    .filter(({ miles }) => miles <= FARTHEST_MILES)
    .sort((a, b) => a.miles - b.miles)[0]?.market;
}
