import { rowStart, solverOf } from './cholesky';
import { emitPlace, emitRow, layOut, priorsOf, type Equation, type Layout } from './design';
import { evenSample, quantile, trustIn } from './numbers';
import { ALL_TERMS, MAIN_TERMS, type Term } from './terms';
import { DAYS_PER_YEAR, type Observation, type Traits } from './traits';

const SAMPLE = { newest: 8000, older: 8000 };
const HALF_LIFE_DAYS = 3 * DAYS_PER_YEAR;
/** Turns a median absolute miss into a standard deviation. */
const NORMAL_SPREAD = 1.4826;
/** Prices that fit exactly are made up, and would leave nothing to divide by. */
const LEAST_SPREAD = 0.02;
const FIRST_SPREAD = 0.7;

interface Fit {
  layout: Layout;
  coefficients: number[];
  /** The typical size of a residual. */
  spread: number;
}

/** Two passes: the first finds each neighborhood's price level, on which the second's effects depend. */
export interface Regression {
  levels: Fit;
  typicalLevel: number;
  prices: Fit;
}

function leastSquares(equations: readonly Equation[], columnCount: number): number[] {
  const products = new Float64Array(rowStart(columnCount));
  const targets = new Float64Array(columnCount);
  for (const { columns, values, target, weight } of equations) {
    for (let i = 0; i < columns.length; i++) {
      const column = columns[i]!;
      const weighted = weight * values[i]!;
      targets[column]! += weighted * target;
      const row = rowStart(column);
      for (let j = 0; j <= i; j++) products[row + columns[j]!]! += weighted * values[j]!;
    }
  }
  return [...solverOf(products, columnCount)(targets)];
}

function missOf({ columns, values, target }: Equation, coefficients: readonly number[]): number {
  let miss = target;
  for (let i = 0; i < columns.length; i++) miss -= values[i]! * coefficients[columns[i]!]!;
  return miss;
}

/** Reweighted least squares. It starts from the sales' residuals, and leaves them its own. */
function fitTerms(terms: readonly Term[], sales: readonly Observation[], spread: number, rounds: number): Fit {
  const layout = layOut(terms, sales);
  const { priors, columnCount } = priorsOf(terms, layout);
  const [columns, values] = [new Int32Array(columnCount), new Float64Array(columnCount)];
  const rows = sales.map((sale) => {
    let count = 0;
    emitRow(terms, layout, sale, (column, value) => {
      columns[count] = column;
      values[count++] = value;
    });
    const equation = {
      columns: columns.slice(0, count),
      values: values.slice(0, count),
      target: sale.logPrice,
      weight: 1,
    };
    return { sale, equation, recency: 2 ** ((sale.day - layout.lastDay) / HALF_LIFE_DAYS) };
  });
  const equations = [...priors, ...rows.map((row) => row.equation)];
  let coefficients: number[] = [];
  for (let round = 0; round < rounds; round++) {
    for (const { sale, equation, recency } of rows) equation.weight = recency * trustIn(sale.residual / spread);
    coefficients = leastSquares(equations, columnCount);
    for (const { sale, equation } of rows) sale.residual = missOf(equation, coefficients);
    const misses = sales.map((sale) => Math.abs(sale.residual));
    spread = Math.max(LEAST_SPREAD, NORMAL_SPREAD * quantile(misses, 0.5));
  }
  return { layout, coefficients, spread };
}

export function levelAt({ levels, typicalLevel }: Omit<Regression, 'prices'>, home: Traits): number {
  let level = -typicalLevel;
  emitPlace(levels.layout, home, (column, value) => (level += value * levels.coefficients[column]!));
  return level;
}

/** The newest sales and every quick resale, with a sample of the rest. More would cost time and change little. */
function mostTelling(sales: readonly Observation[]): Observation[] {
  const older = sales.slice(0, -SAMPLE.newest).filter((sale) => !sale.renovated);
  const dropped = new Set(older);
  for (const sale of evenSample(older, SAMPLE.older)) dropped.delete(sale);
  return sales.filter((sale) => !dropped.has(sale));
}

/** The sales are in order of date. */
export function fitRegression(allSales: readonly Observation[]): Regression {
  const sales = mostTelling(allSales);
  // Price per square foot gives the first residuals, so that not even the first round trusts a wild price.
  const typical = quantile(
    sales.map((sale) => sale.logPrice - sale.logSqft),
    0.5,
  );
  for (const sale of sales) sale.residual = sale.logPrice - sale.logSqft - typical;
  const levels = fitTerms(MAIN_TERMS, sales, FIRST_SPREAD, 2);
  const typicalLevel = quantile(
    sales.map((sale) => levelAt({ levels, typicalLevel: 0 }, sale)),
    0.5,
  );
  for (const sale of sales) sale.level = levelAt({ levels, typicalLevel }, sale);
  return { levels, typicalLevel, prices: fitTerms(ALL_TERMS, sales, levels.spread, 2) };
}

export function expectedLogPrice({ prices }: Regression, home: Traits): number {
  let logPrice = 0;
  emitRow(ALL_TERMS, prices.layout, home, (column, value) => (logPrice += value * prices.coefficients[column]!));
  return logPrice;
}

/** Gives a sale its level and residual, unless it has them. */
export function setResidual(regression: Regression, sale: Observation): void {
  if (!Number.isNaN(sale.residual)) return;
  sale.level = levelAt(regression, sale);
  sale.residual = sale.logPrice - expectedLogPrice(regression, sale);
}
