import { MAX_ASSIGNED_AT_ONCE } from '@flipwright/core/api/loan-staff';
import type { ApplicationSummary } from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, showToast } from '@/ui';
import { BottomBar, Footer } from '@/ui/Footer';
import { AssignSheet } from './AssignSheet';

export interface Selection {
  /** Null while rows open as usual. */
  ids: string[] | null;
  set(ids: string[] | null): void;
  toggle(id: string): void;
}

export function useSelection(): Selection {
  const [ids, set] = useState<string[] | null>(null);
  const toggle = (id: string): void =>
    set((chosen) => (chosen?.includes(id) ? chosen.filter((other) => other !== id) : [...(chosen ?? []), id]));
  return { ids, set, toggle };
}

/** It acts only on what is listed, so a row that a filter hides is never assigned unseen. */
export function SelectionBar({ selection, listed }: { selection: Selection; listed: ApplicationSummary[] }): ReactNode {
  const isOnline = useIsOnline();
  // Fixed when the sheet opens, as the list moves on by itself.
  const [assigning, setAssigning] = useState<ApplicationSummary[] | null>(null);
  const chosen = listed.filter(({ id }) => selection.ids?.includes(id));
  const all = listed.filter(({ closedAt }) => !closedAt).slice(0, MAX_ASSIGNED_AT_ONCE);
  const assign = (): void =>
    chosen.length > MAX_ASSIGNED_AT_ONCE
      ? showToast(`Assign up to ${MAX_ASSIGNED_AT_ONCE} at a time.`)
      : setAssigning(chosen);
  return (
    <BottomBar>
      <Footer>
        {chosen.length > 0 && chosen.length >= all.length ? (
          <Button label="Select none" onPress={() => selection.set([])} />
        ) : (
          <Button
            label={`Select these ${all.length}`}
            disabled={all.length === 0}
            onPress={() => selection.set(all.map(({ id }) => id))}
          />
        )}
        <Button
          kind="primary"
          label={chosen.length > 0 ? `Assign ${chosen.length}` : 'Assign'}
          disabled={!isOnline || chosen.length === 0}
          onPress={assign}
        />
      </Footer>
      {assigning && (
        <AssignSheet
          applications={assigning}
          onAssigned={() => selection.set(null)}
          onClose={() => setAssigning(null)}
        />
      )}
    </BottomBar>
  );
}
