import type { InputOf } from '@flipwright/core/api/endpoint';
import { getAssumptions } from '@flipwright/core/api/deals';
import { listLeads } from '@flipwright/core/api/leads';
import { findComps, getProperty } from '@flipwright/core/api/properties';
import { analyzeWorksheet, newWorksheet, rehabAsTotal } from '@flipwright/core/deals';
import { analyzerPath, type Lead } from '@flipwright/core/leads';
import { subjectOf } from '@flipwright/core/properties';
import { expect } from 'vitest';
import type { Services } from '../../infra/services';
import { outbox } from '../../infra/schema';
import type { TestClient } from '../../testing/client';
import { runLeadsHere, saveTownBox, seedTown } from '../../testing/leads';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';

export async function townWithMember({ run = true } = {}) {
  const server = await startTestServer();
  const market = await seedTown(server);
  const member = await server.addUser();
  await saveTownBox(member);
  if (run) await runLeadsHere(server);
  return { server, market, member };
}

export async function addressesOf(member: TestClient, view: InputOf<typeof listLeads> = {}) {
  return (await member.call(listLeads, view)).leads.map(({ home }) => home.address);
}

export const queuedMail = ({ services }: TestServer) => services.db.read.select().from(outbox);

/** Follows the card's link through the calls that the analyzer makes. */
export async function expectAnalyzerToAgree(member: TestClient, lead: Lead) {
  const link = new URL(analyzerPath(lead), 'http://app').searchParams;
  const subject = subjectOf(await member.call(getProperty, { id: link.get('propertyId')! }))!;
  const compSet = await member.call(findComps, { subject });
  const { result } = analyzeWorksheet({
    ...newWorksheet(subject, compSet, await member.call(getAssumptions, {})),
    purchasePrice: Number(link.get('purchase')),
    rehab: rehabAsTotal(Number(link.get('rehab'))),
  });
  expect(result).toMatchObject({ arv: lead.estArv, profit: lead.estProfit, roiPct: lead.estRoiPct });
  expect(compSet.comps).toHaveLength(lead.home.compCount);
}

/** Services that let a test step in before each write of a run. Writes are numbered from 1. */
export function pausing({ services }: TestServer, beforeWrite: (count: number) => unknown): { services: Services } {
  let count = 0;
  const transaction: Services['db']['transaction'] = async (work) => {
    await beforeWrite(++count);
    return services.db.transaction(work);
  };
  return { services: { ...services, db: { ...services.db, transaction } } };
}
