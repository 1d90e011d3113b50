import { eq } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { findMember } from './membership';
import { blocks, entries, helpfulMarks, reports } from './schema';

export async function exportCommunity({ db: { read } }: Services, userId: string): Promise<Record<string, unknown>> {
  const { entryId, reason, note, createdAt } = reports;
  return {
    community: {
      membership: (await findMember(read, userId)) ?? null,
      postsAndComments: await read.select().from(entries).where(eq(entries.authorId, userId)),
      helpfulMarks: await read.select().from(helpfulMarks).where(eq(helpfulMarks.userId, userId)),
      blocks: await read.select().from(blocks).where(eq(blocks.userId, userId)),
      reports: await read.select({ entryId, reason, note, createdAt }).from(reports).where(eq(reports.userId, userId)),
    },
  };
}
