import { and, gte, inArray, like, lt, sql, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../../infra/database/database';
import { applications, applicationWords, type ApplicationRow } from '../schema';

const MAX_SEARCH_WORDS = 6;
/** Up to this many matches are fetched by id. More are found sooner by walking the queue in its order. */
const FEW_MATCHES = 200;
/** At 4 bytes a character, it fits the 2,704 bytes of a PostgreSQL index entry. */
const MAX_TEXT_LENGTH = 600;
const LAST_CHARACTER = '\u{10FFFF}';

/** "O'Neil" is found by "oneil", and "José" by "jose". */
function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  return [...new Set(plain.match(/[\p{L}\p{N}]+/gu))];
}

type Searched = Pick<ApplicationRow, 'reference' | 'answers'>;

function searchedWords({ reference, answers: { name, address, entityName } }: Searched): string[] {
  return wordsOf([reference, name, address, entityName].join(' '));
}

export function searchTextOf(row: Searched): string {
  return [...` ${searchedWords(row).join(' ')}`].slice(0, MAX_TEXT_LENGTH).join('');
}

export function searchRowsOf(row: Searched & { id: string }): (typeof applicationWords.$inferInsert)[] {
  return searchedWords(row).map((word) => ({ applicationId: row.id, word }));
}

export async function indexWords(tx: Transaction, row: ApplicationRow): Promise<void> {
  await tx.insert(applicationWords).values(searchRowsOf(row));
}

const startsWith = (prefix: string): SQL | undefined =>
  and(gte(applicationWords.word, prefix), lt(applicationWords.word, prefix + LAST_CHARACTER));

interface Search {
  /** Holds for the applications that have a word starting with each word of the text. */
  condition: SQL | undefined;
  /** The condition names a short list of ids. */
  isNarrow: boolean;
}

export async function planSearch(db: Reader, text: string): Promise<Search> {
  const id = applicationWords.applicationId;
  const words = wordsOf(text).slice(0, MAX_SEARCH_WORDS);
  // A word is only letters and digits, so it holds no wildcard. SQLite would compile a bound pattern twice.
  const hasEveryWord = words.map((word) => like(applications.searchText, sql`'% ' || ${word} || '%'`));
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
