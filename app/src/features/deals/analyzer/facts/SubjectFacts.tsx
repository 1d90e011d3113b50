import { formatDate } from '@flipwright/core/calendar';
import { factsLine } from '@flipwright/core/deals';
import { formatMoney } from '@flipwright/core/money';
import type { Subject } from '@flipwright/core/properties';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Column, IconButton, Row, Text } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { searchAgain } from '../search-comps';
import { useAnalyzer, useWorksheet } from '../store';
import { FactsFields } from './FactsFields';
import { useFactsForm } from './use-facts-form';

function FactsSheet({ onClose }: { onClose(): void }): ReactNode {
  const store = useAnalyzer();
  const { subject, filters } = useWorksheet();
  const facts = useFactsForm(subject, (changed: Subject) => {
    const homeTypes = changed.homeType === subject.homeType ? filters.homeTypes : [changed.homeType];
    void searchAgain(store, { subject: changed, filters: { ...filters, homeTypes } });
    onClose();
  });
  return (
    <FormSheet title="Edit the facts" form={facts.form} submitLabel="Use these facts" onClose={onClose}>
      <FactsFields {...facts} />
    </FormSheet>
  );
}

function lastSaleLine({ lastSalePrice, lastSaleDate }: Subject): string {
  if (lastSalePrice === null) return 'No sale on record';
  return `Last sold for ${formatMoney(lastSalePrice)}${lastSaleDate ? ` on ${formatDate(lastSaleDate)}` : ''}`;
}

export function SubjectFacts(): ReactNode {
  const { subject } = useWorksheet();
  const isOnline = useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Row gap="none">
      <Column gap="none" grow>
        <Text variant="label">{factsLine(subject)}</Text>
        <Text variant="note">{lastSaleLine(subject)}</Text>
      </Column>
      <IconButton label="Edit the facts" icon={Pencil} disabled={!isOnline} onPress={() => setIsEditing(true)} />
      {isEditing && <FactsSheet onClose={() => setIsEditing(false)} />}
    </Row>
  );
}
