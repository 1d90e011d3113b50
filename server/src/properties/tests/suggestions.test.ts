import { geocode, getProperty } from '@flipwright/core/api/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestUser } from '../../testing/client';
import { home, milesNorth, seedMarket } from '../../testing/market';
import { openTestServer, type TestServer } from '../../testing/server';

// prettier-ignore
const ADDRESSES = [
  '4417 S 55TH ST', '4417 N 55TH ST', '4417 S 550TH ST', '4417 S 5TH ST', '2260 E FENWOOD BL', '310 W DELLS ST, Unit 4A',
  '310 W DELLS ST, Unit 4B', '310 W DELLS ST, Unit 4B2', '208 Oak St', '208 1/2 Oak St', '9 Pine St Apt 15E', '9 Pine St E',
  '40 South St E', '40 E South St', '40 S East St', "6 O'Neil Ct", '3136-3138 N Hazlett Av', '88 Broadway', '1 Main St',
  '70 Martin Luther King Jr Dr', '12 Ash Hill Rd', '12 Ash Mill Rd', '77 Esplanade',
];
let server: TestServer;
let member: TestUser;

beforeAll(async () => {
  server = await openTestServer();
  member = await server.addUser();
  const salem = home({ address: '1 Main St', city: 'Salem', state: 'OR', zip: '97301', ...milesNorth(90) });
  const unnumbered = [900, 1100].map((sqft) => home({ address: '3 Tower Pl', parcelId: `${sqft}`, sqft }));
  const placeless = home({ address: '77 Esplanade St', city: null, zip: null, ...milesNorth(40) });
  await seedMarket(server, [placeless, ...unnumbered, ...ADDRESSES.map((address) => home({ address })), salem]);
});
afterAll(() => server.close());

const suggested = async (q: string) =>
  (await member.call(geocode, { q })).results.map(({ label }) => label.replace(', Larkfield OH', ''));

test.each([
  ['4417 south 55th street', '4417 S 55TH ST'],
  ['4417 S. 55th St., Larkfield, OH', '4417 S 55TH ST'],
  ['4417 s 55th st larkfield ohio 43999-1234', '4417 S 55TH ST'],
  ['s 55th st 4417', '4417 S 55TH ST'],
  ['2260 E Fenwood Blvd', '2260 E FENWOOD BL'],
  ['2260 e fenwod', '2260 E FENWOOD BL'],
  ['2260 fnewood', '2260 E FENWOOD BL'],
  ['2260', '2260 E FENWOOD BL'],
  ['fenwod', '2260 E FENWOOD BL'],
  ['310 W Dells St #4B', '310 W DELLS ST, Unit 4B'],
  ['310 w dells apt 4b', '310 W DELLS ST, Unit 4B'],
  ['310 w dells 4b', '310 W DELLS ST, Unit 4B'],
  ['208 Oak St', '208 Oak St'],
  ['9 Pine St Apt 15E', '9 Pine St Apt 15E'],
  ['9 Pine St E', '9 Pine St E'],
  ['40 South St E', '40 South St E'],
  ['40 east south st', '40 E South St'],
  ["O'Neil", "6 O'Neil Ct"],
  ['3138 hazlett', '3136-3138 N Hazlett Av'],
  ['88 Broadway St', '88 Broadway'],
  ['77 Esplanade St', '77 Esplanade St, OH'],
  ['77 Esplanade St Larkfield 43999', '77 Esplanade'],
  ['40 South St E Larkfield', '40 South St E'],
  ['70 king dr', '70 Martin Luther King Jr Dr'],
  ['1 Main St, Salem OR', '1 Main St, Salem OR'],
])('"%s" suggests %s first', async (typed, address) => expect((await suggested(typed))[0]).toBe(address));

test.each([
  ['208 1/2 Oak St', ['208 1/2 Oak St']],
  ['4417 south 55th', ['4417 S 55TH ST']],
  ['12 Ash Hill Rd', ['12 Ash Hill Rd']],
  ['12 Ash Hilll Rd', ['12 Ash Hill Rd']],
  ['12 Ash Rd', ['12 Ash Hill Rd', '12 Ash Mill Rd']],
  ['209 Oak St', []],
  ['208 Oak St, Tulsa OK', []],
])('"%s" suggests only %j', async (typed, addresses) => expect(await suggested(typed)).toEqual(addresses));

test.each(['Salem OR', '"', '%', '-', '', '#', '1 '.repeat(400), '住所'])('%j gives a list', async (typed) =>
  expect(await suggested(typed)).toBeInstanceOf(Array),
);

test.each([
  ['4417 south 55th', '4417 S 55TH ST'],
  ['208 Oak Street, Larkfield, OH 43999', '208 Oak St'],
  ['40 South St E', '40 South St E'],
  ['310 W Dells St #4B', '310 W DELLS ST, Unit 4B'],
  ['1 Main St 97301', '1 Main St'],
  ['77 Esplanade St, Larkfield OH 43999', '77 Esplanade'],
  ['1 Main St', undefined],
  ['4417 55th St', undefined],
  ['310 W Dells St', undefined],
  ['2260 e fenwod', undefined],
  ['208 Oak Ave', undefined],
  ['', undefined],
])('the full address "%s" opens %s', async (address, opened) => {
  const { status, output } = await member.attempt(getProperty, { address });
  expect([status, output?.address]).toEqual([opened ? 200 : 404, opened]);
});

test('two homes at one address are told apart by size', async () => {
  expect((await suggested('3 tower')).sort()).toEqual(['3 Tower Pl (1,100 sqft)', '3 Tower Pl (900 sqft)']);
});
