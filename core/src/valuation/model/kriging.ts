import { rowStart, solverOf, type Solver } from './cholesky';
import { covariance, noiseOf, type Kernel } from './kernel';
import { dot, trustIn } from './numbers';
import { compareSales, type Observation, type Traits } from './traits';

/** How many sales' worth of belief the market's usual scatter has, against that of the sales at hand. */
const USUAL_SCATTER_SALES = 20;

const DOUBT_ROUNDS = 2;
/** In standard deviations. */
const WILD_MISS = 3.5;

export function mostAlike(kernel: Kernel, home: Traits, sales: readonly Observation[], count: number): Observation[] {
  const likeness = new Float64Array(sales.length);
  sales.forEach((sale, index) => (likeness[index] = covariance(kernel, home, sale)));
  const least = likeness.slice().sort().at(-count) ?? 0;
  // Put in a fixed order, so that ties and rounding do not depend on how the sales were found.
  return sales
    .filter((_, index) => likeness[index]! >= least)
    .sort(compareSales)
    .slice(-2 * count);
}

interface Prediction {
  residual: number;
  variance: number;
  /** Of each sale. */
  weights: Float64Array;
}

/** Predicts a home's residual from those of a few similar sales, doubting any that the others contradict. */
export class Kriging {
  /** The residuals, divided by their covariance matrix. */
  readonly pulls: Float64Array;
  private readonly solve: Solver;

  constructor(
    private readonly kernel: Kernel,
    readonly sales: readonly Observation[],
    doubtRounds = DOUBT_ROUNDS,
  ) {
    const matrix = new Float64Array(rowStart(sales.length));
    sales.forEach((sale, i) => {
      for (let j = 0; j < i; j++) matrix[rowStart(i) + j] = covariance(kernel, sale, sales[j]!);
    });
    const variances = sales.map((sale) => covariance(kernel, sale, sale));
    const residuals = sales.map((sale) => sale.residual);
    const usualNoises = sales.map((sale) => noiseOf(kernel, sale));
    // A wild price is doubted from the start, before it can cast doubt on its neighbors.
    const wildness = (i: number): number => residuals[i]! ** 2 / (WILD_MISS ** 2 * (usualNoises[i]! + variances[i]!));
    let noises = doubtRounds === 0 ? usualNoises : usualNoises.map((usual, i) => usual * (1 + wildness(i) ** 2));
    for (let round = 0; ; round++) {
      noises.forEach((noise, i) => (matrix[rowStart(i) + i] = variances[i]! + noise));
      this.solve = solverOf(matrix, sales.length);
      this.pulls = this.solve(residuals);
      if (round === doubtRounds) break;
      noises = usualNoises.map((usual, i) => usual / trustIn((this.pulls[i]! * noises[i]!) / Math.sqrt(usual)));
    }
  }

  predict(home: Traits): Prediction {
    const shared = this.sales.map((sale) => covariance(this.kernel, home, sale));
    const weights = this.solve(shared);
    const variance = covariance(this.kernel, home, home) + noiseOf(this.kernel, home) - dot(weights, shared);
    return { residual: dot(shared, this.pulls), variance, weights };
  }

  /** A prediction's standard deviation, wider where these sales disagree more than the market's usually do. */
  spreadOf(variance: number): number {
    const residuals = this.sales.map((sale) => sale.residual);
    const scatter = (USUAL_SCATTER_SALES + dot(this.pulls, residuals)) / (USUAL_SCATTER_SALES + residuals.length);
    return Math.sqrt(variance * scatter);
  }
}
