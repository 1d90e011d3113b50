import type { ColumnMapping } from '@flipwright/core/imports';
import { formatMoney } from '@flipwright/core/money';
import { sizeLine } from '@flipwright/core/properties';
import { useState, type ReactNode } from 'react';
import { Column, LedgerRow, ListRow, Notice, Section } from '@/ui';
import { ColumnsSheet } from './ColumnsSheet';
import { Questions, type QuestionProps } from './Questions';
import { ReportView } from './ReportView';

export function PreviewView(props: QuestionProps): ReactNode {
  const { preview, choices, onChoose, isLocked } = props;
  const { report, obstacle, examples, columns, mapping } = preview;
  const [isMapping, setIsMapping] = useState(false);
  const openColumns = { label: 'Match columns', onPress: () => setIsMapping(true), disabled: isLocked };
  const needsMapping = obstacle?.choice === 'mapping';
  const warnings = needsMapping ? [] : (report?.warnings ?? []);

  function saveColumns(changes: ColumnMapping): void {
    setIsMapping(false);
    onChoose({ mapping: { ...choices.mapping, ...changes } });
  }

  return (
    <>
      {obstacle && (
        <Notice
          mood={obstacle.choice ? 'accent' : 'loss'}
          message={obstacle.message}
          actions={needsMapping ? [openColumns] : []}
        />
      )}
      <Questions {...props} />
      {warnings.length > 0 && (
        <Column gap="sm">
          {warnings.map((warning, index) => (
            <Notice
              key={warning}
              mood="caution"
              message={warning}
              actions={index === 0 && report?.missingColumns.length ? [openColumns] : []}
            />
          ))}
        </Column>
      )}
      {report && <ReportView report={report} />}
      <Section title="How it is read" gap="none">
        {examples.map((example) => (
          <LedgerRow
            key={example.line}
            label={example.label}
            note={[sizeLine(example), example.event].filter(Boolean).join(' · ')}
            value={example.price === null ? '' : formatMoney(example.price)}
          />
        ))}
        <ListRow
          title="Columns"
          trailing={`${Object.keys(mapping).length} of ${columns.length} used`}
          onPress={openColumns.onPress}
          disabled={isLocked}
        />
      </Section>
      {isMapping && <ColumnsSheet preview={preview} onSave={saveColumns} onClose={() => setIsMapping(false)} />}
    </>
  );
}
