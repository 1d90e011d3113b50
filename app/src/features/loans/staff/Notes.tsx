import { addNote } from '@flipwright/core/api/loan-staff';
import { formatTimestamp } from '@flipwright/core/calendar';
import { MAX_MESSAGE_LENGTH } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import { onSessionEnd } from '@/api/session';
import { Button, Column, ListRow, Row, TextField } from '@/ui';
import { showFile, type FileProps } from './file-changes';

/** By application, so moving through the queue loses nothing. */
const unsaved = proxy<Record<string, { body: string; noteId: string }>>({});
onSessionEnd(() => Object.keys(unsaved).forEach((id) => delete unsaved[id]));

export function Notes({ file }: FileProps): ReactNode {
  const isOnline = useIsOnline();
  const key = file.id;
  const draft = useSnapshot(unsaved, { sync: true })[key];
  const add = useApiMutation(addNote, {
    onSuccess(changed, { noteId }) {
      if (unsaved[key]?.noteId === noteId) delete unsaved[key];
      return showFile(changed);
    },
  });
  return (
    <Column gap="sm">
      <TextField
        label="Private note"
        hint="Only staff see notes. They stay on the record and cannot be edited."
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft?.body ?? ''}
        onChange={(body) => void (unsaved[key] = { body, noteId: newId() })}
      />
      <Row justify="flex-end">
        <Button
          label="Add note"
          busy={add.isPending}
          disabled={!isOnline || !draft?.body.trim()}
          onPress={() => draft && add.mutate({ id: file.id, ...draft })}
        />
      </Row>
      <Column gap="none">
        {file.notes.map(({ id, body, authorName, writtenAt }) => (
          <ListRow key={id} title={body} detail={`${authorName} · ${formatTimestamp(writtenAt)}`} />
        ))}
      </Column>
    </Column>
  );
}
