import { listRehabTemplates, saveRehabTemplate } from '@flipwright/core/api/deal-templates';
import { rehabTemplateSchema, type Worksheet } from '@flipwright/core/deals';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { newId } from '@/api/new-id';
import { refresh, useApiQuery } from '@/api/queries';
import { Button, Notice, Sheet, showToast, TextField, useForm } from '@/ui';

const nameSchema = rehabTemplateSchema.pick({ name: true });

export function SaveTemplateSheet({
  worksheet: { rehab, subject },
  onClose,
}: {
  worksheet: Worksheet;
  onClose(): void;
}): ReactNode {
  const isOnline = useIsOnline();
  const [freshId] = useState(newId);
  const templates = useApiQuery(listRehabTemplates, {}, { offline: true }).data?.templates;
  const namesake = (name: string): string | undefined =>
    templates?.find((template) => template.name === name.trim())?.id;
  const form = useForm({
    schema: nameSchema,
    initialValues: { name: '' },
    async onSubmit({ name }) {
      const sizedFor = { sqft: subject.sqft, baths: subject.baths };
      await call(saveRehabTemplate, {
        id: namesake(name) ?? freshId,
        name,
        items: rehab.items,
        contingencyPct: rehab.contingencyPct,
        sizedFor,
      });
      void refresh(listRehabTemplates);
      onClose();
      showToast('Template saved.');
    },
  });
  const replaces = namesake(form.values.name) !== undefined;
  const footer = (
    <Button
      kind="primary"
      label={replaces ? 'Replace template' : 'Save template'}
      busy={form.isSubmitting}
      disabled={!isOnline}
      onPress={form.submit}
    />
  );
  return (
    <Sheet title="Save as template" onClose={onClose} footer={footer}>
      <TextField
        label="Template name"
        hint="Lines priced per sqft or per bath will follow the next home's size."
        autoFocus
        onSubmitEditing={replaces ? undefined : form.submit}
        {...form.field('name')}
      />
      {replaces && <Notice mood="caution" message="You have a template with this name. Saving replaces it." />}
      {!isOnline && <Notice mood="caution" message="Saving a template needs a connection." />}
    </Sheet>
  );
}
