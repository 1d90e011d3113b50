import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { findComps, geocode, getProperty } from '@flipwright/core/api/properties';
import { addDays } from '@flipwright/core/calendar';
import { arvFromComps, defaultFilters, selectComps, type CompSubject, type SaleFinder } from '@flipwright/core/comps';
import { subjectOf } from '@flipwright/core/properties';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readRecords } from '../../imports/records/read-records';
import type { TestUser } from '../../testing/client';
import { seedMarket } from '../../testing/market';
import { openTestServer, type TestServer } from '../../testing/server';
import { findPropertyId } from '../find-property-id';
import { findScope } from '../scope';
import { saleFinder } from '../search-comps';

const DATA = fileURLToPath(new URL('../../../../../shared/data/', import.meta.url));
const EVERY_NTH_CASE = 25;

async function recordsIn(file: string) {
  const records = [];
  for await (const { record } of readRecords(DATA + file)) records.push(record);
  return records;
}

describe.skipIf(!existsSync(DATA))('Milwaukee', () => {
  let server: TestServer;
  let member: TestUser;

  beforeAll(async () => {
    server = await openTestServer();
    member = await server.addUser();
    await seedMarket(
      server,
      (await recordsIn('markets/milwaukee.csv')).filter((record) => record !== null),
    );
  }, 60_000);
  afterAll(() => server.close());

  test('"3209 south 55th" has 95 comps and an ARV of $247,955', async () => {
    const subject = subjectOf(await member.call(getProperty, { address: '3209 south 55th' }))!;
    const { comps, asOf, isDated } = await member.call(findComps, { subject });
    expect([comps.length, arvFromComps(comps, subject.sqft), asOf, isDated]).toEqual([95, 247_955, '2022-12-30', true]);
  });

  test.each([
    ['3209 S. 55th St., Milwaukee, WI', '3209 S 55TH ST'],
    ['s 55th st 3209', '3209 S 55TH ST'],
    ['2109 e kenwod', '2109 E KENWOOD BL'],
    ['108 w wells apt 4b', '108 W WELLS ST, Unit 4B'],
  ])('"%s" is suggested first', async (q, address) => {
    expect((await member.call(geocode, { q })).results[0]?.label).toBe(`${address}, Milwaukee WI`);
  });

  test('stored sales give the ARVs of the scored cases', async () => {
    const cases = parse<Record<string, string>>(readFileSync(`${DATA}cases/milwaukee.csv`), { columns: true });
    const records = await recordsIn('cases/milwaukee.csv');
    const misses = [];
    for (let index = 0; index < cases.length; index += EVERY_NTH_CASE) {
      const [{ asOf, compArv, address }, record] = [cases[index]!, records[index]!];
      const subject = { ...record, propertyId: await findPropertyId(server.services, null, record) } as CompSubject;
      const findSales = saleFinder(server.services, await findScope(server.services, null, subject), subject);
      // A case is valued from the sales before its day.
      const findEarlier: SaleFinder = (query) => findSales({ ...query, to: addDays(query.to, -1) });
      const { comps } = await selectComps(subject, defaultFilters(subject.homeType), asOf!, findEarlier);
      const arv = arvFromComps(comps, subject.sqft);
      if (Math.abs((arv ?? 0) - Number(compArv)) > 1) misses.push({ address, asOf, arv, compArv });
    }
    // The cases take the lower of two prices that a home fetched on one day, which moves about 3 ARVs in 1,000.
    expect(misses.length).toBeLessThanOrEqual((0.01 * cases.length) / EVERY_NTH_CASE);
  }, 60_000);
});
