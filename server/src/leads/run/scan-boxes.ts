import { kindOfMatch } from '@flipwright/core/leads';
import { readHistory } from '../history';
import type { MemberScopes } from '../scopes';
import type { StoredSearch } from '../searches';
import { readScopeValues, type OpenValue, type SharedValues } from '../stored-values';
import type { Run } from './context';
import { recordFindings, type Finding } from './record';
import { openChecker, type Checker } from './second-opinions';

/** A few milliseconds of the write lock. One box is never split, as its leads and digest land together. */
const ROWS_PER_BATCH = 600;
/** A box, with its digest, takes about as long to write as this many leads. */
const ROWS_PER_BOX = 30;

/** What all the scopes of a run share. */
export interface SharedWork {
  values: SharedValues;
  check: Checker;
}

/** Matches boxes that have the same scopes against the stored valuations, and records what is new. */
export async function scanBoxes(
  run: Run,
  scopes: MemberScopes,
  searches: readonly StoredSearch[],
  shared: SharedWork,
): Promise<void> {
  const own = await readScopeValues(run.db.read, scopes.own);
  const checkOwn = scopes.own && openChecker(run, scopes.own);
  let findings: Finding[] = [];
  let matches: OpenValue[] = [];
  let rows = 0;
  for (const search of searches) {
    const history = await readHistory(run.db.read, search.userId);
    const news: OpenValue[] = [];
    for (const value of await shared.values.listingsIn(search.box, own)) {
      const kind = kindOfMatch(search, value.home);
      if (kind === null) continue;
      matches.push(value);
      const entry = history.get(value.propertyId);
      if (kind === 'lead' && !entry?.foundAt && !entry?.dismissedAt) news.push(value);
    }
    findings.push({ search, news });
    rows += ROWS_PER_BOX + news.length;
    if (rows < ROWS_PER_BATCH && search !== searches.at(-1)) continue;
    await shared.check(matches);
    await checkOwn?.(matches);
    await recordFindings(run, scopes, findings);
    [findings, matches, rows] = [[], [], 0];
  }
}
