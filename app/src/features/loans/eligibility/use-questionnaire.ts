import type { Deal } from '@flipwright/core/api/deals';
import { startApplication } from '@flipwright/core/api/loans';
import {
  figuresOfDeal,
  homeOfDeal,
  quoteProducts,
  scenarioOf,
  scenarioSchema,
  type Answers,
  type ApplicationKind,
  type CreditBand,
  type LoanProduct,
  type Quote,
  type Scenario,
} from '@flipwright/core/loans';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import { onSessionEnd, useUser } from '@/api/session';
import { showToast, useForm, type Form } from '@/ui';
import { showApplication } from '../use-applications';

export type Questions = Pick<Answers, Exclude<keyof Scenario, 'buyClosingPct'>>;

/** Kept while the app is open, as nobody wants to be asked again for every deal. */
let lastCreditBand: CreditBand | null = null;
const keepCreditBand = (band: CreditBand | null): void => void (lastCreditBand = band);
onSessionEnd(() => keepCreditBand(null));

const NO_DEAL = { purchasePrice: null, rehabTotal: null, arv: null, holdMonths: null, loanAmount: null };

export interface Questionnaire {
  form: Form<Questions>;
  /** Null, with no quotes, until the answers are complete. */
  scenario: Scenario | null;
  quotes: Quote[];
  productId: string | null;
  chooseProduct(productId: string): void;
  start(kind: ApplicationKind): void;
  starting: ApplicationKind | undefined;
}

export function useQuestionnaire(products: LoanProduct[], deal: Deal | undefined): Questionnaire {
  const user = useUser();
  const worksheet = deal?.worksheet;
  const [initialValues] = useState<Questions>(() => ({
    flipsCompleted: user.flipsCompleted,
    creditBand: lastCreditBand,
    ...(worksheet ? figuresOfDeal(worksheet) : NO_DEAL),
    state: worksheet ? (homeOfDeal(worksheet).state ?? null) : (user.state as Questions['state']),
  }));
  const form = useForm({ schema: scenarioSchema, initialValues, onSubmit: () => undefined });
  const { values } = form;
  useEffect(() => keepCreditBand(values.creditBand), [values.creditBand]);

  const scenario = scenarioOf({ ...values, buyClosingPct: worksheet?.assumptions.buyClosingPct });
  const quotes = scenario ? quoteProducts(products, scenario) : [];
  const [chosenId, chooseProduct] = useState<string | null>(null);
  const productId = chosenId ?? quotes.find(({ eligibility }) => eligibility.eligible)?.product.id ?? null;

  const starter = useApiMutation(startApplication, {
    async onSuccess(application) {
      await showApplication(application);
      router.replace(`/application/${application.id}`);
    },
  });
  function start(kind: ApplicationKind): void {
    if (starter.isPending) return;
    if (scenario) return starter.mutate({ id: newId(), kind, dealId: deal?.id, answers: { ...values, productId } });
    form.submit();
    showToast('Answer the marked questions first.');
  }
  const starting = starter.isPending ? starter.variables.kind : undefined;
  return { form, scenario, quotes, productId, chooseProduct, start, starting };
}
