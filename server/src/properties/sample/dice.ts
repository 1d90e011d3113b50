import { xoroshiro128plus } from 'pure-rand';

/** Seeded chance. */
export class Dice {
  private readonly generator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // The first numbers of nearby seeds are alike.
    this.generator.unsafeJump?.();
  }

  between(low: number, high: number): number {
    return low + (high - low) * ((this.generator.unsafeNext() >>> 0) / 2 ** 32);
  }

  /** Both ends included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  /** A factor near 1, bell-shaped, with about this standard deviation. */
  scatter(spread: number): number {
    return Math.exp(spread * (this.between(-1, 1) + this.between(-1, 1) + this.between(-1, 1)));
  }
}
