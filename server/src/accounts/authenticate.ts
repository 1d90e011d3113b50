import type { User } from '@flipwright/core/accounts';
import { beginSecondFactor, getSecurity, turnOnSecondFactor } from '@flipwright/core/api/account';
import { getMe, signOut } from '@flipwright/core/api/auth';
import type { Endpoint } from '@flipwright/core/api/endpoint';
import { and, eq, sql } from 'drizzle-orm';
import { decodeJwt, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';
import { HOUR_MS } from '../infra/clock';
import { keptUntilWrite } from '../infra/database/cache';
import { prepared } from '../infra/database/prepared';
import { AppError } from '../infra/errors';
import type { Authenticate } from '../infra/http/api';
import { secretKey } from '../infra/secrets';
import type { Services } from '../infra/services';
import { secondFactors, sessions, users } from './schema';
import { needsSecondFactor } from './second-factor/policy';
import { SESSION_IDLE_MS, sessionEnded, SIGNING_KEY } from './sessions';
import { findAccount, userColumns } from './users';

const LAST_SEEN_PRECISION_MS = HOUR_MS;
const OPEN_DURING_SETUP = new Set<Endpoint>([getMe, signOut, getSecurity, beginSecondFactor, turnOnSecondFactor]);

const selectSession = prepared((db) =>
  db
    .select({
      ...userColumns,
      lastSeenAt: sessions.lastSeenAt,
      passedSecondFactor: sessions.passedSecondFactor,
      hasSecondFactor: secondFactors.isOn,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(secondFactors, eq(secondFactors.userId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), eq(users.isActive, true))),
);

interface Session {
  user: User;
  lastSeenMs: number;
  hasSecondFactor: boolean | null;
  passedSecondFactor: boolean;
}

const readSession = keptUntilWrite(async (db, sessionId: string): Promise<Session | undefined> => {
  const [row] = await selectSession(db, { sessionId });
  if (!row) return undefined;
  const { lastSeenAt, hasSecondFactor, passedSecondFactor, ...user } = row;
  return { user: Object.freeze(user), lastSeenMs: Date.parse(lastSeenAt), hasSecondFactor, passedSecondFactor };
});

export async function createAuthenticator({ db, clock, log }: Services): Promise<Authenticate> {
  const key = await secretKey(db, SIGNING_KEY);
  // Only the signature's check is remembered. The session and the role are checked on every request.
  const verifiedSessionIds = new LRUCache<string, string>({ max: 10_000 });
  const beingRenewed = new Set<string>();

  async function verify(token: string): Promise<string | undefined> {
    const verified = await jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    if (verified) verifiedSessionIds.set(token, verified.payload.sid);
    return verified?.payload.sid;
  }

  // Not awaited: a read must neither wait for the write lock nor fail with it.
  function renew(sessionId: string): void {
    if (beingRenewed.has(sessionId)) return;
    beingRenewed.add(sessionId);
    db.transaction(
      async (tx) => void (await tx.update(sessions).set({ lastSeenAt: clock.now() }).where(eq(sessions.id, sessionId))),
    )
      .catch((err: unknown) => log.warn({ err }, 'a session was not renewed'))
      .finally(() => beingRenewed.delete(sessionId));
  }

  return async (token, endpoint) => {
    const sessionId = verifiedSessionIds.get(token) ?? (await verify(token));
    if (!sessionId) throw sessionEnded();
    const session = await readSession(db, sessionId);
    if (!session && endpoint === getMe && !(await findAccount(db.read, 'id', decodeJwt(token).sub ?? '')))
      throw new AppError('account_deleted', 'This account has been deleted.');
    const idleMs = session ? clock.epochMs() - session.lastSeenMs : Infinity;
    if (!session || idleMs >= SESSION_IDLE_MS || (session.hasSecondFactor && !session.passedSecondFactor))
      throw sessionEnded();
    const { user, hasSecondFactor } = session;
    if (!hasSecondFactor && !OPEN_DURING_SETUP.has(endpoint) && (await needsSecondFactor(db.read, user)))
      throw new AppError(
        'second_factor_setup_needed',
        'Staff must use two-step sign-in. Set it up in Profile to continue.',
      );
    if (idleMs > LAST_SEEN_PRECISION_MS) renew(sessionId);
    return { user, sessionId };
  };
}
