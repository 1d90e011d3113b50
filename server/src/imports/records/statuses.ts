import type { ListingStatus } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import { wordsOf } from './cells';

export type Standing = ListingStatus | 'sold' | 'rental' | 'unbuilt';

/** The first match wins. Single letters stay out where listing services disagree: C is closed or contingent. */
const STANDINGS: [RegExp, Standing][] = [
  [/\b(rent|rented|rental|lease|leased)\b/, 'rental'],
  [/construction plan|ready to build|to be built/, 'unbuilt'],
  [
    /\b(off market|withdrawn|expired|cancell?ed|terminated|hold|inactive|not for sale|deleted?|incomplete|unsold)\b|^(x|w|exp|wth|wdn|can|canc|tom)$/,
    'off_market',
  ],
  [
    /\b(pending|contingent|contingency|contract|backups?|option|kick out|escrow|under agreement|offer accepted|accepted offer)\b|^(p|pnd|pend|ps|uc|ucb|auc|ctg)$/,
    'under_contract',
  ],
  [/\b(sold|closed|past sale|settled)\b|^(s|sld|cs|cls|clsd)$/, 'sold'],
  [
    /\b(active|for sale|coming soon|on market|price (change|changed|reduced)|reactivated|extended)\b|^(a|act|actv|new|new listing|open|listed|available|bom|pchg)$/,
    'open',
  ],
];

export const standingOf = memoized((text): Standing | null => {
  const words = wordsOf(text);
  return STANDINGS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
});

const NON_MARKET =
  /\b(unqualified|disqualified|invalid|unvalidated|(not?|non) (an? )?(qualified|valid|arms?|market)|gift|quit ?claim|multi(ple)? parcels?)\b|^(qcd?)$/;

/** For any cell that describes the sale or its deed. */
export const marksNonMarket = memoized((text) => NON_MARKET.test(wordsOf(text)));

export const yesOrNo = memoized((text): boolean | null =>
  /^(y|yes|t|true)$/i.test(text) ? true : /^(n|no|f|false)$/i.test(text) ? false : null,
);

/** Null for a code that only its county knows: 0 is a valid sale in one and an invalid one in the next. */
export const isQualified = memoized((text): boolean | null => {
  if (marksNonMarket(text) || /^u$/i.test(text)) return false;
  return /\b(qualified|valid|arms? length)\b|^(q|v|market( sale)?)$/.test(wordsOf(text)) || yesOrNo(text);
});
