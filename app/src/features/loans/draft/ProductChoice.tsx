import { listProducts } from '@flipwright/core/api/loan-products';
import { quoteProducts, scenarioOf, type Quote, type Scenario } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { Checkbox, Notice, Section, space } from '@/ui';
import { QuoteRow } from '../eligibility/QuoteRow';
import type { Draft } from './use-draft';

export function useDraftQuotes({ application, form }: Draft): { scenario: Scenario | null; quotes: Quote[] } {
  const products = useApiQuery(listProducts, {}, { offline: true }).data?.products ?? [];
  const scenario = scenarioOf({ ...form.values, buyClosingPct: application.buyClosingPct });
  return { scenario, quotes: scenario ? quoteProducts(products, scenario) : [] };
}

export function ProductChoice({ draft }: { draft: Draft }): ReactNode {
  const { scenario, quotes } = useDraftQuotes(draft);
  const { value, onChange, error } = draft.field('productId');
  const firstId = quotes[0]?.product.id ?? null;
  return (
    <Section title="Your loan" gap="none">
      {error && <Notice mood="loss" message={error} />}
      {scenario && quotes.length > 0 && (
        <View role="radiogroup" aria-label="Loan">
          {quotes.map((quote) => (
            <QuoteRow
              key={quote.product.id}
              quote={quote}
              scenario={scenario}
              isChosen={quote.product.id === value}
              onChoose={() => onChange(quote.product.id)}
              onChangeAmount={draft.field('loanAmount').onChange}
            />
          ))}
        </View>
      )}
      <View style={{ paddingTop: space.sm }}>
        <Checkbox
          label="Let my expert choose the loan"
          value={value === null}
          onChange={(isOn) => onChange(isOn ? null : firstId)}
        />
      </View>
    </Section>
  );
}
