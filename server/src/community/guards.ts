import { mentionsAddress } from '@flipwright/core/community';
import type { Reader } from '../infra/database/database';
import { AppError, invalidField } from '../infra/errors';
import { findEntry } from './read';

export function refuseHiddenAddress(hiddenAddress: string | null, texts: Record<string, string>): void {
  for (const [field, text] of Object.entries(texts))
    if (hiddenAddress && mentionsAddress(text, hiddenAddress))
      throw invalidField(field, 'This gives away the address, which your post hides. Take it out.');
}

/** True when this request has already been carried out. */
export async function isRepeat(reader: Reader, authorId: string, id: string, postId: string | null): Promise<boolean> {
  const entry = await findEntry(reader, id);
  if (entry && (entry.authorId !== authorId || entry.postId !== postId))
    throw new AppError('conflict', 'That id is taken.');
  return entry !== undefined;
}
