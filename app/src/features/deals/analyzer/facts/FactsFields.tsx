import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import { useMemo, useState, type ReactNode } from 'react';
import type { MapPin } from '@/ui/map/types';
import { CAN_SHOW_MAP, PinMap } from '@/ui/map/PinMap';
import { Choice, Column, Columns, NumberField, optionsOf, Text, TextField } from '@/ui';
import { useMapStart, type FactsForm } from './use-facts-form';

export const HOME_TYPE_OPTIONS = optionsOf(HOME_TYPE_LABELS);

function PlaceOnMap({ form }: Pick<FactsForm, 'form'>): ReactNode {
  const { value: pin, onChange } = form.field('pin');
  const [earlierPlace] = useState(pin && { ...pin, miles: 0.5 });
  const { start, hasZipCenter } = useMapStart(form.values);
  const pins = useMemo<MapPin[]>(
    () => (pin ? [{ ...pin, id: 'home', text: 'Home', label: 'The home', kind: 'subject' }] : []),
    [pin],
  );
  const focus = earlierPlace ?? start;
  if (!focus || !CAN_SHOW_MAP)
    return (
      <Text variant="note">
        Comps are found around the center of the ZIP code. With no sales on record there, you can type your own.
      </Text>
    );
  const withoutPin = hasZipCenter
    ? 'Otherwise the center of the ZIP code is used.'
    : 'Otherwise no comps can be found for it.';
  return (
    <Column gap="xs">
      <PinMap label="Map for placing the home" height={220} focus={focus} pins={pins} onPressMap={onChange} />
      <Text variant="note">
        {pin ? 'Tap the map to move the pin.' : `Tap the map where the home is. ${withoutPin}`}
      </Text>
    </Column>
  );
}

export function FactsFields({ form, needsPlacing }: FactsForm): ReactNode {
  return (
    <Column gap="lg">
      {needsPlacing && (
        <>
          <TextField label="Street, city and state" autoComplete="off" {...form.field('fullAddress')} />
          <TextField label="ZIP code" inputMode="numeric" maxLength={10} {...form.field('zip')} />
        </>
      )}
      <Columns>
        <NumberField label="Beds" kind="whole" {...form.field('beds')} />
        <NumberField label="Baths" {...form.field('baths')} />
      </Columns>
      <Columns>
        <NumberField label="Square feet" kind="whole" {...form.field('sqft')} />
        <NumberField label="Year built" kind="whole" hint="Optional" {...form.field('yearBuilt')} />
      </Columns>
      <Choice label="Home type" options={HOME_TYPE_OPTIONS} {...form.field('homeType')} />
      {needsPlacing && <PlaceOnMap form={form} />}
    </Column>
  );
}
