import { getLender } from '@flipwright/core/api/loan-products';
import { changeStatus } from '@flipwright/core/api/loan-staff';
import {
  applicationStatusSchema,
  COMMON_DECLINE_REASONS,
  declineReasonsSchema,
  MAX_DECLINE_REASONS,
  moveObstacle,
  staffMovesFrom,
  STATUS_LABELS,
  stillNeeded,
  type ApplicationStatus,
} from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { call } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { Checkbox, Choice, Column, Field, Notice, showToast, TextField, useForm, type Form } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { showFile, type FileSheetProps } from './file-changes';

const APPROVAL_EFFECT = 'The borrower is told, and can download a letter with the latest terms.';
const MOVES: Partial<Record<ApplicationStatus, { verb: string; effect: string }>> = {
  in_review: { verb: 'Return to review', effect: 'The borrower is told, and can no longer download the letter.' },
  pre_approved: { verb: 'Pre-approve', effect: APPROVAL_EFFECT },
  conditionally_approved: { verb: 'Approve with conditions', effect: APPROVAL_EFFECT },
  funded: { verb: 'Mark funded', effect: 'This is final, and the borrower is told.' },
  declined: { verb: 'Decline', effect: 'This is final. The borrower gets a notice with these reasons, word for word.' },
};

interface Values {
  status: ApplicationStatus | null;
  ticked: string[];
  ownReason: string;
}

const moveSchema = z
  .object({ status: applicationStatusSchema, ticked: z.array(z.string()), ownReason: z.string().trim() })
  .transform(({ status, ticked, ownReason }, context) => {
    if (status !== 'declined') return { status };
    const reasons = [...ticked, ownReason].filter(Boolean);
    for (const { message, path } of declineReasonsSchema.safeParse(reasons).error?.issues ?? [])
      context.addIssue({ code: 'custom', message, path: [path.length > 0 ? 'ownReason' : 'ticked'] });
    return { status, reasons };
  });

function DeclineReasons({ form }: { form: Form<Values> }): ReactNode {
  const { value: ticked, onChange, error } = form.field('ticked');
  return (
    <>
      <Field label={`The main reasons, up to ${MAX_DECLINE_REASONS}`}>
        {error && <Notice mood="loss" message={error} />}
        <Column gap="none">
          {COMMON_DECLINE_REASONS.map((reason) => (
            <Checkbox
              key={reason}
              label={reason}
              value={ticked.includes(reason)}
              disabled={ticked.length >= MAX_DECLINE_REASONS && !ticked.includes(reason)}
              onChange={(isOn) => onChange(isOn ? [...ticked, reason] : ticked.filter((other) => other !== reason))}
            />
          ))}
        </Column>
      </Field>
      <TextField label="Another specific reason" {...form.field('ownReason')} />
    </>
  );
}

export function StatusSheet({
  file,
  suggested,
  onClose,
}: FileSheetProps & { suggested: ApplicationStatus | null }): ReactNode {
  // The status that the choice was made from, so that the server refuses it if the file has since moved on.
  const [from] = useState(file.status);
  // Funding cannot be undone, so a double tap must not be enough for it.
  const [isPaidOut, setIsPaidOut] = useState(false);
  const hasNoLender = useApiQuery(getLender, {}).data?.lender === null;
  const form = useForm({
    schema: moveSchema,
    initialValues: { status: suggested, ticked: [], ownReason: '' } as Values,
    async onSubmit(move) {
      await showFile(await call(changeStatus, { id: file.id, from, ...move }));
      onClose();
      showToast(`Now ${STATUS_LABELS[move.status].toLowerCase()}.`);
    },
  });
  const { status, ticked, ownReason } = form.values;
  const move = status && MOVES[status];
  const obstacle =
    status === 'declined' && hasNoLender
      ? 'The notice needs the lender’s details. An administrator must enter them first.'
      : status && moveObstacle(from, status, file.terms[0]);
  const outstanding = status === 'funded' ? stillNeeded(file).map(({ text }) => text) : [];

  return (
    <FormSheet
      title={`Change status: ${file.borrowerName}`}
      form={{ ...form, dirty: ticked.length > 0 || ownReason !== '' }}
      submitLabel={move?.verb ?? 'Change status'}
      isDestructive={status === 'declined'}
      cannotSubmit={!!obstacle || (status === 'funded' && !isPaidOut)}
      onClose={onClose}
    >
      <Choice
        label="New status"
        options={staffMovesFrom(from).map((value) => ({ value, label: STATUS_LABELS[value] }))}
        hint={move?.effect}
        {...form.field('status')}
      />
      {obstacle ? (
        <Notice mood="caution" message={obstacle} />
      ) : (
        status === 'declined' && <DeclineReasons form={form} />
      )}
      {outstanding.length > 0 && <Notice mood="caution" title="Still outstanding" items={outstanding} />}
      {status === 'funded' && !obstacle && (
        <Checkbox label="The money has gone out" value={isPaidOut} onChange={setIsPaidOut} />
      )}
    </FormSheet>
  );
}
