import { largestSqft, type BuyBox } from '@flipwright/core/leads';
import { formatMoney, formatNumber } from '@flipwright/core/money';
import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Button,
  Choice,
  Columns,
  MultiChoice,
  NumberField,
  optionsOf,
  Section,
  Text,
  type Form,
  type Option,
} from '@/ui';

const atLeast = (...counts: number[]): Option<number>[] =>
  counts.map((value) => ({ value, label: value === 0 ? 'Any' : `${value}+` }));
const [BEDS, BATHS] = [atLeast(0, 2, 3, 4, 5), atLeast(0, 1.5, 2, 2.5, 3)];
const HOME_TYPES = optionsOf(HOME_TYPE_LABELS);

function SizeCap({ box }: { box: BuyBox }): ReactNode {
  const sqft = box.maxRehab === null ? null : largestSqft(box);
  if (sqft === null || Number.isNaN(sqft)) return null;
  return (
    <Text variant="note" tone="ink">
      {formatMoney(box.maxRehab)} at ${box.rehabPerSqft} per sqft leaves out homes over {formatNumber(sqft)} sqft.
    </Text>
  );
}

export function LimitFields({ form }: { form: Form<BuyBox> }): ReactNode {
  const assumptions = <Button kind="quiet" label="My assumptions" onPress={() => router.push('/assumptions')} />;
  return (
    <>
      <Section title="Homes">
        <Columns>
          <NumberField label="Lowest price" kind="money" blankMeans={0} {...form.field('priceMin')} />
          <NumberField label="Highest price" kind="money" {...form.field('priceMax')} />
        </Columns>
        <Choice label="Beds" options={BEDS} {...form.field('bedsMin')} />
        <Choice label="Baths" options={BATHS} {...form.field('bathsMin')} />
        <MultiChoice
          label="Home types"
          hint="With none chosen, any type counts."
          options={HOME_TYPES}
          {...form.field('homeTypes')}
        />
      </Section>
      <Section title="Returns" action={assumptions}>
        <Columns>
          <NumberField label="Minimum ROI" suffix="%" blankMeans={0} {...form.field('minRoiPct')} />
          <NumberField label="Minimum profit" kind="money" blankMeans={0} {...form.field('minProfit')} />
        </Columns>
        <Columns>
          <NumberField label="Maximum rehab" kind="money" {...form.field('maxRehab')} />
          <NumberField label="Rehab per sqft" prefix="$" {...form.field('rehabPerSqft')} />
        </Columns>
        <SizeCap box={form.values} />
      </Section>
    </>
  );
}
