import type { CommentForm, PostForm } from '@flipwright/core/community';
import type { ReactNode } from 'react';
import { NumberField, Select, STATE_OPTIONS, TextField, type Form } from '@/ui';

export function PostFields({ form, isDeal }: { form: Form<PostForm>; isDeal: boolean }): ReactNode {
  return (
    <>
      <TextField
        label="Your question"
        placeholder={isDeal ? 'Is my ARV too hopeful?' : undefined}
        {...form.field('title')}
      />
      <TextField label="Details (optional)" multiline {...form.field('body')} />
      <Select label="State" options={STATE_OPTIONS} {...form.field('state')} />
    </>
  );
}

export function CommentFields({ form, takesArv }: { form: Form<CommentForm>; takesArv: boolean }): ReactNode {
  return (
    <>
      <TextField label="Your reply" multiline {...form.field('body')} />
      {takesArv && <NumberField label="My ARV would be (optional)" kind="money" {...form.field('arv')} />}
    </>
  );
}
