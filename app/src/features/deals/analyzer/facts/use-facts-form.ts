import { splitFullAddress } from '@flipwright/core/addresses';
import { geocode, getZipCenter } from '@flipwright/core/api/properties';
import { hasPoint, parseZip, pointSchema, zipSchema, type Point } from '@flipwright/core/geo';
import { addressLabel, homeFactsSchema, type HomeType, type Property, type Subject } from '@flipwright/core/properties';
import { z } from 'zod';
import { apiQuery, queryClient, useApiQuery } from '@/api/queries';
import { useDebounced, useForm, type Form } from '@/ui';

/** What is known of a home before its facts are typed. */
type KnownHome = Partial<Omit<Property, 'id' | 'source'> & Pick<Subject, 'propertyId' | 'isApproximate'>>;

const factsFormSchema = homeFactsSchema.omit({ lotSqft: true }).extend({
  fullAddress: z.string().trim().max(200, 'Use at most 200 characters.'),
  zip: z.union([z.literal(''), zipSchema], 'Enter a five-digit ZIP code.'),
  pin: pointSchema.nullable(),
});

type FactsValues = Record<'beds' | 'baths' | 'sqft' | 'yearBuilt', number | null> & {
  fullAddress: string;
  zip: string;
  homeType: HomeType | null;
  pin: Point | null;
};

export interface FactsForm {
  form: Form<FactsValues>;
  /** False when the record has the home's point, which stays. */
  needsPlacing: boolean;
}

export function useFactsForm(known: KnownHome, onDone: (subject: Subject) => void): FactsForm {
  const { address = '', city = null, state = null, lat = null, lng = null, propertyId = null } = known;
  const point = { lat, lng };
  const pin = hasPoint(point) && !known.isApproximate ? { lat: point.lat, lng: point.lng } : null;
  const { beds = null, baths = null, sqft = null, yearBuilt = null, homeType = 'single_family' } = known;
  const initialValues: FactsValues = {
    fullAddress: addressLabel({ address, city, state }),
    zip: known.zip ?? '',
    beds,
    baths,
    sqft,
    yearBuilt,
    homeType,
    pin,
  };

  const form = useForm({
    schema: factsFormSchema.refine(({ fullAddress }) => propertyId !== null || fullAddress !== '', {
      path: ['fullAddress'],
      message: 'Enter the address.',
    }),
    initialValues,
    async onSubmit({ fullAddress, zip: typedZip, pin: placed, ...facts }) {
      const place =
        fullAddress === initialValues.fullAddress ? { address, city, state, zip: null } : splitFullAddress(fullAddress);
      const zip = typedZip || place.zip;
      const center =
        !placed && zip
          ? (await queryClient.fetchQuery(apiQuery(getZipCenter, { zip })).catch(() => null))?.center
          : null;
      const { lotSqft = null, lastSalePrice = null, lastSaleDate = null, listing = null, isSample = false } = known;
      const position = placed ?? center ?? { lat: null, lng: null };
      onDone({
        ...facts,
        ...place,
        ...position,
        zip,
        propertyId,
        lotSqft,
        lastSalePrice,
        lastSaleDate,
        listing,
        isSample,
        isApproximate: !!center,
      });
    },
  });
  return { form, needsPlacing: propertyId === null || pin === null };
}

const TYPING_PAUSE_MS = 300;

/** Where to open the map: on the same street if it is on record, else in the ZIP code, else in the city. */
export function useMapStart({ fullAddress, zip }: FactsValues): {
  start: (Point & { miles: number }) | null;
  hasZipCenter: boolean;
} {
  const { address, city, state, zip: addressZip } = splitFullAddress(useDebounced(fullAddress, TYPING_PAUSE_MS));
  const wantedZip = parseZip(zip) ?? addressZip ?? '';
  const street = addressLabel({ address: address.replace(/^\d\S*\s+/, ''), city, state });
  const town = addressLabel({ address: '', city, state });
  const center = useApiQuery(getZipCenter, { zip: wantedZip }, { enabled: wantedZip !== '' }).data?.center;
  const onStreet = useApiQuery(geocode, { q: street }, { enabled: town !== '' }).data?.results.find(hasPoint);
  const inTown = useApiQuery(geocode, { q: town }, { enabled: town !== '' }).data?.results.find(hasPoint);
  const start =
    (onStreet && { ...onStreet, miles: 0.75 }) ??
    (center && { ...center, miles: 1.5 }) ??
    (inTown && { ...inTown, miles: 5 }) ??
    null;
  return { start, hasZipCenter: !!center };
}
