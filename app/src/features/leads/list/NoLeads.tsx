import type { LeadPage } from '@flipwright/core/api/leads';
import { OFFER_REACH_PCT, type LeadKind } from '@flipwright/core/leads';
import { formatCount } from '@flipwright/core/money';
import { router } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui';

interface NoLeadsProps {
  page: LeadPage;
  kind: LeadKind;
  isFiltered: boolean;
  onClearFilters(): void;
  onShowOffers(): void;
}

export function NoLeads({ page, kind, isFiltered, onClearFilters, onShowOffers }: NoLeadsProps): ReactNode {
  if (isFiltered && page.counts[kind] > 0)
    return (
      <EmptyState
        icon={Radar}
        title="None pass these filters"
        action={{ label: 'Clear filters', onPress: onClearFilters }}
      />
    );
  if (page.isScanning)
    return <EmptyState icon={Radar} title="Scanning listings…" message="Leads appear here as they are found." />;
  if (kind === 'lead' && page.counts.offer > 0)
    return (
      <EmptyState
        icon={Radar}
        title="Nothing works at list price"
        message={`${formatCount(page.counts.offer, 'listing')} would meet your minimums within ${OFFER_REACH_PCT}% below it.`}
        action={{ label: 'See what to offer', onPress: onShowOffers }}
      />
    );
  return (
    <EmptyState
      icon={Radar}
      title={kind === 'lead' ? 'No leads yet' : 'No near misses'}
      message="Listings are checked every 6 hours. Your buy box shows which limit removes the most."
      action={{ label: 'Adjust buy box', onPress: () => router.push('/buy-box') }}
    />
  );
}
