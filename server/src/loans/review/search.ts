import { and, eq, exists, gte, inArray, lt, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../../infra/database/database';
import { applications, applicationWords, type ApplicationRow } from '../schema';

const MAX_SEARCH_WORDS = 6;
/** Up to this many matches are fetched by id. More are found sooner by walking the queue in its order. */
const FEW_MATCHES = 200;
const LAST_CHARACTER = '\u{10FFFF}';

/** "O'Neil" is found by "oneil", and "José" by "jose". */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return [...new Set(plain.match(/[\p{L}\p{N}]+/gu))];
}

export function searchRowsOf(
  row: Pick<ApplicationRow, 'id' | 'reference' | 'answers'>,
): (typeof applicationWords.$inferInsert)[] {
  const { name, entityName, address } = row.answers;
  return wordsOf([row.reference, name, entityName, address].join(' ')).map((word) => ({ applicationId: row.id, word }));
}

export async function indexWords(tx: Transaction, row: ApplicationRow): Promise<void> {
  await tx.insert(applicationWords).values(searchRowsOf(row));
}

const startsWith = (prefix: string): SQL | undefined =>
  and(gte(applicationWords.word, prefix), lt(applicationWords.word, prefix + LAST_CHARACTER));

export interface Search {
  /** Holds for the applications that have a word starting with each word of the text. */
  condition: SQL | undefined;
  /** The condition names a short list of ids. */
  isNarrow: boolean;
}

export async function planSearch(db: Reader, text: string): Promise<Search> {
  const id = applicationWords.applicationId;
  const words = wordsOf(text).slice(0, MAX_SEARCH_WORDS);
  const hasEveryWord = words.map((word) =>
    exists(
      db
        .select({ id })
        .from(applicationWords)
        .where(and(eq(id, applications.id), startsWith(word))),
    ),
  );
  for (const word of words) {
    const matches = await db
      .select({ id })
      .from(applicationWords)
      .where(startsWith(word))
      .limit(FEW_MATCHES + 1);
    const isAmongMatches = inArray(
      applications.id,
      matches.map((match) => match.id),
    );
    if (matches.length <= FEW_MATCHES) return { condition: and(isAmongMatches, ...hasEveryWord), isNarrow: true };
  }
  return { condition: and(...hasEveryWord), isNarrow: false };
}
