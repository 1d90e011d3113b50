import { getSecurity } from '@flipwright/core/api/account';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { hasErrorCode } from '@/api/client';
import { queryClient, refresh, useApiQuery } from '@/api/queries';
import { Button, ConfirmHost, Notice, Screen, ToastHost } from '@/ui';
import { signOutHere } from '../sign-out';
import { RecoveryCodes } from './RecoveryCodes';
import { Setup } from './Setup';

/** Covers the app, which stays as it was, while staff who must have a second factor have none. */
export function TwoStepGate(): ReactNode {
  const security = useApiQuery(getSecurity, {}).data;
  const [codes, setCodes] = useState<string[] | null>(null);
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (
          event.type === 'updated' &&
          event.action.type === 'error' &&
          hasErrorCode(event.action.error, 'second_factor_setup_needed')
        )
          void refresh(getSecurity);
      }),
    [],
  );
  if (!codes && (!security?.secondFactorRequired || security.secondFactorOn)) return null;

  const finish = async (): Promise<void> => {
    await refresh(getSecurity);
    setCodes(null);
    await queryClient.invalidateQueries();
  };
  return (
    <Modal aria-label="Set up two-step sign-in">
      <Screen title="Two-step sign-in" width="narrow">
        {codes ? (
          <RecoveryCodes codes={codes} onDone={() => void finish()} />
        ) : (
          <>
            <Notice mood="accent" message="An administrator requires this of all staff. Set it up to carry on." />
            <Setup onTurnedOn={setCodes} />
            <Button kind="quiet" label="Sign out" onPress={() => void signOutHere()} />
          </>
        )}
      </Screen>
      <ConfirmHost />
      <ToastHost />
    </Modal>
  );
}
