import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addressKey,
  doorNumbers,
  indexTerm,
  streetName,
  matchHome,
  matchStreet,
  parseStreetAddress,
  readAddressQuery,
  splitFullAddress,
  termPrefixRounds,
  type AddressQuery,
} from '..';

const keyOf = (address: string) => addressKey(parseStreetAddress(address));

test.each([
  ['3209 South 71st Street', '3209 S. 71ST ST.'],
  ['14 E Alder Boulevard', '14 E ALDER BL'],
  ['9 Pine St Apt. 15-E', '9 PINE ST, Unit 15E'],
  ['9 Pine St #4b', '9 Pine St 4B'],
  ['9 Pine St Unit #04', '9 Pine St, Ste 4'],
  ['77-A Pine St', '77 Pine St Unit A'],
  ['21-107 Pine St, Unit 107', '21 Pine St #107'],
  ['21-U-2 Pine St, Unit 2', '21-#2 Pine St, Unit 2'],
  ['21- Pine St', '21/23/25 Pine St'],
  ['208-1/2 Oak St', '208 1/2 Oak St'],
  ['208½ Oak St', '208 1/2 Oak St'],
  ["5 O'Neil Ct", '5 ONEIL COURT'],
  ['5 Cañada Way', '5 Canada Wy'],
  ['5 Saint James First Ave', '5 St James 1st Av'],
])('%s is %s', (one, other) => {
  expect(keyOf(one)).not.toBeNull();
  expect(keyOf(one)).toBe(keyOf(other));
});

test.each([
  ['208 1/2 Oak St', '208 Oak St'],
  ['9 Pine St Apt 15E', '9 Pine St E Apt 15'],
  ['40 South St E', '40 E South St'],
  ['40 South St', '40 S St'],
  ['40 Oak St', '40 Oak Ct'],
  ['34-12 30th Ave', '34-14 30th Ave'],
  ['8 County Rd 12', '8 County Rd #12'],
  ['8 Unity St', '8 St #y'],
  ['8 Ste Marie Ave', '8 Ave #Marie'],
])('%s is not %s', (one, other) => expect(keyOf(one)).not.toBe(keyOf(other)));

test.each(['', ' ', 'Undisclosed address', 'Main St', '0 Main St', '12'])('"%s" names no home', (address) =>
  expect(keyOf(address)).toBeNull(),
);

test.each([
  ['12 Elm Ct, Mesa AZ', '12 Elm Ct', 'Mesa', 'AZ', null],
  ['9 Pine St, Unit 4B, New York, New York 10001-1234', '9 Pine St, Unit 4B', 'New York', 'NY', '10001'],
  ['12 Elm Ct', '12 Elm Ct', null, null, null],
  ['12 Elm Ct, 85201', '12 Elm Ct', null, null, '85201'],
  ['1 Main St, NE', '1 Main St, NE', null, null, null],
])('%s is split from its place', (full, address, city, state, zip) =>
  expect(splitFullAddress(full)).toEqual({ address, city, state, zip }),
);

test('any text gives keys and search terms of plain characters', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.string({ unit: 'binary' }).map((text) => `12 ${text}`),
      ),
      (text) => {
        expect(keyOf(text) ?? '||').toMatch(/^[a-z\d ]*\|[\d /-]*\|[a-z\d]*$/);
        for (const prefix of readAddressQuery(text).flatMap((query) => [...termPrefixRounds(query)].flat()))
          expect(prefix).toMatch(/^\d*\|[a-z\d ]*$/);
      },
    ),
  );
});

test('an address is found at every keystroke after its number, and is full at the last', () => {
  const addresses = fc.tuple(
    fc.integer({ min: 1, max: 99_999 }),
    fc.constantFrom('', 'N ', 'South ', 'SW '),
    fc.constantFrom('Oak', '55th', '2nd', 'Third', 'St Paul', 'La Jolla', 'West End', 'Court', 'Lake View', 'K'),
    fc.constantFrom(' St', ' Avenue', ' Blvd', ' Ct NE'),
    fc.constantFrom('', ' #4B', ' Apt 12', ', Unit E'),
    fc.constantFrom('', ', Des Moines IA', ' Des Moines, Iowa 50309'),
  );
  fc.assert(
    fc.property(addresses, ([number, direction, name, type, unit, place]) => {
      const line = `${number} ${direction}${name}${type}${unit}`;
      const home = { ...parseStreetAddress(line), city: 'Des Moines', state: 'IA', zip: '50309' };
      const matchOf = (typed: string) => readAddressQuery(typed).map(matchReading).find(Boolean) ?? null;
      const matchReading = (query: AddressQuery) => {
        const isFiled = [...termPrefixRounds(query)]
          .flat()
          .some((prefix) =>
            doorNumbers(home.number).some((door) => indexTerm(door, streetName(home.street)).startsWith(prefix)),
          );
        const street = matchStreet(query.words, home.street);
        return isFiled && street ? matchHome(query, street, home, home) : null;
      };
      const full = line + place;
      for (let length = String(number).length; length < full.length; length++)
        expect(matchOf(full.slice(0, length)), full.slice(0, length)).not.toBeNull();
      expect(matchOf(full)?.isFull).toBe(true);
    }),
    { numRuns: 80 },
  );
});
