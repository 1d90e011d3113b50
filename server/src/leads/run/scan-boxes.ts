import { kindOfMatch } from '@flipwright/core/leads';
import { readHistory } from '../history';
import type { MemberScopes } from '../scopes';
import type { StoredSearch } from '../searches';
import { readScopeValues, type OpenValue, type SharedValues } from '../stored-values';
import type { Run } from './context';
import { recordFindings, type Finding } from './record';
import { addSecondOpinions } from './second-opinions';

/** A few milliseconds of the write lock. One box is never split, as its leads and digest land together. */
const ROWS_PER_BATCH = 600;
/** A box, with its digest, takes about as long to write as this many leads. */
const ROWS_PER_BOX = 30;

function* inBatches(findings: readonly Finding[]): Generator<Finding[]> {
  let [batch, rows] = [[] as Finding[], 0];
  for (const finding of findings) {
    batch.push(finding);
    rows += ROWS_PER_BOX + finding.news.length;
    if (rows < ROWS_PER_BATCH) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/** Matches boxes that have the same scopes against the stored valuations, and records what is new. */
export async function scanBoxes(
  run: Run,
  scopes: MemberScopes,
  searches: readonly StoredSearch[],
  shared: SharedValues,
): Promise<void> {
  const own = await readScopeValues(run.db.read, scopes.own);
  const findings: Finding[] = [];
  const matched = new Set<OpenValue>();
  for (const search of searches) {
    const history = await readHistory(run.db.read, search.userId);
    const news: OpenValue[] = [];
    for (const value of await shared.listingsIn(search.box, own)) {
      const kind = kindOfMatch(search, value.home);
      if (kind !== null) matched.add(value);
      if (kind !== 'lead') continue;
      const entry = history.get(value.propertyId);
      if (!entry?.foundAt && !entry?.dismissedAt) news.push(value);
    }
    findings.push({ search, news });
  }
  await addSecondOpinions(run, scopes.shared, matched);
  if (scopes.own) await addSecondOpinions(run, scopes.own, matched);
  for (const batch of inBatches(findings)) await recordFindings(run, scopes, batch);
}
