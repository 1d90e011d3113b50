import { getDeal } from '@flipwright/core/api/deals';
import { getProperty } from '@flipwright/core/api/properties';
import { subjectOf, type Subject } from '@flipwright/core/properties';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { hasErrorCode } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Button, Column, EmptyState, ErrorState, Loading, QueryView, Screen } from '@/ui';
import { Analyzer } from './Analyzer';
import { FactsScreen } from './facts/FactsScreen';
import { openDeal, openSubject, type AnalyzerLink } from './open-analysis';
import { DATA_UNAVAILABLE } from './search-comps';
import type { AnalyzerStore } from './store';

function Waiting({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen title="Deal Analyzer" backTo="/">
      {children}
    </Screen>
  );
}

function SavedDeal({ id }: { id: string }): ReactNode {
  const query = useApiQuery(getDeal, { id }, { offline: true });
  const [store, setStore] = useState<AnalyzerStore | null>(null);
  if (!store && query.data) setStore(openDeal(query.data));
  return store ? (
    <Analyzer store={store} showsMap />
  ) : (
    <Waiting>
      <QueryView query={query}>{() => null}</QueryView>
    </Waiting>
  );
}

function NewAnalysis({ subject, link }: { subject: Subject; link: AnalyzerLink }): ReactNode {
  const [store, setStore] = useState<AnalyzerStore | null>(null);
  const [opening] = useState(() => openSubject(subject, link));
  useEffect(() => void opening.then(setStore), [opening]);
  return store ? (
    <Analyzer store={store} showsMap={link.map !== 'off'} />
  ) : (
    <Waiting>
      <Loading />
    </Waiting>
  );
}

function FoundProperty({ link }: { link: AnalyzerLink }): ReactNode {
  const [chosen, setChosen] = useState<Subject | null>(null);
  const [isByHand, setIsByHand] = useState(false);
  const wanted = link.propertyId ? { id: link.propertyId } : { address: link.address };
  const {
    data: property,
    error,
    isFetching,
    refetch,
  } = useApiQuery(getProperty, wanted, { enabled: !chosen && !isByHand, staleTime: 0 });
  const isOnline = useIsOnline();
  const recorded = useMemo(() => property && subjectOf(property), [property]);
  // Once a home or its form is open, a later answer must not replace it.
  if (!chosen && !isByHand && !isFetching) {
    if (recorded) setChosen(recorded);
    else if (property || hasErrorCode(error, 'not_found')) setIsByHand(true);
  }

  if (chosen) return <NewAnalysis subject={chosen} link={link} />;
  if (isByHand)
    return (
      <FactsScreen
        property={property}
        typedAddress={link.address ?? ''}
        hasNoRecord={hasErrorCode(error, 'not_found')}
        onDone={setChosen}
      />
    );
  if (!error || isFetching)
    return (
      <Waiting>
        <Loading />
      </Waiting>
    );
  if (!isOnline)
    return (
      <Waiting>
        <ErrorState error={error} onRetry={() => void refetch()} />
      </Waiting>
    );
  return (
    <Waiting>
      <Column align="center" gap="none">
        <EmptyState
          icon={CircleAlert}
          title={DATA_UNAVAILABLE}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
        <Button kind="quiet" label="Enter values by hand" onPress={() => setIsByHand(true)} />
      </Column>
    </Waiting>
  );
}

export function AnalyzerScreen(): ReactNode {
  // Read once: saving adds the deal's id to the link, and must not open the screen anew.
  const [link] = useState<AnalyzerLink>(useLocalSearchParams());
  if (link.dealId) return <SavedDeal id={link.dealId} />;
  return link.propertyId || link.address ? <FoundProperty link={link} /> : <Redirect href="/" />;
}
