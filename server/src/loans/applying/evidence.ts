import { arvFromComps } from '@flipwright/core/comps';
import { usesSampleData, type Worksheet } from '@flipwright/core/deals';
import { hasPoint } from '@flipwright/core/geo';
import type { RecordEvidence } from '@flipwright/core/loans';
import { addressLabel, homeKeys, subjectOf, type Property, type Subject } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import { readProperty } from '../../properties/read-property';
import { searchComps } from '../../properties/search-comps';

const doorOf = ({ address }: Pick<Subject, 'address'>): string | null =>
  homeKeys({ parcelId: null, address }).addressKey;

/** The loan is for the address, so the worksheet's id counts only if it names that home. */
async function sharedRecordOf(services: Services, subject: Subject): Promise<Property | null> {
  const named = subject.propertyId === null ? null : await readProperty(services, null, { id: subject.propertyId });
  const isAtAddress =
    named && doorOf(named) === doorOf(subject) && named.city === subject.city && named.state === subject.state;
  return isAtAddress ? named : readProperty(services, null, { address: addressLabel(subject) });
}

/** Reads no file of the borrower's, as they could have made it up. */
export async function gatherEvidence(services: Services, worksheet: Worksheet): Promise<RecordEvidence> {
  const { subject, compSet } = worksheet;
  const property = await sharedRecordOf(services, subject);
  const record = property && property.isSample === usesSampleData(worksheet) ? property : null;
  const recordedHome = record && subjectOf(record);
  const placed =
    record && hasPoint(record) ? { ...subject, propertyId: record.id, lat: record.lat, lng: record.lng } : subject;
  const home = recordedHome ?? placed;
  const usual = await searchComps(services, null, home);
  const { comps } = await searchComps(services, null, placed, compSet.appliedFilters, compSet.asOf);
  // Invented sales never speak for a real home.
  const isUsable = !usual.isSample || usesSampleData(worksheet);
  return {
    recordedHome,
    arvOnRecord: isUsable ? arvFromComps(usual.comps, home.sqft) : null,
    comps: isUsable ? comps : [],
  };
}
