import { randomUUID } from 'node:crypto';
import type { User } from '@flipwright/core/accounts';
import type { Session } from '@flipwright/core/api/auth';
import { DAY_MS } from '@flipwright/core/calendar';
import { and, desc, eq, ne, notInArray } from 'drizzle-orm';
import { SignJWT } from 'jose';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { PublicContext } from '../infra/http/route';
import { secretKey } from '../infra/secrets';
import type { Services } from '../infra/services';
import { deviceName } from './device-name';
import { sessions } from './schema';

export const SESSION_IDLE_MS = 30 * DAY_MS;
export const SIGNING_KEY = 'session-signing';
const MAX_SESSIONS = 250;

/** The services, with the request's headers where there is a request. */
type Caller = Services & Partial<Pick<PublicContext, 'header'>>;

export interface OpenedSession {
  id: string;
  user: User;
}

export const sessionEnded = (): AppError => new AppError('unauthenticated', 'Your session has ended. Sign in again.');

export async function openSession(
  caller: Caller,
  tx: Transaction,
  user: User,
  passedSecondFactor = false,
): Promise<OpenedSession> {
  const id = randomUUID();
  const now = caller.clock.now();
  const isTheirs = eq(sessions.userId, user.id);
  const newest = tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(isTheirs)
    .orderBy(desc(sessions.lastSeenAt))
    .limit(MAX_SESSIONS - 1);
  await tx.delete(sessions).where(and(isTheirs, notInArray(sessions.id, newest)));
  await tx.insert(sessions).values({
    id,
    userId: user.id,
    deviceName: deviceName(caller.header?.('user-agent')),
    passedSecondFactor,
    createdAt: now,
    lastSeenAt: now,
  });
  return { id, user };
}

export async function withToken({ db }: Services, { id, user }: OpenedSession): Promise<Session> {
  const key = await secretKey(db, SIGNING_KEY);
  return { token: await new SignJWT({ sid: id, sub: user.id }).setProtectedHeader({ alg: 'HS256' }).sign(key), user };
}

/** For an account that was just made. The session opens nothing for a user who has a second factor. */
export async function startSession(caller: Caller, user: User): Promise<Session> {
  return withToken(caller, await caller.db.transaction((tx) => openSession(caller, tx, user)));
}

export async function endSessions(tx: Transaction, userId: string, keptSessionId = ''): Promise<void> {
  await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, keptSessionId)));
}
