import type { HomeType } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import { quoted, wordsOf } from './cells';

/** An `attached` home is a condo in one listing service and a townhouse in the next. */
type Kind = HomeType | 'residential' | 'attached' | { notAHome: string };

/** The first match wins. */
const KINDS: [RegExp, Kind][] = [
  [/\b(lease|rental|for rent)\b/, { notAHome: 'a rental' }],
  [/\btime ?share|fractional/, { notAHome: 'a timeshare' }],
  [/\b(parking|boat slip|dock|moorage|storage)\b|^(condo )?garage/, { notAHome: 'parking or storage' }],
  [/\b(mobile|manufactured|mfd|trailer)\b/, { notAHome: 'a mobile home' }],
  [
    /\b(vacant|unimproved|acreage)\b|^(?!.*\b(dwlg|dwelling|on|with|zero|patio)\b).*\b(land|lots?)\b/,
    { notAHome: 'land' },
  ],
  [
    /\b5 ?\+|\b(5|five|10|ten) (units )?or more|\b(lg|large) apartment|apartment (building|complex)|^apartments/,
    { notAHome: '5 or more units' },
  ],
  [
    /\b(commercial|industrial|manufacturing|office|retail|warehouse|business|hotel|exempt|agricultural|mixed use|common area|non residential)\b|^farm$/,
    { notAHome: 'not residential' },
  ],
  [/\bcondo|\bco ?op(erative)?\b|\b(high|hi|mid|low) ?rise\b|own your own|^(cnd|con)$/, 'condo'],
  [
    /\btown ?(house|home)|\brow ?(house|home)|\b(half|1 2) duplex|\b(twin|villa)\b|single family attached|semi detached|^(th|twnhs)$/,
    'townhouse',
  ],
  [
    /\bmulti|plex\b|\bdplx\b|\b(two|three|four|[2-4]) (to (four|4) )?(family|fam|units?|flat)\b|\bincome\b|^mfr?$/,
    'multi_family',
  ],
  [/\b(attached|loft)\b|^(garden )?apartment$/, 'attached'],
  [/\bsingle|\b(one|1) (family|fam)\b|\bdetached\b|^(sf[rdh]?|house|cabin|patio home)$/, 'single_family'],
  [/^(res|resid|resi|dwelling|improved residential)$|^residential/, 'residential'],
];

export const kindOfHome = memoized((text): Kind | null => {
  const words = wordsOf(text);
  return KINDS.find(([pattern]) => pattern.test(words))?.[1] ?? null;
});

interface TypeCells {
  type: string;
  style: string;
  units: number | null;
  hasUnitNumber: boolean;
}

/** The home type, null when the row does not say, or the reason to skip the row. */
export function homeTypeOf({ type, style, units, hasUnitNumber }: TypeCells): HomeType | null | { skip: string } {
  const [kind, styleKind] = [kindOfHome(type), kindOfHome(style)];
  if (kind && typeof kind === 'object') return { skip: `not a home: ${kind.notAHome}` };
  if (styleKind && typeof styleKind === 'object') return { skip: `not a home: ${styleKind.notAHome}` };
  const narrower = styleKind === 'residential' || styleKind === 'attached' ? null : styleKind;
  if (kind === 'condo' || kind === 'townhouse') return kind;
  if (kind === 'single_family') return narrower ?? kind;
  const hasManyUnits = units !== null && units >= 5;
  if ((kind ?? narrower) === 'multi_family')
    return hasManyUnits ? { skip: 'not a home: 5 or more units' } : 'multi_family';
  if (kind === null) return narrower ?? (type === '' ? null : { skip: `the home type ${quoted(type)} is not known` });
  // For one unit of a building, the count is the whole building's.
  const isOneOfSeveral = hasUnitNumber || kind === 'attached' || styleKind === 'attached';
  if (narrower === 'condo' || isOneOfSeveral) return narrower;
  if (hasManyUnits) return null;
  return units !== null && units >= 2 ? 'multi_family' : (narrower ?? 'single_family');
}
