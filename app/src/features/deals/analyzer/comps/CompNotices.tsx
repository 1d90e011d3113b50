import { wideningNotice } from '@flipwright/core/comps';
import { APPROXIMATE_NOTICE } from '@flipwright/core/deals';
import { hasPoint } from '@flipwright/core/geo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/ui';
import { DATA_UNAVAILABLE, searchAgain } from '../search-comps';
import { useAnalyzer, useProgress, useWorksheet } from '../store';

const IMPORT_ACTION = { label: 'Import sales from this market', onPress: () => router.push('/data/import') };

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

export function CompNotices(): ReactNode {
  const { subject, filters, compSet } = useWorksheet();
  const { search } = useProgress();
  const widening = wideningNotice(filters, compSet.appliedFilters);
  const hasNone = compSet.comps.length === 0;
  if (search?.hasFailed) return null;
  if (!hasPoint(subject))
    return (
      <Notice
        mood="caution"
        message="This home has no place on the map, so no comps can be found. Edit its facts to place it, add your own comps, or enter an ARV."
        actions={[IMPORT_ACTION]}
      />
    );
  if (hasNone && !compSet.isCovered)
    return (
      <Notice
        mood="caution"
        message="This address is outside all the sales on record. Import some, add your own comps, or enter an ARV."
        actions={[IMPORT_ACTION]}
      />
    );

  return (
    <>
      {compSet.isSample && !subject.isSample && (
        <Notice
          mood="caution"
          message="This address is outside all real data. These comps are invented, so do not rely on them."
          actions={[IMPORT_ACTION]}
        />
      )}
      {subject.isApproximate && <Notice mood="caution" message={APPROXIMATE_NOTICE} />}
      {widening && <Notice mood="accent" message={widening} />}
      {hasNone && <Notice message="No sale matches. Loosen the filters, add your own comps, or enter an ARV." />}
    </>
  );
}
