import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { API_ROOT, requestParts, type Endpoint, type InputOf, type OutputOf } from '@flipwright/core/api/endpoint';
import type { Session } from '@flipwright/core/api/auth';
import axios from 'axios';

const NOBODY_LISTENS = 'http://127.0.0.1:1';
let child: ChildProcess | undefined;
let url = NOBODY_LISTENS;

async function ask<Result>(command: string, ...args: unknown[]): Promise<Result> {
  child ??= fork(join(__dirname, '../../../server/src/testing/remote.ts'), { execArgv: ['--import', 'tsx'] });
  child.send({ command, args });
  const [{ result, error }] = await once(child, 'message');
  if (error) throw new Error(error);
  return result;
}

/** A real server in a process of its own, fresh for each test. */
export const backend = {
  isReachable: true,
  address: () => (backend.isReachable ? url : NOBODY_LISTENS),
  async open() {
    backend.isReachable = true;
    url = await ask('open', {});
  },
  close: () => ask('close'),
  stop: () => void child?.kill(),
  addUser: (account: object = {}) => ask<Session>('addUser', account),
  /** Calls `name(server, ...args)`, exported by a file under server/src, such as 'testing/market'. */
  run: <Result>(file: string, name: string, ...args: unknown[]) => ask<Result>('run', file, name, ...args),
  /** Calls the API as someone other than the app's user. */
  async callAs<E extends Endpoint>({ token }: Session, endpoint: E, input: InputOf<E>): Promise<OutputOf<E>> {
    const { url: path, json } = requestParts(endpoint, input);
    const response = await axios.request({
      method: endpoint.method,
      url: url + API_ROOT + path,
      data: json,
      headers: { Authorization: `Bearer ${token}` },
    });
    return response.data;
  },
};
