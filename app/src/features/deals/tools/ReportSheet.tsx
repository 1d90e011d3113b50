import { exportComps, reportWorksheet } from '@flipwright/core/api/deal-exports';
import { allComps, analyzeWorksheet } from '@flipwright/core/deals';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { Button, Notice, Sheet, Text } from '@/ui';
import { MissingInput } from './parts';
import type { ToolSheetProps } from './worksheet-props';

export function ReportSheet({ worksheet, onClose }: ToolSheetProps): ReactNode {
  const isOnline = useIsOnline();
  const report = useDownload(reportWorksheet);
  const comps = useDownload(exportComps);
  const hasProfit = analyzeWorksheet(worksheet).result !== null;
  const footer = (
    <>
      <Button
        label="Comps CSV"
        icon={FileSpreadsheet}
        busy={comps.isPending}
        disabled={!isOnline || allComps(worksheet).length === 0}
        onPress={() => comps.mutate({ worksheet })}
      />
      <Button
        kind="primary"
        label="Get PDF"
        icon={FileText}
        busy={report.isPending}
        disabled={!isOnline || !hasProfit}
        onPress={() => report.mutate({ worksheet })}
      />
    </>
  );
  return (
    <Sheet title="Deal report" onClose={onClose} footer={footer}>
      <Text>
        The home, the costs and profit, the cash needed, the rehab, the comps with their map, and the stress test, as
        they stand now.
      </Text>
      <Text variant="note">
        It carries your name, and shows the comps that you excluded. Your target and maximum offer stay out of it.
      </Text>
      {!hasProfit && <MissingInput worksheet={worksheet} />}
      {!isOnline && <Notice mood="caution" message="Making a report needs a connection." />}
    </Sheet>
  );
}
