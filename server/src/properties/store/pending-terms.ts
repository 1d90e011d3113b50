import { doorNumbers, indexTerm, parseAddressKey, streetName } from '@flipwright/core/addresses';
import type { addressTerms } from '../schema';

/** Streets and house numbers together. A million homes have about half as many. */
const MOST_HELD = 250_000;

interface Street {
  key: string;
  name: string;
}

const byName = (a: Street, b: Street): number => (a.name < b.name ? -1 : Number(a.name > b.name));

/** Gathers addresses, so that their index terms can be written in the index's own order. */
export class PendingTerms {
  private streets = new Map<string, Street>();
  /** A street itself is filed under no number. */
  private streetsByNumber = new Map<string, Street[]>();

  get isFull(): boolean {
    return this.streets.size + this.streetsByNumber.size >= MOST_HELD;
  }

  add(addressKey: string): void {
    const { street: key, number } = parseAddressKey(addressKey);
    let street = this.streets.get(key);
    if (!street) {
      this.streets.set(key, (street = { key, name: streetName(key) }));
      this.file('', street);
    }
    this.file(number, street);
  }

  *take(datasetId: number): Generator<Omit<typeof addressTerms.$inferSelect, 'id'>> {
    const { streetsByNumber } = this;
    [this.streets, this.streetsByNumber] = [new Map(), new Map()];
    for (const start of [...streetsByNumber.keys()].map((number) => `${number}|`).sort()) {
      const number = start.slice(0, -1);
      const streets = [...new Set(streetsByNumber.get(number))].sort(byName);
      for (const door of doorNumbers(number))
        for (const { key, name } of streets)
          yield { datasetId, term: indexTerm(door, name), keyPrefix: number ? `${key}|${start}` : `${key}|` };
    }
  }

  private file(number: string, street: Street): void {
    const streets = this.streetsByNumber.get(number);
    if (streets) streets.push(street);
    else this.streetsByNumber.set(number, [street]);
  }
}
