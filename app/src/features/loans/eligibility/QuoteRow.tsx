import type { Quote, Scenario } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Column,
  Figure,
  Icon,
  Notice,
  Row,
  Rule,
  space,
  Tappable,
  Text,
  toneOfAmount,
  type ButtonProps,
} from '@/ui';
import { CostLedger } from '../CostLedger';
import { priceLine } from '../wording';

interface QuoteRowProps {
  quote: Quote;
  scenario: Scenario;
  isChosen: boolean;
  onChoose(): void;
  onChangeAmount(loanAmount: number): void;
  /** What the flip would make with this loan, where a deal is attached. */
  profit?: number;
  /** One more thing to do with this loan. */
  action?: ButtonProps;
}

function Shortfalls({ quote, onChangeAmount }: Pick<QuoteRowProps, 'quote' | 'onChangeAmount'>): ReactNode {
  const { reason, shortfalls } = quote.eligibility;
  const actions = shortfalls.flatMap(({ loanAmount }) =>
    loanAmount === null
      ? []
      : { label: `Ask for ${formatMoney(loanAmount)}`, onPress: () => onChangeAmount(loanAmount) },
  );
  const changes = shortfalls.map(({ change }) => change).join(' ');
  return <Notice title={reason ?? undefined} message={`To qualify: ${changes}`} actions={actions} />;
}

export function QuoteRow({
  quote,
  scenario,
  isChosen,
  onChoose,
  onChangeAmount,
  profit,
  action,
}: QuoteRowProps): ReactNode {
  const [showsLines, setShowsLines] = useState(false);
  const { product, eligibility } = quote;
  const { eligible, maxLoan, loanAmount, estCost, cashToClose, months, monthsFrom } = eligibility;
  const standing = eligible ? 'Eligible' : 'Not eligible';
  const tone = eligible ? 'ink' : 'inkMuted';
  const period = `${monthsFrom === 'hold' ? 'your' : 'its'} ${months}-month ${monthsFrom}`;
  return (
    <View role="group" aria-label={product.name} style={{ gap: space.sm, paddingTop: space.sm }}>
      <Tappable role="radio" aria-checked={isChosen} aria-label={`${product.name}, ${standing}`} onPress={onChoose}>
        <Row align="flex-start" gap="md" style={{ paddingTop: space.xs }}>
          <Icon shape={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'inkMuted'} size={22} />
          <Column gap="none" grow>
            <Row wrap>
              <Text variant="strong">{product.name}</Text>
              <Badge label={standing} mood={eligible ? 'gain' : 'neutral'} />
              {product.isSample && <Badge label="Sample" mood="caution" />}
            </Row>
            <Text variant="note">{priceLine(product)}</Text>
          </Column>
        </Row>
      </Tappable>
      {!eligible && <Shortfalls quote={quote} onChangeAmount={onChangeAmount} />}
      <Row justify="space-between" align="flex-start" wrap>
        <Figure isSmall tone={tone} label="Maximum loan" value={formatMoney(maxLoan)} />
        <Figure isSmall tone={tone} label="Total cost" value={formatMoney(estCost)} />
        <Figure isSmall tone={tone} label="Cash to close" value={formatMoney(cashToClose)} align="right" />
      </Row>
      <Text variant="note">{`Costs are on ${formatMoney(loanAmount)} over ${period}. The maximum is ${eligibility.maxLoanBasis}.`}</Text>
      {profit !== undefined && eligible && (
        <Text
          variant="label"
          tone={toneOfAmount(profit)}
        >{`Leaves a ${profit < 0 ? 'loss' : 'profit'} of ${formatMoney(Math.abs(profit))}`}</Text>
      )}
      {months > product.termMonths && (
        <Text
          variant="note"
          tone="caution"
        >{`This loan is due after ${formatCount(product.termMonths, 'month')}, before your hold ends.`}</Text>
      )}
      <Row justify="space-between" gap="none" wrap style={{ marginHorizontal: -space.sm, marginVertical: -space.sm }}>
        <Button
          kind="quiet"
          label={showsLines ? 'Hide the lines' : 'How it adds up'}
          onPress={() => setShowsLines(!showsLines)}
        />
        {action && <Button kind="quiet" {...action} />}
      </Row>
      {showsLines && <CostLedger costs={eligibility} purchasePrice={scenario.purchasePrice} />}
      <Rule />
    </View>
  );
}
