import { calendarDateOf, calendarDateSchema } from '@flipwright/core/calendar';
import { scoreComp } from '@flipwright/core/comps';
import { MAX_TYPED_COMPS } from '@flipwright/core/deals';
import { formatMoney, numberBetween, priceSchema } from '@flipwright/core/money';
import { homeFactsSchema, MIN_USABLE_PRICE, MIN_USABLE_SQFT } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { newId } from '@/api/new-id';
import { Columns, DateField, Notice, NumberField, TextField, useForm } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { useAnalyzer, useWorksheet } from '../store';

const typedSaleSchema = homeFactsSchema.pick({ beds: true, baths: true }).extend({
  address: z.string().trim().min(1, 'Enter the address.').max(200, 'Use at most 200 characters.'),
  salePrice: priceSchema.min(MIN_USABLE_PRICE, `A comp sold for ${formatMoney(MIN_USABLE_PRICE)} or more.`),
  saleDate: calendarDateSchema.refine((date) => date <= calendarDateOf(new Date()), 'A comp has already sold.'),
  sqft: homeFactsSchema.shape.sqft.min(MIN_USABLE_SQFT, `A comp has ${MIN_USABLE_SQFT} square feet or more.`),
  distanceMi: numberBetween(0, 100),
});

type TypedSale = Record<'salePrice' | 'sqft' | 'beds' | 'baths' | 'distanceMi', number | null> & {
  address: string;
  saleDate: string | null;
};

export function TypedCompSheet({ onClose }: { onClose(): void }): ReactNode {
  const { change } = useAnalyzer();
  const { subject, compSet, typedComps } = useWorksheet();
  const isFull = typedComps.length >= MAX_TYPED_COMPS;
  const initialValues: TypedSale = {
    address: '',
    salePrice: null,
    saleDate: null,
    sqft: null,
    beds: subject.beds,
    baths: subject.baths,
    distanceMi: null,
  };
  const form = useForm({
    schema: typedSaleSchema,
    initialValues,
    onSubmit(sale) {
      const unknowns = { lat: null, lng: null, lotSqft: null, yearBuilt: null };
      const worked = { pricePerSqft: sale.salePrice / sale.sqft, score: scoreComp(subject, sale, compSet.asOf) };
      change({
        typedComps: [
          ...typedComps,
          {
            ...sale,
            ...unknowns,
            ...worked,
            propertyId: `typed_${newId()}`,
            homeType: subject.homeType,
            isTyped: true,
          },
        ],
      });
      onClose();
    },
  });

  return (
    <FormSheet title="Add a comp" form={form} submitLabel="Add comp" cannotSubmit={isFull} onClose={onClose}>
      <Notice
        message={
          isFull
            ? `A deal holds up to ${MAX_TYPED_COMPS} comps of your own.`
            : 'A closed sale that you know of, never an asking price. It stays private, and filters do not hide it.'
        }
      />
      <TextField label="Comp's address" autoComplete="off" {...form.field('address')} />
      <Columns>
        <NumberField label="Sale price" kind="money" {...form.field('salePrice')} />
        <DateField label="Sale date" {...form.field('saleDate')} />
      </Columns>
      <Columns>
        <NumberField label="Square feet" kind="whole" {...form.field('sqft')} />
        <NumberField label="Distance" suffix="miles" {...form.field('distanceMi')} />
      </Columns>
      <Columns>
        <NumberField label="Beds" kind="whole" {...form.field('beds')} />
        <NumberField label="Baths" {...form.field('baths')} />
      </Columns>
    </FormSheet>
  );
}
