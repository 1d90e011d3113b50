import { randomUUID } from 'node:crypto';
import type { User } from '@flipwright/core/accounts';
import type { Session } from '@flipwright/core/api/auth';
import { DAY_MS } from '@flipwright/core/calendar';
import { and, eq, gt, sql } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { prepared } from '../infra/database/prepared';
import { AppError } from '../infra/errors';
import type { Authenticate } from '../infra/http/api';
import type { SignedInContext } from '../infra/http/route';
import { secretKey } from '../infra/secrets';
import type { Services } from '../infra/services';
import { sessions, users } from './schema';
import { userColumns } from './users';

const SESSION_MS = 30 * DAY_MS;
const SIGNING_KEY = 'session-signing';

export async function startSession({ db, clock }: Services, user: User): Promise<Session> {
  const id = randomUUID();
  const token = await new SignJWT({ sid: id })
    .setProtectedHeader({ alg: 'HS256' })
    .sign(await secretKey(db, SIGNING_KEY));
  const row = { id, userId: user.id, createdAt: clock.now(), expiresAt: clock.after(SESSION_MS) };
  await db.transaction(async (tx) => void (await tx.insert(sessions).values(row)));
  return { token, user };
}

export async function signOut({ db, sessionId }: SignedInContext): Promise<void> {
  await db.transaction(async (tx) => void (await tx.delete(sessions).where(eq(sessions.id, sessionId))));
}

const selectSessionUser = prepared((db) =>
  db
    .select(userColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.id, sql.placeholder('sessionId')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(users.isActive, true),
      ),
    ),
);

export async function createAuthenticator({ db, clock }: Services): Promise<Authenticate> {
  const key = await secretKey(db, SIGNING_KEY);
  // Only the signature's check is remembered. The session and the role are read on every request.
  const verifiedSessionIds = new LRUCache<string, string>({ max: 10_000 });

  async function verify(token: string): Promise<string | undefined> {
    const verified = await jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'] }).catch(() => undefined);
    if (verified) verifiedSessionIds.set(token, verified.payload.sid);
    return verified?.payload.sid;
  }

  return async (token) => {
    const sessionId = verifiedSessionIds.get(token) ?? (await verify(token));
    const [user] = sessionId ? await selectSessionUser(db.read, { sessionId, now: clock.now() }) : [];
    if (!sessionId || !user) throw new AppError('unauthenticated', 'Your session has ended. Sign in again.');
    return { user, sessionId };
  };
}
