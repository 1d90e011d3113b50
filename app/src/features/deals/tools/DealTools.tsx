import FileText from 'lucide-react-native/icons/file-text';
import Percent from 'lucide-react-native/icons/percent';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useState, type ReactNode } from 'react';
import { Column, ListRow } from '@/ui';
import { AssumptionsSheet } from './AssumptionsSheet';
import { CashSheet } from './CashSheet';
import { OfferSheet } from './OfferSheet';
import { ReportSheet } from './ReportSheet';
import { StressSheet } from './StressSheet';
import type { WorksheetProps } from './worksheet-props';

const TOOLS = [
  { title: 'Maximum offer', detail: 'For your target, and what you can fund', icon: Target, Sheet: OfferSheet },
  { title: 'Cash needed', detail: 'At closing, each month and in all', icon: Wallet, Sheet: CashSheet },
  { title: 'Stress test', detail: 'If it sells low, or runs over or late', icon: TrendingDown, Sheet: StressSheet },
  { title: 'Assumptions', detail: 'Closing, holding and selling costs', icon: Percent, Sheet: AssumptionsSheet },
  { title: 'Deal report', detail: 'A PDF for a partner or lender', icon: FileText, Sheet: ReportSheet },
];
type Tool = (typeof TOOLS)[number];

// The rows show no figure, so a keystroke in the analyzer redraws none of them.
const ToolRows = memo(function ToolRows({ onOpen }: { onOpen(tool: Tool): void }): ReactNode {
  return (
    <Column gap="none">
      {TOOLS.map((tool) => (
        <ListRow
          key={tool.title}
          title={tool.title}
          detail={tool.detail}
          icon={tool.icon}
          onPress={() => onOpen(tool)}
        />
      ))}
    </Column>
  );
});

export function DealTools(props: WorksheetProps): ReactNode {
  const [open, setOpen] = useState<Tool | null>(null);
  return (
    <>
      <ToolRows onOpen={setOpen} />
      {open && <open.Sheet {...props} onClose={() => setOpen(null)} />}
    </>
  );
}
