import { addCovarianceSlopes, addNoiseSlopes, noiseOf, startingKernel, type Kernel } from './kernel';
import { Kriging, mostAlike } from './kriging';
import { indexByPlace } from './nearby';
import { evenSample } from './numbers';
import { setResidual, type Regression } from './regression';
import type { Observation } from './traits';

const MOST_LESSONS = 1200;
const LESSONS_PER_STEP = 30;
const NEIGHBORS = 25;
const FIRST_STEP = 0.08;
const TAIL_DEGREES = 3;

/** Student's t loss, with its slopes. */
export function lossOf(miss: number, variance: number): { loss: number; byMiss: number; byVariance: number } {
  const squared = miss ** 2 / variance;
  const trust = (TAIL_DEGREES + 1) / (TAIL_DEGREES + squared);
  return {
    loss: (Math.log(variance) - (TAIL_DEGREES + 1) * Math.log(trust)) / 2,
    byMiss: (trust * miss) / variance,
    byVariance: (1 - trust * squared) / (2 * variance),
  };
}

/** Adds the slopes of one sale's loss, when it is predicted from the sales before it. Doubts are held fixed. */
export function addLossSlopes(slopes: Float64Array, kernel: Kernel, sale: Observation, kriging: Kriging): void {
  const { residual, variance, weights } = kriging.predict(sale);
  const { byMiss, byVariance } = lossOf(sale.residual - residual, variance);
  // The miss is contrast·residuals and its variance is contrast·C·contrast, with C the covariance of all these homes.
  const homes = [...kriging.sales, sale];
  const contrast = [...weights.map((weight) => -weight), 1];
  const pulls = [...kriging.pulls, 0];
  homes.forEach((home, i) => {
    for (let j = 0; j <= i; j++) {
      const ofVariance = 2 * contrast[i]! * contrast[j]!;
      const ofMiss = -contrast[i]! * pulls[j]! - contrast[j]! * pulls[i]!;
      const slope = (byVariance * ofVariance + byMiss * ofMiss) / (i === j ? 2 : 1);
      addCovarianceSlopes(slopes, slope, kernel, home, homes[j]!);
      if (i === j) addNoiseSlopes(slopes, slope * noiseOf(kernel, home), home);
    }
  });
}

/** One pass of Adam over the newer sales. A small market takes few steps, and so stays near the start. */
export function learnKernel(sales: readonly Observation[], regression: Regression): Kernel {
  const salesAround = indexByPlace(sales);
  const lessons = evenSample(sales.slice(sales.length >> 1), MOST_LESSONS);
  const steps = Math.floor(lessons.length / LESSONS_PER_STEP);
  let kernel = startingKernel(regression.prices.spread ** 2);
  let [means, squares] = [kernel.map(() => 0), kernel.map(() => 0)];
  for (let step = 1; step <= steps; step++) {
    const slopes = kernel.map(() => 0);
    for (const sale of lessons.filter((_, index) => index % steps === step - 1)) {
      const earlier = salesAround(sale).sales.filter((other) => other.day < sale.day);
      const neighbors = mostAlike(kernel, sale, earlier, NEIGHBORS);
      for (const each of [sale, ...neighbors]) setResidual(regression, each);
      addLossSlopes(slopes, kernel, sale, new Kriging(kernel, neighbors));
    }
    means = means.map((mean, i) => 0.8 * mean + 0.2 * slopes[i]!);
    squares = squares.map((square, i) => 0.98 * square + 0.02 * slopes[i]! ** 2);
    const size = (FIRST_STEP * (1 - step / (steps + 1)) * Math.sqrt(1 - 0.98 ** step)) / (1 - 0.8 ** step);
    kernel = kernel.map((value, i) => value * Math.exp((-size * means[i]!) / (Math.sqrt(squares[i]!) + 1e-9)));
  }
  return kernel;
}
