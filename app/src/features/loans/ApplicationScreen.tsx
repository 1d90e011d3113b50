import { getApplication } from '@flipwright/core/api/loans';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/client';
import { apiQuery } from '@/api/queries';
import { ErrorState, Loading, Screen } from '@/ui';
import { ApplicationSteps } from './draft/ApplicationSteps';
import { PreApprovalForm } from './draft/PreApprovalForm';
import { useLiveInterval } from './polling';
import { SubmittedApplication } from './submitted/SubmittedApplication';

export function ApplicationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const interval = useLiveInterval();
  const {
    data: application,
    error,
    refetch,
  } = useQuery({
    ...apiQuery(getApplication, { id }, { offline: true, staleTime: 0 }),
    refetchInterval: ({ state }) => !!state.data?.submittedAt && interval,
  });
  if (!application || hasErrorCode(error, 'not_found')) {
    return (
      <Screen title="Loan application" backTo="/loans">
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <Loading />}
      </Screen>
    );
  }
  if (application.status !== 'draft') return <SubmittedApplication key={id} application={application} />;
  const Draft = application.kind === 'full' ? ApplicationSteps : PreApprovalForm;
  return <Draft key={id} application={application} />;
}
