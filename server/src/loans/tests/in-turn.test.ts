import { expect, test } from 'vitest';
import { AppError } from '../../infra/errors';
import { startTestServer } from '../../testing/vitest';
import { transactInTurn } from '../in-turn';

test('a refusal affects only its own turn, and a busy database only those already in line', async () => {
  const { db } = (await startTestServer()).services;
  const outcomes = (code: 'busy' | 'conflict') =>
    Promise.allSettled([
      transactInTurn(db, () => Promise.reject(new AppError(code, code))),
      transactInTurn(db, async () => 'done'),
    ]).then((results) => results.map(({ status }) => status));
  expect(await outcomes('busy')).toEqual(['rejected', 'rejected']);
  expect(await outcomes('conflict')).toEqual(['rejected', 'fulfilled']);
});
