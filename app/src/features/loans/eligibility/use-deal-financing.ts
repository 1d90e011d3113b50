import { getDeal, listDeals, saveDeal, type Deal } from '@flipwright/core/api/deals';
import type { Financing } from '@flipwright/core/deals';
import {
  checkProduct,
  figuresOfDeal,
  financingOf,
  scenarioOf,
  type LoanProduct,
  type Scenario,
} from '@flipwright/core/loans';
import { formatMoney } from '@flipwright/core/money';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/ui/actions';
import { remember } from '@/api/queries';
import { showToast, type ButtonProps } from '@/ui';

/** Reads the deal afresh, so that only its financing changes. Gives the financing that it had. */
async function refinance(id: string, financing: Financing): Promise<{ saved: Deal; earlier: Financing }> {
  const { worksheet, version } = await call(getDeal, { id });
  const saved = await call(saveDeal, { id, baseVersion: version, worksheet: { ...worksheet, financing } });
  await remember(getDeal, { id }, saved, { offline: true });
  return { saved, earlier: worksheet.financing };
}

/** The questionnaire's figures may have been changed, and the deal can borrow only on its own. */
function financingFor({ worksheet }: Deal, product: LoanProduct, scenario: Scenario): Financing {
  const onDeal = scenarioOf({ ...scenario, ...figuresOfDeal(worksheet), loanAmount: scenario.loanAmount });
  return financingOf(product, checkProduct(product, onDeal ?? scenario).loanAmount);
}

/** Gives, for a product, the button that puts its terms into the deal. */
export function useDealFinancing(
  deal: Deal | undefined,
): (product: LoanProduct, scenario: Scenario) => ButtonProps | undefined {
  const isOnline = useIsOnline();
  const change = ({ id, financing }: { id: string; financing: Financing }): ReturnType<typeof refinance> =>
    refinance(id, financing);
  const undo = useAction(change, { refreshes: [listDeals] });
  const apply = useAction(change, {
    refreshes: [listDeals],
    onSuccess({ saved: { id, profit }, earlier }) {
      const outcome = profit === null ? '' : ` Its profit is now ${formatMoney(profit)}.`;
      const action = { label: 'Undo', onPress: () => undo.mutate({ id, financing: earlier }) };
      showToast(`Your deal has this loan.${outcome}`, { action });
    },
  });
  return (product, scenario) => {
    if (!deal) return undefined;
    const financing = financingFor(deal, product, scenario);
    const isInDeal = (Object.keys(financing) as (keyof Financing)[]).every(
      (key) => financing[key] === deal.worksheet.financing[key],
    );
    return {
      label: isInDeal ? 'In your deal' : 'Use in my deal',
      disabled: isInDeal || !isOnline || apply.isPending,
      onPress: () => apply.mutate({ id: deal.id, financing }),
    };
  };
}
