import { deleteRehabTemplate, listRehabTemplates, type SavedTemplate } from '@flipwright/core/api/deal-templates';
import {
  applyTemplate,
  itemizedRehab,
  REHAB_SCOPE_DETAILS,
  REHAB_SCOPES,
  rehabPreset,
  type Rehab,
  type RehabHome,
} from '@flipwright/core/deals';
import { formatCount, formatMoney, formatNumber } from '@flipwright/core/money';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { Column, confirm, IconButton, ListRow, QueryView, Row, Section, Text } from '@/ui';

export type Starter = Pick<Rehab, 'items' | 'contingencyPct'>;

interface StartersProps {
  home: RehabHome;
  onPick(starter: Starter): void;
}

function StarterRow({
  starter,
  onPick,
  ...row
}: Pick<StartersProps, 'onPick'> & { starter: Starter; title: string; detail: string }): ReactNode {
  const total = <Text style={{ flexShrink: 0 }}>{formatMoney(itemizedRehab(starter).total)}</Text>;
  return <ListRow {...row} trailing={total} onPress={() => onPick(starter)} />;
}

function TemplateRow({ template, home, onPick }: StartersProps & { template: SavedTemplate }): ReactNode {
  const isOnline = useIsOnline();
  const remove = useApiMutation(deleteRehabTemplate, { refreshes: [listRehabTemplates] });
  const { id, name, items } = template;
  const askToRemove = async (): Promise<void> => {
    const question = {
      title: `Delete “${name}”?`,
      message: 'Deals that used it keep their line items.',
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    if (await confirm(question)) remove.mutate({ id });
  };
  return (
    <Row gap="none">
      <Column grow>
        <StarterRow
          title={name}
          detail={formatCount(items.length, 'line item')}
          starter={applyTemplate(template, home)}
          onPick={onPick}
        />
      </Column>
      <IconButton
        label={`Delete ${name}`}
        icon={Trash}
        tone="inkMuted"
        disabled={!isOnline || remove.isPending}
        onPress={() => void askToRemove()}
      />
    </Row>
  );
}

export function RehabStarters({ home, onPick, onBlank }: StartersProps & { onBlank?(): void }): ReactNode {
  const query = useApiQuery(listRehabTemplates, {}, { offline: true });
  return (
    <>
      <Column gap="none">
        <Text variant="note">{`Sized for ${formatNumber(home.sqft)} sqft and ${home.baths} ba at rough national costs, with contingency. Change them to your contractor's.`}</Text>
        {REHAB_SCOPES.map((scope) => (
          <StarterRow
            key={scope}
            title={REHAB_SCOPE_DETAILS[scope].name}
            detail={REHAB_SCOPE_DETAILS[scope].summary}
            starter={rehabPreset(scope, home)}
            onPick={onPick}
          />
        ))}
        {onBlank && <ListRow title="A blank list" onPress={onBlank} />}
      </Column>
      <Section title="Your templates" gap={query.data?.templates.length ? 'none' : 'md'}>
        <QueryView query={query}>
          {({ templates }) =>
            templates.length === 0 ? (
              <Text variant="note">
                Save any list of line items as a template, and it will be here for the next home.
              </Text>
            ) : (
              templates.map((template) => (
                <TemplateRow key={template.id} template={template} home={home} onPick={onPick} />
              ))
            )
          }
        </QueryView>
      </Section>
    </>
  );
}
