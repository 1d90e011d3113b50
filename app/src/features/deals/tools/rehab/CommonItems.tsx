import { commonRehabItems, measureLabel, type RehabHome, type RehabItem } from '@flipwright/core/deals';
import { formatMoney } from '@flipwright/core/money';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Column, ListRow } from '@/ui';

export const BLANK_ITEM: RehabItem = { label: '', cost: 0 };

export function CommonItems({
  home,
  present,
  onPick,
}: {
  home: RehabHome;
  present: RehabItem[];
  onPick(item: RehabItem): void;
}): ReactNode {
  const offered = commonRehabItems(home).filter((item) => !present.some(({ label }) => label === item.label));
  return (
    <Column gap="none">
      <ListRow title="Your own item" tone="accent" endIcon={Plus} onPress={() => onPick(BLANK_ITEM)} />
      {offered.map((item) => (
        <ListRow
          key={item.label}
          title={item.label}
          detail={item.measure && measureLabel(item.measure)}
          trailing={formatMoney(item.cost)}
          endIcon={Plus}
          onPress={() => onPick(item)}
        />
      ))}
    </Column>
  );
}
