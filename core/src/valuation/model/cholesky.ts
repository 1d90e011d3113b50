/** Where a row of a symmetric matrix starts, when only its lower triangle is kept, row after row. */
export const rowStart = (row: number): number => (row * (row + 1)) >> 1;

export type Solver = (vector: ArrayLike<number>) => Float64Array;

/**
 * Solves systems in one symmetric, positive definite matrix, given as its lower triangle. A fit does this thousands
 * of times, and a general matrix library's copies and checks took longer than the arithmetic.
 */
export function solverOf(triangle: Float64Array, size: number): Solver {
  const factor = triangle.slice();
  for (let i = 0; i < size; i++) {
    const row = rowStart(i);
    for (let j = 0; j <= i; j++) {
      const other = rowStart(j);
      let rest = factor[row + j]!;
      for (let k = 0; k < j; k++) rest -= factor[row + k]! * factor[other + k]!;
      factor[row + j] = i === j ? Math.sqrt(rest) : rest / factor[other + j]!;
    }
  }
  return (vector) => {
    const solution = new Float64Array(vector);
    for (let i = 0; i < size; i++) {
      const row = rowStart(i);
      let rest = solution[i]!;
      for (let k = 0; k < i; k++) rest -= factor[row + k]! * solution[k]!;
      solution[i] = rest / factor[row + i]!;
    }
    for (let i = size - 1; i >= 0; i--) {
      const row = rowStart(i);
      const solved = (solution[i]! /= factor[row + i]!);
      for (let k = 0; k < i; k++) solution[k]! -= factor[row + k]! * solved;
    }
    return solution;
  };
}
