import type { DealSummary } from '@flipwright/core/api/deals';
import { formatDate } from '@flipwright/core/calendar';
import { formatOutcome } from '@flipwright/core/money';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Button, Checkbox, Column, Sheet, Text, TextField } from '@/ui';
import { dealsMatching, priceLine } from '../saved-deals';

const MAX_COMPARED = 4;
const MAX_SHOWN = 40;
const SEARCHABLE_FROM = 8;

function detailOf(deal: DealSummary): string {
  const { profit, status, isSample, datedAsOf } = deal;
  const parts = [
    priceLine(deal),
    profit !== null && formatOutcome(profit),
    datedAsOf && `as of ${formatDate(datedAsOf)}`,
    isSample && 'Sample data',
    status === 'archived' && 'Archived',
  ];
  return parts.filter(Boolean).join(' · ');
}

interface DealPickerProps {
  deals: DealSummary[];
  chosenIds: string[];
  onChange(ids: string[]): void;
  onClose(): void;
}

export function DealPicker({ deals, chosenIds, onChange, onClose }: DealPickerProps): ReactNode {
  const [search, setSearch] = useState('');
  const matches = dealsMatching(deals, search);
  const shown = matches.filter(({ id }, index) => index < MAX_SHOWN || chosenIds.includes(id));
  const searchField = deals.length >= SEARCHABLE_FROM && (
    <TextField label="Search deals" hidesLabel placeholder="Search" icon={Search} value={search} onChange={setSearch} />
  );
  return (
    <Sheet
      title={`Choose up to ${MAX_COMPARED} deals`}
      onClose={onClose}
      pinned={searchField}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Column gap="xs">
        {shown.map((deal) => {
          const isChosen = chosenIds.includes(deal.id);
          const toggle = (): void =>
            onChange(isChosen ? chosenIds.filter((id) => id !== deal.id) : [...chosenIds, deal.id]);
          return (
            <Checkbox
              key={deal.id}
              label={deal.label}
              hint={detailOf(deal)}
              value={isChosen}
              disabled={!isChosen && chosenIds.length >= MAX_COMPARED}
              onChange={toggle}
            />
          );
        })}
      </Column>
      {matches.length === 0 && <Text tone="inkMuted">Nothing matches.</Text>}
      {matches.length > shown.length && <Text variant="note">Search to find older deals.</Text>}
    </Sheet>
  );
}
