import type { Endpoint, InputOf } from '@flipwright/core/api/endpoint';
import type { TestClient, TestUser } from './client';
import type { TestServer } from './server';

export interface Cast {
  server: TestServer;
  owner: TestUser;
  otherMember: TestUser;
  /** The only expert while a case is set up, so a submitted application is theirs. */
  expert: TestUser;
  admin: TestUser;
  /** Who is about to make the call. */
  callerName: 'stranger' | 'owner' | 'otherMember' | 'expert' | 'otherExpert' | 'admin';
}

export interface AccessCase<E extends Endpoint = Endpoint> {
  endpoint: E;
  /** Makes the owner's records, and gives an input with which a permitted caller succeeds. */
  setUp(cast: Cast): Promise<InputOf<E>> | InputOf<E>;
  upload?(): Promise<Parameters<TestClient['call']>[2]> | Parameters<TestClient['call']>[2];
  /** For a permitted call that no one input can make succeed for every caller: the other statuses it may get. */
  alsoAllowed?: number[];
}

export function accessCase<E extends Endpoint>(
  endpoint: E,
  setUp: AccessCase<E>['setUp'],
  more: Pick<AccessCase, 'upload' | 'alsoAllowed'> = {},
): AccessCase {
  return { endpoint, setUp, ...more };
}

export async function assembleCast(server: TestServer, callerName: Cast['callerName']): Promise<Cast> {
  return {
    server,
    callerName,
    owner: await server.addUser(),
    otherMember: await server.addUser(),
    expert: await server.addUser({ role: 'expert' }),
    admin: await server.addUser({ role: 'admin' }),
  };
}
