import type { Worksheet } from '@flipwright/core/deals';
import { startTransition, useEffect, useState } from 'react';
import { subscribe } from 'valtio';
import { useAnalyzer } from './store';

const TYPED_PARTS: readonly (keyof Worksheet)[] = ['purchasePrice', 'rehab', 'arvOverride', 'holdMonths', 'financing'];

/** The worksheet, but a frame behind on the deal's typed figures, so that the result bar is drawn first and alone. */
export function useFollowingWorksheet(): Worksheet {
  const { worksheet } = useAnalyzer();
  const [following, setFollowing] = useState<Worksheet>(() => ({ ...worksheet }));
  useEffect(() => {
    let seen = { ...worksheet };
    const catchUp = (): void => setFollowing(seen);
    const follow = (): void => {
      const earlier = seen;
      seen = { ...worksheet };
      const changed = (Object.keys(seen) as (keyof Worksheet)[]).filter((part) => seen[part] !== earlier[part]);
      if (changed.every((part) => TYPED_PARTS.includes(part)))
        requestAnimationFrame(() => setTimeout(() => startTransition(catchUp)));
      else catchUp();
    };
    follow();
    return subscribe(worksheet, follow, true);
  }, [worksheet]);
  return following;
}
