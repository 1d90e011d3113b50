import { editComment, editPost, reportEntry } from '@flipwright/core/api/community';
import {
  commentFormSchema,
  postFormSchema,
  REPORT_REASON_LABELS,
  reportFormSchema,
  type Comment,
  type CommentForm,
  type Post,
  type PostForm,
  type ReportReason,
} from '@flipwright/core/community';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { Choice, optionsOf, showToast, TextField, useForm } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { CommentFields, PostFields } from './fields';
import { showThread } from './thread-changes';

export function EditPostSheet({
  post: { id, title, body, state, deal },
  onClose,
}: {
  post: Post;
  onClose(): void;
}): ReactNode {
  const form = useForm({
    schema: postFormSchema,
    initialValues: { title, body, state } as PostForm,
    onSubmit: async (words) => showThread(await call(editPost, { id, ...words })).then(onClose),
  });
  return (
    <FormSheet title="Edit your post" form={form} submitLabel="Save" onClose={onClose}>
      <PostFields form={form} isDeal={deal !== null} />
    </FormSheet>
  );
}

export function EditCommentSheet({
  comment: { id, body, arv },
  takesArv,
  onClose,
}: {
  comment: Comment;
  takesArv: boolean;
  onClose(): void;
}): ReactNode {
  const form = useForm<CommentForm, typeof commentFormSchema>({
    schema: commentFormSchema,
    initialValues: { body, arv },
    onSubmit: async (words) => showThread(await call(editComment, { id, ...words })).then(onClose),
  });
  return (
    <FormSheet title="Edit your reply" form={form} submitLabel="Save" onClose={onClose}>
      <CommentFields form={form} takesArv={takesArv} />
    </FormSheet>
  );
}

export function ReportSheet({ id, onClose }: { id: string; onClose(): void }): ReactNode {
  const form = useForm({
    schema: reportFormSchema,
    initialValues: { reason: null as ReportReason | null, note: '' },
    async onSubmit(report) {
      await call(reportEntry, { id, ...report });
      onClose();
      showToast('Reported. A moderator will look at it.');
    },
  });
  return (
    <FormSheet title="Report" form={form} submitLabel="Send report" onClose={onClose}>
      <Choice label="What is wrong?" options={optionsOf(REPORT_REASON_LABELS)} {...form.field('reason')} />
      <TextField
        label="Anything to add (optional)"
        hint="The author is not told who reported them."
        {...form.field('note')}
      />
    </FormSheet>
  );
}
