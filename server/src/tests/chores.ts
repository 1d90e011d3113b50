import { randomUUID } from 'node:crypto';
import { saveDeal } from '@flipwright/core/api/deals';
import { startApplication, submitApplication, uploadDocument } from '@flipwright/core/api/loans';
import { expect } from 'vitest';
import type { TestClient } from '../testing/client';
import { inventedAnswers, TINY_PDF } from '../testing/loans';
import { inventedWorksheet } from '../testing/worksheets';

export interface Step {
  kind: 'save' | 'draft' | 'upload' | 'submit';
  send(client: TestClient): Promise<unknown>;
}

/** Like the app, it sends a request again until it is acknowledged, and never after. So a lost write stays lost. */
export class Chore {
  next: Step;

  constructor(private readonly steps: Generator<Step, never>) {
    this.next = steps.next().value;
  }

  /** False when the server died first. */
  async advance(client: TestClient): Promise<boolean> {
    try {
      await this.next.send(client);
    } catch (error) {
      if (error instanceof TypeError && /fetch failed|terminated/.test(error.message)) return false;
      throw error;
    }
    this.next = this.steps.next().value;
    return true;
  }
}

/** Each save builds on the one before, so one that was lost, doubled or half written shows in the next answer. */
export function* savingADeal(): Generator<Step, never> {
  const id = randomUUID();
  for (let version = 1; ; version++) {
    const purchasePrice = 200_000 + version;
    const input = { id, worksheet: inventedWorksheet({ purchasePrice }), baseVersion: version - 1 };
    const saved = { version, purchasePrice, worksheet: { purchasePrice } };
    yield { kind: 'save', send: async (client) => expect(await client.call(saveDeal, input)).toMatchObject(saved) };
  }
}

export const documentOf = (id: string) => Buffer.concat([TINY_PDF, Buffer.alloc(400_000, id)]);

/** `acknowledged` gets the id of each application whose submit was answered. */
export function* applying(dealId: string, acknowledged: string[]): Generator<Step, never> {
  for (;;) {
    const id = randomUUID();
    const contract = { id, documentId: 'contract', kind: 'purchase_contract' as const };
    yield {
      kind: 'draft',
      send: (client) => client.call(startApplication, { id, dealId, answers: inventedAnswers() }),
    };
    yield { kind: 'upload', send: (client) => client.call(uploadDocument, contract, documentOf(id)) };
    yield { kind: 'submit', send: (client) => client.call(submitApplication, { id }) };
    acknowledged.push(id);
  }
}

export async function advanceTo(chore: Chore, kind: Step['kind'], client: TestClient) {
  while (chore.next.kind !== kind) expect(await chore.advance(client)).toBe(true);
}
