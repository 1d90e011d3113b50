import { getAssumptions } from '@flipwright/core/api/deals';
import { analyzeWorksheet, assumptionsSchema } from '@flipwright/core/deals';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { Button, Columns, Figure, Notice, Sheet } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { areSameAssumptions, ASSUMPTION_FIELDS } from '../assumptions/fields';
import { saveDefaults } from '../assumptions/save-defaults';
import { ProfitFigure } from './parts';
import type { ToolSheetProps } from './worksheet-props';

const COST_OF = { buyClosingPct: 'buyClosing', holdingPct: 'holding', sellingPct: 'selling' } as const;

export function AssumptionsSheet({ worksheet, onChange, onClose }: ToolSheetProps): ReactNode {
  const { assumptions } = worksheet;
  const { result } = analyzeWorksheet(worksheet);
  const isOnline = useIsOnline();
  const defaults = useApiQuery(getAssumptions, {}, { offline: true }).data;
  const save = useAction(saveDefaults);
  const pinned = result && (
    <Columns>
      <ProfitFigure profit={result.profit} testID="assumptions-profit" />
      <Figure label="ROI" value={formatPercent(result.roiPct)} />
    </Columns>
  );
  return (
    <Sheet
      title="Assumptions"
      onClose={onClose}
      pinned={pinned}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      {ASSUMPTION_FIELDS.map(({ name, hint, ...look }) => (
        <LiveNumberField
          key={name}
          {...look}
          hint={result ? `${hint}: ${formatMoney(result[COST_OF[name]])}` : hint}
          blankMeans={0}
          schema={assumptionsSchema.shape[name]}
          value={assumptions[name]}
          onChange={(value) => onChange({ assumptions: { ...assumptions, [name]: value } })}
        />
      ))}
      {!defaults || areSameAssumptions(assumptions, defaults) ? (
        <Notice message="A change here applies to this deal only." />
      ) : (
        <Notice
          message="These differ from your defaults, and apply to this deal only."
          actions={[
            {
              label: 'Make them my defaults',
              busy: save.isPending,
              disabled: !isOnline,
              onPress: () => save.mutate(assumptions),
            },
            { label: 'Use my defaults', onPress: () => onChange({ assumptions: { ...defaults } }) },
          ]}
        />
      )}
    </Sheet>
  );
}
