import { median } from '../comps';
import { roundDollars } from '../money';
import type { Comment } from './entry';

export interface ArvSpread {
  /** From low to high. */
  answers: number[];
  low: number;
  median: number;
  high: number;
}

/** Each member counts once, by their latest answer. The comments come oldest first. */
export function arvSpread(comments: readonly (Pick<Comment, 'arv'> & { author: { id: string } })[]): ArvSpread | null {
  const latest = new Map(comments.flatMap(({ author, arv }) => (arv === null ? [] : [[author.id, arv] as const])));
  const answers = [...latest.values()].sort((a, b) => a - b);
  const middle = median(answers);
  if (middle === null) return null;
  return { answers, low: Math.min(...answers), median: roundDollars(middle), high: Math.max(...answers) };
}
