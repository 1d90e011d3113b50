import type { Worksheet } from '@flipwright/core/deals';
import { formatMoney, MAX_PRICE } from '@flipwright/core/money';
import { comparisonLine, NO_ESTIMATE_MESSAGES, placeInRange, type Estimate } from '@flipwright/core/valuation';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { errorMessage } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { Button, Column, Loading, Notice, Row, Section, Text } from '@/ui';
import { Basis } from './Basis';
import { EstimateDetails } from './EstimateDetails';
import { PlanFields } from './PlanFields';
import { RangeProfits } from './RangeProfits';
import { useCompArv } from './use-comp-arv';
import { useOpinion, valuedHomeOf } from './use-opinion';
import { ValueRanges } from './ValueRanges';

interface OpinionProps {
  worksheet: Worksheet;
  onChange(patch: Partial<Worksheet>): void;
}

function Verdict({
  worksheet,
  onChange,
  estimate,
  isCurrent,
}: OpinionProps & { estimate: Estimate; isCurrent: boolean }): ReactNode {
  const { asIs, renovated } = estimate;
  const { arvOverride } = worksheet;
  const compArv = useCompArv(worksheet);
  const isInUse = arvOverride === renovated.value;
  const [name, arv] = arvOverride === null || isInUse ? ['The comp ARV', compArv] : ['Your ARV', arvOverride];
  const comparison = arv === null ? null : comparisonLine(name, arv, renovated);
  const isRisky = arv !== null && !isInUse && placeInRange(arv, renovated) === 'above';
  return (
    <Column aria-busy={!isCurrent}>
      <ValueRanges asIs={asIs} renovated={renovated} compArv={compArv} />
      <Basis estimate={estimate} />
      {comparison &&
        (isRisky ? <Notice mood="caution" message={comparison} /> : <Text variant="label">{comparison}</Text>)}
      {worksheet.subject.isApproximate && (
        <Notice
          mood="caution"
          message="This values a home at the center of the ZIP code. Place it on the map for its own street."
        />
      )}
      <RangeProfits worksheet={worksheet} renovated={renovated} />
      <Row wrap>
        <Button
          label={isInUse ? 'Used as ARV' : 'Use as ARV'}
          icon={isInUse ? Check : undefined}
          disabled={isInUse || !isCurrent || renovated.value > MAX_PRICE}
          onPress={() => onChange({ arvOverride: renovated.value })}
        />
        {!isInUse && <Text variant="note">{`The renovated ${formatMoney(renovated.value)}`}</Text>}
        {isInUse && compArv !== null && (
          <Button kind="quiet" label="Back to the comp ARV" onPress={() => onChange({ arvOverride: null })} />
        )}
      </Row>
    </Column>
  );
}

function Opinion({ worksheet, onChange }: OpinionProps): ReactNode {
  const { subject } = worksheet;
  const plan = worksheet.plan ?? null;
  const { query, isCurrent } = useOpinion(worksheet);
  const { data, error, refetch } = query;
  const isOnline = useIsOnline();
  const estimate = data?.estimate;
  return (
    <>
      {estimate && <Verdict worksheet={worksheet} onChange={onChange} estimate={estimate} isCurrent={isCurrent} />}
      {data?.reason && <Notice message={NO_ESTIMATE_MESSAGES[data.reason]} />}
      {!data && !error && <Loading />}
      {!data && error && (
        <Notice
          message={isOnline ? errorMessage(error) : 'A second opinion needs a connection.'}
          actions={isOnline ? [{ label: 'Load the second opinion', onPress: () => void refetch() }] : []}
        />
      )}
      <Column gap="none">
        {(estimate || plan) && (
          <PlanFields present={subject} plan={plan} estimate={estimate} onChange={(next) => onChange({ plan: next })} />
        )}
        {estimate && <EstimateDetails subject={subject} estimate={estimate} />}
      </Column>
    </>
  );
}

export function SecondOpinion(props: OpinionProps): ReactNode {
  // Keyed, so that one home's figures never stand in while another's load.
  return (
    <Section title="Second opinion">
      <Opinion key={JSON.stringify(valuedHomeOf(props.worksheet.subject))} {...props} />
    </Section>
  );
}
