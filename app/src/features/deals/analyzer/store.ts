import type { Deal } from '@flipwright/core/api/deals';
import type { CompFilters } from '@flipwright/core/comps';
import type { Worksheet } from '@flipwright/core/deals';
import type { Subject } from '@flipwright/core/properties';
import { createContext, use } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';

export interface CompSearch {
  subject: Subject;
  filters: CompFilters;
}

interface Progress {
  /** The worksheet as it was opened or last saved. */
  baseline: Worksheet;
  /** Null until the first save. */
  saved: Pick<Deal, 'id' | 'version'> | null;
  search: { request: CompSearch; hasFailed: boolean } | null;
  selectedCompId: string | null;
  openSheet: 'filters' | 'addComp' | null;
}

export interface AnalyzerStore {
  /** A component redraws only for the parts that it reads, so a price keystroke leaves the comps alone. */
  worksheet: Worksheet;
  progress: Progress;
  change(patch: Partial<Worksheet>): void;
  update(patch: Partial<Progress>): void;
}

// Parts are replaced whole, never edited. Kept out of the proxy, they keep their identity for `useMemo`.
function unproxied<Parts extends object>(parts: Parts): Parts {
  for (const part of Object.values(parts)) if (typeof part === 'object' && part !== null) ref(part);
  return { ...parts };
}

export function createAnalyzerStore(initial: Worksheet, start: Partial<Progress> = {}): AnalyzerStore {
  const worksheet = proxy(unproxied(initial));
  const progress = proxy(
    unproxied<Progress>({
      baseline: initial,
      saved: null,
      search: null,
      selectedCompId: null,
      openSheet: null,
      ...start,
    }),
  );
  return {
    worksheet,
    progress,
    change: (patch) => void Object.assign(worksheet, unproxied(patch)),
    update: (patch) => void Object.assign(progress, unproxied(patch)),
  };
}

export function differs(a: Worksheet, b: Worksheet): boolean {
  const parts = Object.keys({ ...a, ...b }) as (keyof Worksheet)[];
  return parts.some(
    (part) => a[part] !== b[part] && JSON.stringify(a[part] ?? null) !== JSON.stringify(b[part] ?? null),
  );
}

export const AnalyzerContext = createContext<AnalyzerStore | null>(null);

export function useAnalyzer(): AnalyzerStore {
  const store = use(AnalyzerContext);
  if (!store) throw new Error('useAnalyzer is for the parts of the analyzer');
  return store;
}

/** Synchronous, or the caret would jump in a text field. */
export function useWorksheet(): Worksheet {
  return useSnapshot(useAnalyzer().worksheet, { sync: true }) as Worksheet;
}

export function useProgress(): Progress {
  return useSnapshot(useAnalyzer().progress) as Progress;
}
