import { addDays, formatDate, type CalendarDate } from '@flipwright/core/calendar';
import {
  analyzerPath,
  describeBasis,
  describeDaysOnMarket,
  describeLastSeen,
  describeSecondOpinion,
  discountPct,
  leadLabel,
  MATCH_LABELS,
  type BuyBox,
  type Lead,
} from '@flipwright/core/leads';
import { formatCount, formatMoney, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import { HOME_TYPE_LABELS, sizeLine } from '@flipwright/core/properties';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { openSavedDeal } from '@/features/deals/saved-deals';
import {
  Badge,
  Button,
  Column,
  Columns,
  Figure,
  makeStyles,
  Row,
  SampleBadge,
  space,
  Text,
  toneOfAmount,
  useIsCramped,
  useTextScale,
} from '@/ui';
import { dismiss, save } from './lead-actions';

interface LeadCardProps {
  lead: Lead;
  box: BuyBox;
  today: CalendarDate;
}

const MATCH_MOODS = {
  strong: 'accent',
  good: 'accent',
  narrow: 'neutral',
  few_comps: 'caution',
  odd_price: 'caution',
} as const;
const OPINION_TONES = { confirmed: 'ink', disagrees: 'caution', pending: 'inkMuted', unavailable: 'inkMuted' } as const;
const joined = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

function Badges({ lead, today }: Omit<LeadCardProps, 'box'>): ReactNode {
  const { earlierPrice, oldFileFrom } = lead.home.listing;
  const isNew = !oldFileFrom && lead.foundAt !== null && lead.foundAt >= addDays(today, -1);
  return (
    <Row gap="xs" wrap>
      {lead.secondOpinion.verdict === 'confirmed' && <Badge label="Confirmed" mood="gain" />}
      {/* An offer's price leaves no margin, so of the grades only the warnings apply. */}
      {(lead.kind === 'lead' || MATCH_MOODS[lead.match] === 'caution') && (
        <Badge label={MATCH_LABELS[lead.match]} mood={MATCH_MOODS[lead.match]} />
      )}
      {lead.kind === 'offer' && (
        <Badge label={`${formatPercent(discountPct(lead))} below ${formatMoney(lead.listPrice)} list`} mood="accent" />
      )}
      {earlierPrice !== null && <Badge label={`Price cut ${formatMoney(earlierPrice - lead.listPrice)}`} />}
      {lead.state === 'saved' ? <Badge label="Saved" /> : isNew && <Badge label="New" />}
      {oldFileFrom && <Badge label="May have sold" mood="caution" />}
      {lead.home.isSample && <SampleBadge />}
    </Row>
  );
}

/** Spread over one line, or with large text in two columns. */
function Figures({ children }: { children: ReactNode }): ReactNode {
  if (useIsCramped()) return <Columns minWidth={80}>{children}</Columns>;
  return (
    <Row gap="md" align="flex-start" justify="space-between" wrap>
      {children}
    </Row>
  );
}

function Actions({ lead }: { lead: Lead }): ReactNode {
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const { dealId } = lead;
  const named = (label: string): { label: string; spokenLabel: string } => ({
    label,
    spokenLabel: `${label}, ${leadLabel(lead)}`,
  });
  const onSave = (): void => {
    setIsSaving(true);
    void save(lead).finally(() => setIsSaving(false));
  };
  return (
    <Row gap="xs" justify="space-between" wrap>
      <Row gap="xs" style={{ marginLeft: -space.sm }}>
        <Button kind="quiet" {...named('Dismiss')} disabled={!isOnline} onPress={() => void dismiss(lead)} />
        {dealId ? (
          <Button kind="quiet" {...named('Open deal')} onPress={() => openSavedDeal(dealId)} />
        ) : (
          <Button kind="quiet" {...named('Save')} disabled={!isOnline} busy={isSaving} onPress={onSave} />
        )}
      </Row>
      <Button {...named('Open Analyzer')} disabled={!isOnline} onPress={() => router.push(analyzerPath(lead))} />
    </Row>
  );
}

export const LeadCard = memo(function LeadCard({ lead, box, today }: LeadCardProps): ReactNode {
  const { home, secondOpinion } = lead;
  const isOffer = lead.kind === 'offer';
  const place = [home.city, home.state, home.zip].filter(Boolean).join(' ');
  return (
    <Column role="article" aria-label={leadLabel(lead)} gap="sm" style={useStyles().card}>
      <Row gap="md" align="flex-start" wrap style={{ rowGap: space.xs }}>
        <Column gap="none" grow style={{ minWidth: 140 * useTextScale() }}>
          <Text variant="heading">{home.address || 'Address not given'}</Text>
          <Text variant="note">{joined(place, describeDaysOnMarket(lead, today))}</Text>
        </Column>
        <Column gap="none" align={useIsCramped() ? 'flex-start' : 'flex-end'}>
          <Text variant="strong" style={{ paddingVertical: 1.5 }}>
            {formatMoney(lead.purchasePrice)}
          </Text>
          <Text variant="note">{isOffer ? 'Offer up to' : 'List price'}</Text>
        </Column>
      </Row>
      <Text variant="label" style={{ fontWeight: '400' }}>
        {joined(HOME_TYPE_LABELS[home.homeType], sizeLine(home))}
      </Text>
      <Badges lead={lead} today={today} />
      <Figures>
        <Figure
          isSmall
          label="Est. ARV"
          value={formatMoney(lead.estArv)}
          note={home.datedAsOf ? `as of ${formatDate(home.datedAsOf)}` : undefined}
        />
        <Figure isSmall label="Rehab" value={formatMoney(lead.estRehab)} />
        <Figure
          isSmall
          label="Est. profit"
          value={formatSignedMoney(lead.estProfit)}
          tone={toneOfAmount(lead.estProfit)}
        />
        <Figure isSmall align="right" label="ROI" value={formatPercent(lead.estRoiPct)} />
      </Figures>
      <Column gap="xs">
        <Text variant="note" tone={OPINION_TONES[secondOpinion.verdict]}>
          {describeSecondOpinion(lead)}
        </Text>
        <Text variant="note">
          {describeBasis(lead.kind, box)}. {formatCount(home.compCount, 'comp').replace(' ', '\u00a0')}.{' '}
          {describeLastSeen(lead)}
        </Text>
      </Column>
      <Actions lead={lead} />
    </Column>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { paddingVertical: space.lg, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
