import type { Worksheet } from '@flipwright/core/deals';

export interface WorksheetProps {
  worksheet: Worksheet;
  onChange(patch: Partial<Worksheet>): void;
}

export interface ToolSheetProps extends WorksheetProps {
  onClose(): void;
}
