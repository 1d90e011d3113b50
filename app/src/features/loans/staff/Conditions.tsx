import { deleteCondition, saveCondition } from '@flipwright/core/api/loan-staff';
import {
  CONDITION_STATE_LABELS,
  conditionInputSchema,
  DOCUMENT_KIND_LABELS,
  isOpen,
  stillNeeded,
  type Condition,
  type DocumentKind,
} from '@flipwright/core/loans';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import {
  Button,
  Checkbox,
  Choice,
  Column,
  IconButton,
  optionsOf,
  Row,
  Rule,
  Section,
  Select,
  space,
  Text,
  TextField,
  useForm,
} from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { showFile, type FileProps, type FileSheetProps } from './file-changes';

const DOCUMENT_OPTIONS = optionsOf({ '': 'No document', ...DOCUMENT_KIND_LABELS });

function ConditionSheet({ file, condition, onClose }: FileSheetProps & { condition?: Condition }): ReactNode {
  const [target] = useState(() => ({ id: file.id, conditionId: condition?.id ?? newId() }));
  const remove = useApiMutation(deleteCondition, { onSuccess: (changed) => showFile(changed).then(onClose) });
  const form = useForm({
    schema: conditionInputSchema,
    initialValues: (condition ?? { text: '', documentKind: null, state: 'open' }) as Omit<
      Condition,
      'id' | 'createdAt'
    >,
    onSubmit: async (input) => showFile(await call(saveCondition, { ...target, ...input })).then(onClose),
  });
  function chooseDocument(kind: DocumentKind | ''): void {
    const text = form.values.text || (kind && DOCUMENT_KIND_LABELS[kind]);
    void form.setValues({ ...form.values, text, documentKind: kind || null });
  }
  return (
    <FormSheet
      title={condition ? 'Edit condition' : 'New condition'}
      form={form}
      submitLabel="Save condition"
      onClose={onClose}
    >
      <TextField label="What is needed" hint="The borrower sees this." multiline startsShort {...form.field('text')} />
      <Select
        label="Document that answers it"
        options={DOCUMENT_OPTIONS}
        value={form.values.documentKind ?? ''}
        onChange={chooseDocument}
      />
      {condition && <Choice label="State" options={optionsOf(CONDITION_STATE_LABELS)} {...form.field('state')} />}
      {condition && (
        <Button kind="danger" label="Remove condition" busy={remove.isPending} onPress={() => remove.mutate(target)} />
      )}
    </FormSheet>
  );
}

export function Conditions({ file }: FileProps): ReactNode {
  const [editing, setEditing] = useState<{ condition?: Condition } | null>(null);
  const save = useApiMutation(saveCondition, { onSuccess: showFile });
  const disabled = !useIsOnline() || !isOpen(file.status);
  const needs = stillNeeded(file);
  const missing = needs.filter(({ key }) => !file.conditions.some(({ id }) => id === key));

  function hintFor({ id, state }: Condition): string {
    return needs.some(({ key, isSent }) => key === id && isSent)
      ? 'A document has been sent. Check it below.'
      : CONDITION_STATE_LABELS[state];
  }

  return (
    <Section
      title="Conditions"
      gap="none"
      action={
        isOpen(file.status) && (
          <Button
            kind="quiet"
            icon={Plus}
            label="Add"
            spokenLabel="Add a condition"
            disabled={disabled}
            onPress={() => setEditing({})}
          />
        )
      }
    >
      {file.conditions.map((condition) => (
        <Column key={condition.id} gap="none">
          <Row>
            <Column grow>
              <Checkbox
                label={condition.text}
                hint={hintFor(condition)}
                value={condition.state !== 'open'}
                disabled={disabled}
                onChange={(isMet) =>
                  save.mutate({ ...condition, id: file.id, conditionId: condition.id, state: isMet ? 'met' : 'open' })
                }
              />
            </Column>
            <IconButton
              label={`Edit ${condition.text}`}
              icon={Pencil}
              disabled={disabled}
              onPress={() => setEditing({ condition })}
            />
          </Row>
          <Rule />
        </Column>
      ))}
      <Column gap="xs" style={{ paddingTop: space.md }}>
        {file.conditions.length === 0 && <Text tone="inkMuted">No conditions have been set.</Text>}
        {missing.length > 0 && (
          <Text variant="note">{`The borrower is also being asked for: ${missing.map(({ text }) => text).join(', ')}.`}</Text>
        )}
      </Column>
      {editing && <ConditionSheet file={file} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
