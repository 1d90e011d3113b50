import { getSecondFactorPolicy, getSecurity, setSecondFactorPolicy } from '@flipwright/core/api/account';
import { formatCount } from '@flipwright/core/money';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { Checkbox, Column, Notice, QueryView } from '@/ui';

export function StaffSecondFactorSwitch(): ReactNode {
  const isOnline = useIsOnline();
  const policy = useApiQuery(getSecondFactorPolicy, {}, { staleTime: 0 });
  const hasOwn = useApiQuery(getSecurity, {}).data?.secondFactorOn;
  const change = useApiMutation(setSecondFactorPolicy, { refreshes: [getSecondFactorPolicy, getSecurity] });
  return (
    <QueryView query={policy}>
      {({ requiredOfStaff, staffWithout }) => (
        <Column>
          <Checkbox
            label="Require two-step sign-in of all staff"
            hint={
              staffWithout === 0
                ? 'Everyone has set it up.'
                : `${formatCount(staffWithout, 'person has', 'people have')} not set it up. Once it is required, they must before they can go on.`
            }
            value={requiredOfStaff}
            disabled={!isOnline || !hasOwn || change.isPending}
            onChange={(isRequired) => change.mutate({ requiredOfStaff: isRequired })}
          />
          {hasOwn === false && (
            <Notice
              message="Turn it on for your own account first."
              actions={[{ label: 'Set up mine', onPress: () => router.push('/account/two-step') }]}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
