import { listProducts } from '@flipwright/core/api/loan-products';
import { listApplications } from '@flipwright/core/api/loans';
import { KIND_LABELS, type ApplicationSummary, type LoanProduct } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { refresh, useApiQuery } from '@/api/queries';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  Icon,
  ListRow,
  makeStyles,
  QueryView,
  Row,
  SampleBadge,
  Screen,
  Section,
  space,
  Tappable,
  Text,
  useIsCramped,
} from '@/ui';
import { StatusBadge } from './file/StatusBadge';
import { isUnderWay, useApplications, useKeepOffline } from './use-applications';
import { formatDay, homeLabel, priceLine } from './wording';

const CHECK_ELIGIBILITY = { label: 'Check eligibility', onPress: () => router.push('/eligibility') };

function ApplicationRow({ application }: { application: ApplicationSummary }): ReactNode {
  const { id, kind, status, loanAmount, unread, isSample, updatedAt } = application;
  return (
    <Tappable onPress={() => router.push(`/application/${id}`)} style={useStyles().row}>
      <Column gap="xs" grow>
        <Row justify="space-between" align="flex-start" wrap={useIsCramped()} style={{ rowGap: 0 }}>
          <Text variant="strong">{homeLabel(application)}</Text>
          {loanAmount !== null && <Text style={{ flexShrink: 0 }}>{formatMoney(loanAmount)}</Text>}
        </Row>
        <Text variant="note">{`${KIND_LABELS[kind]} · updated ${formatDay(updatedAt)}`}</Text>
        <Row wrap>
          <StatusBadge status={status} />
          {unread > 0 && <Badge mood="accent" label={formatCount(unread, 'new message')} />}
          {isSample && <SampleBadge />}
        </Row>
      </Column>
      <Icon shape={ChevronRight} tone="inkMuted" size={18} />
    </Tappable>
  );
}

function ApplicationGroup({ title, applications }: { title: string; applications: ApplicationSummary[] }): ReactNode {
  if (applications.length === 0) return null;
  return (
    <Section title={title} gap="none">
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
    </Section>
  );
}

function reachOf({ maxLtcPct, maxArvPct, minFlips }: LoanProduct): string {
  const experience = minFlips === 0 ? 'first flips welcome' : `from ${formatCount(minFlips, 'flip')} done`;
  return `Up to ${maxLtcPct}% of cost and ${maxArvPct}% of ARV · ${experience}`;
}

function ProductsOnOffer(): ReactNode {
  const products = useApiQuery(listProducts, {}, { offline: true }).data?.products ?? [];
  if (products.length === 0) return null;
  return (
    <Section title="Loans on offer" gap="none">
      {products.map((product) => (
        <ListRow
          key={product.id}
          title={product.name}
          detail={`${priceLine(product)}\n${reachOf(product)}`}
          trailing={product.isSample && <Badge label="Sample" mood="caution" />}
        />
      ))}
    </Section>
  );
}

export function LoansScreen(): ReactNode {
  const query = useApplications();
  const footer = !!query.data?.applications.length && <Button kind="primary" {...CHECK_ELIGIBILITY} />;
  useKeepOffline(query.data?.applications);
  return (
    <Screen title="Loans" footer={footer} onRefresh={() => refresh(listApplications, listProducts)}>
      <QueryView query={query}>
        {({ applications }) => (
          <>
            {applications.length === 0 && (
              <EmptyState
                icon={Landmark}
                title="Finance your next flip"
                message="See what you can borrow and what it costs. There is no obligation, and no credit check."
                action={CHECK_ELIGIBILITY}
              />
            )}
            <ApplicationGroup title="Under way" applications={applications.filter(isUnderWay)} />
            <ApplicationGroup title="Finished" applications={applications.filter((each) => !isUnderWay(each))} />
          </>
        )}
      </QueryView>
      <ProductsOnOffer />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
}));
