import type { CalendarDate } from '@flipwright/core/calendar';
import { DEFAULT_ASSUMPTIONS, newWorksheet, type Worksheet } from '@flipwright/core/deals';
import { addressLabel, subjectOf, type Property } from '@flipwright/core/properties';
import { printable } from '../../infra/command-line';
import { AppError } from '../../infra/errors';
import type { Services } from '../../infra/services';
import { readProperty } from '../../properties/read-property';
import { ensureSampleMarket } from '../../properties/sample/ensure';
import { suggestAddresses } from '../../properties/search-addresses';
import { searchComps } from '../../properties/search-comps';

async function propertyAt(services: Services, address: string): Promise<Property> {
  const known = await readProperty(services, null, { address });
  if (known && !known.isSample) return known;
  // In a data folder that has not been served lately, the sample market is missing or old.
  await ensureSampleMarket(services);
  const property = await readProperty(services, null, { address });
  if (property) return property;
  const candidates = (await suggestAddresses(services, null, address)).map(
    ({ label, isSample }) => `  ${printable(label)}${isSample ? ' (Sample data)' : ''}`,
  );
  const message =
    candidates.length > 0
      ? [`"${address}" does not name exactly one home. Did you mean:`, ...candidates].join('\n')
      : `No record matches "${address}". Load its market with: flipwright import FILE`;
  throw new AppError('not_found', message);
}

/** The worksheet that the analyzer opens for an address, on the shared data. */
export async function openAddress(services: Services, address: string, asOf?: CalendarDate): Promise<Worksheet> {
  const property = await propertyAt(services, address);
  const subject = subjectOf(property);
  if (!subject) {
    const label = printable(addressLabel(property));
    throw new AppError(
      'invalid_input',
      `The record of ${label} lacks its beds, baths, size or home type. Type them in the app.`,
    );
  }
  return newWorksheet(subject, await searchComps(services, null, subject, undefined, asOf), DEFAULT_ASSUMPTIONS);
}
