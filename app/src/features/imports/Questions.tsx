import { DATE_ORDER_LABELS, placeTextSchema, type ImportChoices, type Preview } from '@flipwright/core/imports';
import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, Choice, Column, optionsOf, TextField, useForm } from '@/ui';

export interface QuestionProps {
  preview: Preview;
  choices: ImportChoices;
  onChoose(choices: ImportChoices): void;
  isLocked: boolean;
}

const placeFormSchema = z.object({ place: placeTextSchema });

function PlaceQuestion({ choices, onChoose, isLocked }: QuestionProps): ReactNode {
  const form = useForm({ schema: placeFormSchema, initialValues: { place: choices.place ?? '' }, onSubmit: onChoose });
  return (
    <Column gap="sm">
      <TextField
        label="City or county, and state"
        hint="Such as Milwaukee, WI. Give its file of parcel points the same place."
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.field('place')}
      />
      {form.values.place.trim() !== choices.place && (
        <Button label="Use this place" disabled={isLocked} onPress={form.submit} />
      )}
    </Column>
  );
}

/** What the file leaves open. A question stays once it is answered, so that the answer can be changed. */
export function Questions(props: QuestionProps): ReactNode {
  const { preview, choices, onChoose, isLocked } = props;
  const isAsked = (choice: keyof ImportChoices): boolean =>
    preview.obstacle?.choice === choice || choices[choice] !== undefined;
  const lacksHomeType = preview.obstacle?.choice !== 'mapping' && preview.report?.missingColumns.includes('home type');
  return (
    <>
      {isAsked('place') && <PlaceQuestion {...props} />}
      {isAsked('dateOrder') && (
        <Choice
          label="Order of the dates"
          options={optionsOf(DATE_ORDER_LABELS)}
          value={choices.dateOrder ?? null}
          onChange={(dateOrder) => onChoose({ dateOrder })}
          disabled={isLocked}
        />
      )}
      {(lacksHomeType || isAsked('homeType')) && (
        <Choice
          label="Home type, if all are the same"
          options={[...optionsOf(HOME_TYPE_LABELS), { value: 'mixed', label: 'Mixed or unknown' } as const]}
          value={choices.homeType ?? 'mixed'}
          onChange={(homeType) => onChoose({ homeType: homeType === 'mixed' ? undefined : homeType })}
          disabled={isLocked}
        />
      )}
    </>
  );
}
