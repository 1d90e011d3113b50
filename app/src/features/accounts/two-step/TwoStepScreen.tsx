import { getSecurity } from '@flipwright/core/api/account';
import { useState, type ReactNode } from 'react';
import { refresh, useApiQuery } from '@/api/queries';
import { QueryView } from '@/ui';
import { AccountScreen } from '../AccountScreen';
import { Manage } from './Manage';
import { RecoveryCodes } from './RecoveryCodes';
import { Setup } from './Setup';

export function TwoStepScreen(): ReactNode {
  const query = useApiQuery(getSecurity, {});
  const [codes, setCodes] = useState<string[] | null>(null);
  const showCodes = (fresh: string[]): void => {
    setCodes(fresh);
    void refresh(getSecurity);
  };
  return (
    <AccountScreen title="Two-step sign-in">
      {codes ? (
        <RecoveryCodes codes={codes} onDone={() => setCodes(null)} />
      ) : (
        <QueryView query={query}>
          {(security) =>
            security.secondFactorOn ? (
              <Manage security={security} onNewCodes={showCodes} />
            ) : (
              <Setup onTurnedOn={showCodes} />
            )
          }
        </QueryView>
      )}
    </AccountScreen>
  );
}
