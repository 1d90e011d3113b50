import { exportLeads } from '@flipwright/core/api/leads';
import { describeArea, SORT_LABELS, type LeadKind } from '@flipwright/core/leads';
import { formatCount, formatNumber } from '@flipwright/core/money';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Radar from 'lucide-react-native/icons/radar';
import { useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { CAN_SHOW_MAP } from '@/ui/map/PinMap';
import { Button, EmptyState, IconButton, QueryView, Row, Screen, space, useTheme, ViewTabs } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { ArrangeSheet } from './ArrangeSheet';
import { LeadCard } from './LeadCard';
import { LeadMap } from './LeadMap';
import { NoLeads } from './NoLeads';
import { filterCount, PLAIN, useLeads, type Arrangement } from './use-leads';

const editBuyBox = (): void => router.push('/buy-box');

function FirstVisit(): ReactNode {
  return (
    <EmptyState
      icon={Radar}
      title="Set up your buy box."
      message="Say where you buy and what a flip must earn. Every listing there is analyzed for you, and those that work appear here."
      action={{ label: 'Set up buy box', onPress: editBuyBox }}
    />
  );
}

export function LeadsScreen(): ReactNode {
  const isOnline = useIsOnline();
  const { colors } = useTheme();
  const [kind, setKind] = useState<LeadKind>('lead');
  const [chosen, setChosen] = useState<Arrangement>(PLAIN);
  const [isArranging, setIsArranging] = useState(false);
  const [showsMap, setShowsMap] = useState(false);
  const download = useDownload(exportLeads);
  // Only the plain lists are on the device. Both are always loaded, so both can be read offline.
  const arrangement = isOnline ? chosen : PLAIN;
  const plain = { lead: useLeads('lead', PLAIN), offer: useLeads('offer', PLAIN) };
  const query = useLeads(kind, arrangement);
  const leads = useMemo(() => query.data?.pages.flatMap((page) => page.leads) ?? [], [query.data]);
  const summary = (query.data ?? plain.lead.data)?.pages[0];
  const box = summary?.buyBox;

  if (!summary || !box)
    return (
      <Screen title="Leads" onRefresh={query.refetch}>
        <QueryView query={plain.lead}>{() => <FirstVisit />}</QueryView>
      </Screen>
    );

  const filters = filterCount(arrangement);
  const arrangementLabel = SORT_LABELS[arrangement.sort] + (filters > 0 ? ` · ${formatCount(filters, 'filter')}` : '');
  const tabs = [
    { value: 'lead', label: `Leads (${formatNumber(summary.counts.lead)})` },
    { value: 'offer', label: `Worth an offer (${formatNumber(summary.counts.offer)})` },
  ] as const;
  const controls = (
    <>
      <ViewTabs label="Lists" options={tabs} value={kind} onChange={setKind} />
      <Row gap="none" justify="space-between" wrap style={{ marginHorizontal: -space.sm }}>
        <Button
          kind="quiet"
          icon={ListFilter}
          label={arrangementLabel}
          spokenLabel={`Sort and filter: ${arrangementLabel}`}
          disabled={!isOnline}
          onPress={() => setIsArranging(true)}
        />
        <Row gap="none">
          {summary.isScanning && isOnline && (
            <ActivityIndicator aria-label="Scanning listings" size="small" color={colors.accent} />
          )}
          {CAN_SHOW_MAP && (
            <Button
              kind="quiet"
              icon={showsMap ? List : MapIcon}
              label={showsMap ? 'List' : 'Map'}
              onPress={() => setShowsMap(!showsMap)}
            />
          )}
          <IconButton
            label="Export as CSV"
            icon={Download}
            disabled={!isOnline || leads.length === 0 || download.isPending}
            onPress={() => download.mutate({ ...arrangement, kind })}
          />
        </Row>
      </Row>
    </>
  );
  const empty = (
    <NoLeads
      page={summary}
      kind={kind}
      isFiltered={filters > 0}
      onClearFilters={() => setChosen({ sort: chosen.sort })}
      onShowOffers={() => setKind('offer')}
    />
  );
  const { today } = summary;
  const viewKey = JSON.stringify([kind, arrangement, box]);

  return (
    <Screen
      title="Leads"
      subtitle={`${describeArea(box)} · ROI ${box.minRoiPct}%+`}
      actions={<Button kind="quiet" icon={Pencil} label="Buy box" onPress={editBuyBox} />}
      pinned={controls}
      scrolls={false}
    >
      {showsMap && leads.length > 0 ? (
        <LeadMap key={viewKey} leads={leads} total={summary.total} box={box} today={today} />
      ) : (
        <PagedList
          key={viewKey}
          query={query}
          items={leads}
          extraData={today}
          renderItem={(lead) => <LeadCard lead={lead} box={box} today={today} />}
          empty={empty}
        />
      )}
      {isArranging && <ArrangeSheet value={chosen} onChange={setChosen} onClose={() => setIsArranging(false)} />}
    </Screen>
  );
}
