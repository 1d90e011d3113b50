import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { hasOldComps, searchNotices, type Worksheet } from '@flipwright/core/deals';
import { hasPoint } from '@flipwright/core/geo';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { IMPORT_ACTION } from '@/features/imports/open-import';
import { Notice } from '@/ui';
import { DATA_UNAVAILABLE, refreshComps, searchAgain } from '../search-comps';
import { useAnalyzer, useProgress, useWorksheet } from '../store';

export function SearchFailure(): ReactNode {
  const store = useAnalyzer();
  if (!useProgress().search?.hasFailed) return null;
  return (
    <Notice
      mood="loss"
      title={DATA_UNAVAILABLE}
      message="You can still enter an ARV or your own comps."
      actions={[{ label: 'Try again', onPress: () => void searchAgain(store) }]}
    />
  );
}

export function OldCompsNotice(): ReactNode {
  const store = useAnalyzer();
  const { compSet } = useWorksheet();
  const { search } = useProgress();
  const isOnline = useIsOnline();
  if (search?.hasFailed || !hasOldComps(compSet, calendarDateOf(new Date()))) return null;
  return (
    <Notice
      mood="caution"
      message={`These comps were found on ${formatDate(compSet.asOf)}. Homes may have sold since.`}
      actions={[
        { label: 'Refresh comps', busy: search !== null, disabled: !isOnline, onPress: () => void refreshComps(store) },
      ]}
    />
  );
}

/** Why there are no real comps, where an import would help. */
function gapInRecords({ subject, compSet }: Worksheet): string | null {
  if (!hasPoint(subject))
    return 'This home has no place on the map, so no comps can be found. Edit its facts to place it, add your own comps, or enter an ARV.';
  if (compSet.comps.length === 0 && !compSet.isCovered)
    return 'This address is outside all the sales on record. Import some, add your own comps, or enter an ARV.';
  if (compSet.isSample && !subject.isSample)
    return 'This address is outside all real data. These comps are invented, so do not rely on them.';
  return null;
}

export function CompNotices(): ReactNode {
  const worksheet = useWorksheet();
  const { search } = useProgress();
  if (search?.hasFailed) return null;
  const gap = gapInRecords(worksheet);
  const { maxMonths, maxMiles } = worksheet.compSet.appliedFilters;
  return (
    <>
      {gap && <Notice mood="caution" message={gap} actions={[IMPORT_ACTION]} />}
      {searchNotices(worksheet).map((notice) => (
        <Notice key={notice} mood="caution" message={notice} />
      ))}
      {!gap && worksheet.compSet.comps.length === 0 && (
        <Notice
          message={`No sale matches within ${maxMonths} months and ${maxMiles} miles. Loosen the filters, add your own comps, or enter an ARV.`}
        />
      )}
    </>
  );
}
