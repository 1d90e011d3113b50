import { deleteDraft, getApplication, listApplications, submitApplication } from '@flipwright/core/api/loans';
import { calendarDateOf } from '@flipwright/core/calendar';
import {
  answerErrors,
  submissionSchema,
  type AnswerErrors,
  type AnswerName,
  type Answers,
  type Application,
} from '@flipwright/core/loans';
import { useEffect } from 'react';
import { ApiError, call } from '@/api/client';
import { forget } from '@/api/queries';
import { useAction } from '@/ui/actions';
import { confirm, goBack, showToast, useForm, type FieldBinding, type Form } from '@/ui';
import { showApplication } from '../use-applications';
import { useAutosave, type SaveState } from './use-autosave';

export interface Draft {
  application: Application;
  form: Form<Answers>;
  /** A field whose changes save themselves. */
  field<Name extends AnswerName>(name: Name): FieldBinding<Answers[Name]>;
  /** All that must be put right, whether or not it is shown yet. */
  errors: AnswerErrors;
  saveState: SaveState;
  remove(): Promise<void>;
}

function asFormError(error: unknown): unknown {
  if (!(error instanceof ApiError)) return error;
  const fields = Object.entries(error.fields).map(([path, message]) => [path.replace('answers.', ''), message]);
  if (fields[0]) showToast(fields[0][1] ?? error.message, { tone: 'loss' });
  return new ApiError(error.code, error.message, Object.fromEntries(fields));
}

export function useDraft(application: Application): Draft {
  const { id, kind, answers } = application;
  const today = calendarDateOf(new Date());
  const { saver, saveState } = useAutosave(id);
  const form = useForm({
    schema: submissionSchema(kind, today),
    initialValues: answers,
    async onSubmit(reviewed) {
      const submitted = await call(submitApplication, { id, answers: reviewed }).catch((error: unknown) => {
        throw asFormError(error);
      });
      await saver.discard();
      await showApplication(submitted);
    },
  });

  // Answers from another device come in, but never over what was typed here.
  const { setValues } = form;
  useEffect(() => void setValues({ ...answers, ...saver.unsaved }), [answers, saver, setValues]);

  const removal = useAction(
    async () => {
      await call(deleteDraft, { id });
      await saver.discard();
      await forget(getApplication, { id });
    },
    { refreshes: [listApplications], onSuccess: () => goBack('/loans') },
  );

  return {
    application,
    form,
    errors: answerErrors(kind, form.values, today),
    saveState,
    field(name) {
      const binding = form.field(name);
      const onChange: typeof binding.onChange = (value) => {
        saver.change(name, value);
        binding.onChange(value);
      };
      return { ...binding, onChange };
    },
    async remove() {
      const message = 'Its answers and documents will be gone for good.';
      if (await confirm({ title: 'Delete this draft?', message, confirmLabel: 'Delete', isDestructive: true }))
        removal.mutate();
    },
  };
}
