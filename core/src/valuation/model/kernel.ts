import { DAYS_PER_YEAR, type Traits } from './traits';

/**
 * How alike two homes' residuals are expected to be. It is a sum of layers, each a variance that fades at a rate of
 * its own with each gap between the homes. All of it is one list of positive numbers, so that it can be learned:
 * the noise, how much noisier cheap neighborhoods are, and then each layer's variance and rates.
 */
export type Kernel = Float64Array;

const NOISE = 0;
const NOISE_BY_LEVEL = 1;
const FIRST_LAYER = 2;
const GAP_COUNT = 11;
/** A layer this faded adds nothing. */
const FADED = 100;

/** Where learning starts. `variance` is that of the market's residuals. */
export function startingKernel(variance: number): Kernel {
  // prettier-ignore
  const layers = [
    // share  miles  years  size  built  era   lot  type  baths  beds  renovated  other home
    [0.15,    2,     0.01,  0.5,  0.1,   0.02, 0.1, 0.5,  0.01,  0.01, 0.02,      0],   // the neighborhood
    [0.3,     100,   0.007, 3,    1,     0.2,  1,   1,    0.05,  0.02, 0.2,       0],   // the block
    [0.12,    0.7,   0.02,  7,    2,     0.1,  1,   8,    0.4,   0.1,  0.5,       0],   // homes of its kind
    [0.1,     0,     0.01,  1,    0,     0,    0,   0,    0,     0,    0.5,       1e6], // the home itself
  ];
  return Float64Array.of(
    0.28 * variance,
    2,
    ...layers.flatMap(([share = 0, ...rates]) => [share * variance, ...rates]),
  );
}

// Reused, because a fit compares millions of pairs.
const gaps = new Float64Array(GAP_COUNT);

function measureGaps(a: Traits, b: Traits): void {
  const built = Math.abs(a.yearBuilt - b.yearBuilt) || 0;
  gaps[0] = (a.east - b.east) ** 2 + (a.north - b.north) ** 2;
  gaps[1] = ((a.day - b.day) / DAYS_PER_YEAR) ** 2;
  gaps[2] = (a.logSqft - b.logSqft) ** 2;
  gaps[3] = (built / 30) ** 2;
  gaps[4] = Math.min(1, built / 4);
  gaps[5] = (a.logLot - b.logLot) ** 2 || 0;
  gaps[6] = a.homeType === b.homeType ? 0 : 1;
  gaps[7] = (a.baths - b.baths) ** 2;
  gaps[8] = (a.beds - b.beds) ** 2;
  gaps[9] = (a.renovated - a.boughtToFlip - b.renovated + b.boughtToFlip) ** 2;
  gaps[10] = a.propertyId === b.propertyId ? 0 : 1;
}

function fadeOf(kernel: Kernel, layer: number): number {
  let fade = 0;
  for (let gap = 0; gap < GAP_COUNT; gap++) fade += kernel[layer + 1 + gap]! * gaps[gap]!;
  return fade;
}

export function covariance(kernel: Kernel, a: Traits, b: Traits): number {
  measureGaps(a, b);
  let total = 0;
  for (let layer = FIRST_LAYER; layer < kernel.length; layer += GAP_COUNT + 1) {
    const fade = fadeOf(kernel, layer);
    if (fade < FADED) total += kernel[layer]! * Math.exp(-Math.sqrt(fade));
  }
  return total;
}

/** The variance of one sale that no other shares. Old homes differ more in condition than new ones. */
export function noiseOf(kernel: Kernel, home: Traits): number {
  const wear = Number.isNaN(home.age) ? 1 : 0.25 + Math.min(100, home.age) / 75;
  return kernel[NOISE]! * kernel[NOISE_BY_LEVEL]! ** -home.level * wear;
}

/** Adds `scale` times the covariance's slope in the log of each number of the kernel. */
export function addCovarianceSlopes(slopes: Float64Array, scale: number, kernel: Kernel, a: Traits, b: Traits): void {
  measureGaps(a, b);
  for (let layer = FIRST_LAYER; layer < kernel.length; layer += GAP_COUNT + 1) {
    const fade = fadeOf(kernel, layer);
    if (fade >= FADED) continue;
    const part = scale * kernel[layer]! * Math.exp(-Math.sqrt(fade));
    slopes[layer]! += part;
    if (fade === 0) continue;
    const byFade = part / (2 * Math.sqrt(fade));
    for (let gap = 0, rate = layer + 1; gap < GAP_COUNT; gap++, rate++)
      slopes[rate]! -= byFade * kernel[rate]! * gaps[gap]!;
  }
}

export function addNoiseSlopes(slopes: Float64Array, scaledNoise: number, home: Traits): void {
  slopes[NOISE]! += scaledNoise;
  slopes[NOISE_BY_LEVEL]! -= scaledNoise * home.level;
}
