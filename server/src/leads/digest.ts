import { API_ROOT } from '@flipwright/core/api/endpoint';
import { unsubscribe } from '@flipwright/core/api/leads';
import { formatDate } from '@flipwright/core/calendar';
import {
  analyzerPath,
  describeBasis,
  describeLastSeen,
  describeSecondOpinion,
  leadLabel,
  MATCH_LABELS,
  sortLeads,
  type BuyBox,
  type Lead,
} from '@flipwright/core/leads';
import { formatCount, formatMoney, formatPercent } from '@flipwright/core/money';
import type { Letter } from '../infra/mail/letter';
import { publicLink, type Settings } from '../infra/settings';

const DIGEST_LEAD_COUNT = 10;

function describeLead(lead: Lead): string {
  const { isSample, datedAsOf, listing } = lead.home;
  const figures = [
    `Listed at ${formatMoney(lead.listPrice)}`,
    `ARV ${formatMoney(lead.estArv)}${datedAsOf ? ` as of ${formatDate(datedAsOf)}` : ''}`,
    `profit ${formatMoney(lead.estProfit)}`,
    `ROI ${formatPercent(lead.estRoiPct)}`,
  ];
  const age = listing.oldFileFrom ? ` It may have sold. ${describeLastSeen(lead)}` : '';
  return `${isSample ? 'Sample data. ' : ''}${figures.join(', ')}. ${MATCH_LABELS[lead.match]}. ${describeSecondOpinion(lead)}${age}`;
}

interface Digest {
  box: BuyBox;
  leads: readonly Lead[];
  unsubscribeToken: string;
  /** The sender's name and postal address, once an admin has entered them. */
  sender: string | null;
}

export function digestLetter(settings: Settings, { box, leads, unsubscribeToken, sender }: Digest): Letter {
  const count = formatCount(leads.length, 'new lead');
  const shown = sortLeads(leads, 'best').slice(0, DIGEST_LEAD_COUNT);
  const cut = shown.length < leads.length ? ` Here are the best ${shown.length}.` : '';
  const unsubscribePath = `${unsubscribe.path}?token=${unsubscribeToken}`;
  return {
    subject: `${count} in your buy box${leads.every(({ home }) => home.isSample) ? ' (sample data)' : ''}`,
    paragraphs: [`Your buy box has ${count}.${cut}`, `${describeBasis('lead', box)}.`],
    items: shown.map((lead) => ({
      label: leadLabel(lead),
      detail: describeLead(lead),
      url: publicLink(settings, analyzerPath(lead)),
    })),
    action: { label: 'See all your leads', url: publicLink(settings, '/leads') },
    footer: ['You get this email because alerts are on for your buy box.', sender].filter(Boolean).join(' '),
    unsubscribeUrl: publicLink(settings, API_ROOT + unsubscribePath),
    unsubscribePageUrl: publicLink(settings, unsubscribePath),
  };
}
