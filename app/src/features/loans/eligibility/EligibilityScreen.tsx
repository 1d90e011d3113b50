import { getDeal, type Deal } from '@flipwright/core/api/deals';
import { listProducts } from '@flipwright/core/api/loan-products';
import { profitWith, TERMS_VALID_DAYS, type LoanProduct } from '@flipwright/core/loans';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Button, Column, Columns, ListRow, Notice, QueryView, Screen, Section, space, Text } from '@/ui';
import { isUnderWay, useApplications } from '../use-applications';
import { priceLine } from '../wording';
import { QuestionFields } from './QuestionFields';
import { QuoteRow } from './QuoteRow';
import { useDealFinancing } from './use-deal-financing';
import { useQuestionnaire, type Questionnaire } from './use-questionnaire';

const FRAME = { title: 'Loan eligibility', backTo: '/loans', width: 'wide' } as const;

interface EligibilityProps {
  products: LoanProduct[];
  deal: Deal | undefined;
}

function EarlierApplication({ dealId }: { dealId: string }): ReactNode {
  const earlier = useApplications().data?.applications.find(
    (application) => application.dealId === dealId && isUnderWay(application),
  );
  if (!earlier) return null;
  const [message, label] =
    earlier.status === 'draft'
      ? ['You have a draft for this deal.', 'Continue it']
      : ['You have an open application for this deal.', 'Open it'];
  return (
    <Notice
      mood="accent"
      message={message}
      actions={[{ label, onPress: () => router.replace(`/application/${earlier.id}`) }]}
    />
  );
}

function Quotes({ products, deal, questionnaire }: EligibilityProps & { questionnaire: Questionnaire }): ReactNode {
  const { form, scenario, quotes, productId, chooseProduct } = questionnaire;
  const dealButtonFor = useDealFinancing(deal);
  const note = (text: string): ReactNode => (
    <Text tone="inkMuted" style={{ paddingTop: space.md }}>
      {text}
    </Text>
  );
  if (products.length === 0)
    return note('No loans are listed just now. You can still apply, and an expert will look for a fit.');
  if (!scenario) {
    return (
      <>
        {note(
          `${form.values.creditBand ? 'Enter the purchase price, rehab and ARV' : 'Choose your credit score'} to see what you can borrow.`,
        )}
        {products.map((product) => (
          <ListRow key={product.id} title={product.name} detail={priceLine(product)} />
        ))}
      </>
    );
  }
  return (
    <View role="radiogroup" aria-label="Loan">
      {quotes.map((quote) => (
        <QuoteRow
          key={quote.product.id}
          quote={quote}
          scenario={scenario}
          profit={deal && profitWith(quote, scenario, deal.worksheet.assumptions)}
          isChosen={quote.product.id === productId}
          onChoose={() => chooseProduct(quote.product.id)}
          onChangeAmount={form.field('loanAmount').onChange}
          action={quote.eligibility.eligible ? dealButtonFor(quote.product, scenario) : undefined}
        />
      ))}
    </View>
  );
}

function Eligibility({ products, deal }: EligibilityProps): ReactNode {
  const disabled = !useIsOnline();
  const questionnaire = useQuestionnaire(products, deal);
  const { form, start, starting } = questionnaire;
  const footer = (
    <>
      <Button
        label="Get pre-approved"
        disabled={disabled}
        busy={starting === 'pre_approval'}
        onPress={() => start('pre_approval')}
      />
      <Button
        kind="primary"
        label="Start application"
        disabled={disabled}
        busy={starting === 'full'}
        onPress={() => start('full')}
      />
    </>
  );
  return (
    <Screen {...FRAME} subtitle={deal && `${deal.label}${deal.isSample ? ' · Sample data' : ''}`} footer={footer}>
      {deal && <EarlierApplication dealId={deal.id} />}
      <Columns minWidth={340} gap="xl">
        <QuestionFields form={form} deal={deal} />
        <Column>
          <Section title="Your loans" gap="none">
            <Quotes products={products} deal={deal} questionnaire={questionnaire} />
          </Section>
          <Text variant="note">
            {`These are estimates, not an offer. A pre-approval carries no obligation, and its terms hold for ${TERMS_VALID_DAYS} days.`}
          </Text>
        </Column>
      </Columns>
    </Screen>
  );
}

export function EligibilityScreen(): ReactNode {
  const { dealId } = useLocalSearchParams<{ dealId?: string }>();
  const products = useApiQuery(listProducts, {}, { offline: true, staleTime: 0 });
  const deal = useApiQuery(getDeal, { id: dealId ?? '' }, { offline: true, enabled: !!dealId });
  if (products.data && (deal.data || !dealId)) {
    const { purchasePrice, rehabTotal, arv } = deal.data ?? {};
    // A copy on the device may be followed by newer figures, which start the questions again.
    const key = [dealId, purchasePrice, rehabTotal, arv].join();
    return <Eligibility key={key} products={products.data.products} deal={deal.data} />;
  }
  return (
    <Screen {...FRAME}>
      <QueryView<unknown> query={products.data ? deal : products}>{() => null}</QueryView>
    </Screen>
  );
}
