import type { ReactNode } from 'react';
import { useAnalyzer, useProgress } from '../store';
import { FilterSheet } from './FilterSheet';
import { TypedCompSheet } from './TypedCompSheet';

/** Outside the panes, so that turning a tablet does not close a sheet on what was typed. */
export function CompSheets(): ReactNode {
  const { update } = useAnalyzer();
  const { openSheet } = useProgress();
  const close = (): void => update({ openSheet: null });
  return openSheet === 'filters' ? <FilterSheet onClose={close} /> : openSheet && <TypedCompSheet onClose={close} />;
}
