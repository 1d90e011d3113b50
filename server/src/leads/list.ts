import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/leads';
import { cursorAfter, sortLeads } from '@flipwright/core/leads';
import type { UserContext } from '../infra/http/route';
import { currentLeads, readView } from './view';

export async function listLeads(
  context: UserContext,
  input: ParsedInputOf<typeof api.listLeads>,
): Promise<api.LeadPage> {
  const today = context.clock.today();
  const view = await readView(context, input);
  if (!view)
    return { buyBox: null, leads: [], next: null, total: 0, counts: { lead: 0, offer: 0 }, isScanning: false, today };
  const remaining = sortLeads(view.leads, input.sort, input.after);
  const last = remaining.length > input.limit ? remaining[input.limit - 1] : undefined;
  return {
    buyBox: view.search.box,
    leads: await currentLeads(context, view, remaining.slice(0, input.limit)),
    next: last ? cursorAfter(input.sort, last) : null,
    total: view.leads.length,
    counts: view.counts,
    isScanning: view.isScanning,
    today,
  };
}
