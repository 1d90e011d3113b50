import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { cellOf } from '../../geo';
import { sum } from '../../money';
import { comparisonLine, findQuickResales } from '..';
import { accuracyOf, backtest, findMarkets, marketAt, studyRatios, type Trial } from '../model';
import { rowStart, solverOf } from '../model/cholesky';
import { startingKernel } from '../model/kernel';
import { Kriging } from '../model/kriging';
import { addLossSlopes, lossOf } from '../model/learn-kernel';
import { fitRegression } from '../model/regression';
import { observe } from '../model/traits';
import { inventTown, TOWN_CENTER } from '../testing';

test('the solver inverts any positive definite matrix', () => {
  const vector = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(fc.array(vector, { minLength: 5, maxLength: 5 }), vector, (rows, solution) => {
      const entry = (i: number, j: number) => sum(rows[i]!.map((value, k) => value * rows[j]![k]!)) + Number(i === j);
      const triangle = new Float64Array(rowStart(5));
      for (let i = 0; i < 5; i++) for (let j = 0; j <= i; j++) triangle[rowStart(i) + j] = entry(i, j);
      const solved = solverOf(triangle, 5)(rows.map((_, i) => sum(solution.map((value, j) => value * entry(i, j)))));
      solution.forEach((value, i) => expect(solved[i]).toBeCloseTo(value, 6));
    }),
  );
});

test('the slopes that the kernel learns by agree with finite differences', () => {
  const sales = observe(inventTown({ homeCount: 40, flipShare: 0.5 }), TOWN_CENTER);
  fitRegression(sales);
  const [sale, earlier] = [sales.at(-1)!, sales.slice(0, -1)];
  const kernel = startingKernel(0.01);
  const slopes = kernel.map(() => 0);
  addLossSlopes(slopes, kernel, sale, new Kriging(kernel, earlier, 0));
  kernel.forEach((_, index) => {
    const [less, more] = [-1e-5, 1e-5].map((step) => {
      const nudged = kernel.map((value, i) => (i === index ? value * Math.exp(step) : value));
      const { residual, variance } = new Kriging(nudged, earlier, 0).predict(sale);
      return lossOf(sale.residual - residual, variance).loss;
    });
    expect(slopes[index]).toBeCloseTo((more! - less!) / 2e-5, 6);
  });
});

test('a quick resale is a sale 60 to 365 days after the one before', () => {
  const sale = (propertyId: string, day: number) => ({
    propertyId,
    saleDate: addDays('2020-01-01', day),
    salePrice: 1,
  });
  const sales = [59, 60, 365, 366].flatMap((held) => [sale(`held ${held}`, held), sale(`held ${held}`, 0)]);
  expect(findQuickResales(sales).map(({ sold, bought }) => [sold.propertyId, bought.saleDate])).toEqual([
    ['held 60', '2020-01-01'],
    ['held 365', '2020-01-01'],
  ]);
});

test('towns apart are separate markets, a hamlet is none, and a huge city is divided', () => {
  const city = Array.from(
    { length: 1600 },
    (_, i) => [cellOf({ lat: 33 + (i % 40) / 64, lng: -112 + Math.floor(i / 40) / 64 }), 600] as const,
  );
  const [town, hamlet] = [TOWN_CENTER, { lat: 45, lng: -100 }];
  const counts = new Map([...city, [cellOf(town), 40], [cellOf(hamlet), 39]]);
  const markets = findMarkets(counts);
  const sizes = markets.map(({ cells }) => sum([...cells].map((cell) => counts.get(cell)!)));
  expect(sum(sizes)).toBe(960_040);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(60_000);
  expect(marketAt(markets, town)?.cells.size).toBe(1);
  expect(marketAt(markets, { ...town, lat: town.lat + 0.05 })).toBe(marketAt(markets, town));
  expect(marketAt(markets, { ...town, lat: town.lat + 0.1 })).toBeUndefined();
  expect(marketAt(markets, hamlet)).toBeUndefined();
});

test('a ratio study gives the figures worked by hand, and none from under 30 sales', () => {
  const trial = (salePrice: number, value: number) =>
    ({
      sale: { salePrice },
      compArv: 1.2 * salePrice,
      values: { asIs: { value, low: value - 15, high: value + 15 } },
    }) as Trial;
  const trials = Array.from({ length: 10 }, () => [trial(100, 110), trial(200, 200), trial(300, 240)]).flat();
  const expected = {
    saleCount: 30,
    estimateErrorPct: 10,
    compErrorPct: 20,
    biasPct: 0,
    cod: 10,
    prd: 2.9 / 3 / (550 / 600),
    rangeHeldPct: 200 / 3,
  };
  expect(studyRatios(trials, 'asIs')).toEqual(
    Object.fromEntries(Object.entries(expected).map(([name, value]) => [name, expect.closeTo(value, 6)])),
  );
  expect(studyRatios(trials.slice(1), 'asIs')).toBeNull();
});

test('a backtest does not see the sales that it tests', async () => {
  const town = inventTown({ homeCount: 500, flipShare: 0 });
  const jumped = town.map((sale) => (sale.saleDate > '2024-03-31' ? { ...sale, salePrice: 2 * sale.salePrice } : sale));
  const size = { quarters: 1, salesPerQuarter: 500 };
  const [steady, surprised] = [await backtest(town, '2024-06-30', size), await backtest(jumped, '2024-06-30', size)];
  expect(surprised.map(({ values, compArv }) => [values, compArv])).toEqual(
    steady.map(({ values, compArv }) => [values, compArv]),
  );
  expect(accuracyOf(steady)!.estimateErrorPct).toBeLessThan(7);
  expect(accuracyOf(surprised)!.estimateErrorPct).toBeGreaterThan(45);
});

test('an ARV is compared with the renovated value in words', () => {
  const range = { value: 200_000, low: 170_000, high: 230_000 };
  expect([201_000, 180_000, 240_000].map((arv) => comparisonLine('It', arv, range))).toEqual([
    'It is within 1% of the renovated value.',
    'It is 10% below the renovated value, inside its range.',
    'It is 20% above the renovated value, outside its range.',
  ]);
});
