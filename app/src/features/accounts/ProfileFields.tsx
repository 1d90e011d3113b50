import type { ReactNode } from 'react';
import { Columns, NumberField, Select, STATE_OPTIONS, TextField, type FieldBinding } from '@/ui';

interface Props {
  name: FieldBinding<string>;
  state: FieldBinding<string | null>;
  flips: FieldBinding<number | null>;
}

export function ProfileFields({ name, state, flips }: Props): ReactNode {
  return (
    <>
      <TextField label="Name" autoComplete="name" autoCapitalize="words" {...name} />
      <Columns>
        <Select<string> label="State" options={STATE_OPTIONS} {...state} />
        <NumberField label="Flips done" kind="whole" blankMeans={0} {...flips} />
      </Columns>
    </>
  );
}
