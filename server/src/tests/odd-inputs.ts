import type { Endpoint } from '@flipwright/core/api/endpoint';
import fc from 'fast-check';
import { z } from 'zod';
import { FILLERS, ODD_NUMBERS, ODD_SHAPES, ODD_TEXTS } from './odd-values';

type Schema = z.core.JSONSchema.JSONSchema;
export type Input = Record<string, unknown>;
interface Spot {
  path: string[];
  schema: Schema;
}

const isObject = (value: unknown): value is Input => typeof value === 'object' && value !== null;
const choicesOf = (schema: Schema) => (schema.anyOf ?? schema.oneOf ?? [schema]) as Schema[];
const fieldsOf = (schema: Schema) => Object.entries(schema.properties ?? {}) as [string, Schema][];
const schemaOf = ({ input }: Endpoint) => z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }) as Schema;
const anyOddValue = fc.constantFrom<unknown>(...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_SHAPES);

function textsOf({ maxLength = 5000, pattern }: Schema) {
  const longest = FILLERS.map((filler) => filler.repeat(Math.min(maxLength, 5000) / filler.length));
  const odd = fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.constantFrom(...longest), fc.string({ unit: 'binary' }));
  // fast-check cannot write for a pattern that looks ahead or names a Unicode class.
  return pattern && !/\(\?[!=<]|\\[pb]/.test(pattern) ? fc.oneof(odd, fc.stringMatching(new RegExp(pattern))) : odd;
}

function numbersOf(schema: Schema) {
  const min = Number(schema.minimum ?? schema.exclusiveMinimum ?? -1e308);
  const max = Number(schema.maximum ?? schema.exclusiveMaximum ?? 1e308);
  const inRange = ODD_NUMBERS.filter((n) => n > min && n < max && (schema.type === 'number' || Number.isInteger(n)));
  return fc.constantFrom(min, max, min + 1, max - 1, ...inRange);
}

/** Values of the schema's type, drawn to the edges of its ranges. */
function valuesOf(schema: Schema): fc.Arbitrary<unknown> {
  if (schema.anyOf ?? schema.oneOf) return fc.oneof(...choicesOf(schema).map(valuesOf));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return textsOf(schema);
  if (schema.type === 'number' || schema.type === 'integer') return numbersOf(schema);
  if (schema.type === 'array') return fc.array(valuesOf((schema.items ?? {}) as Schema), { maxLength: 3 });
  if (schema.type !== 'object') return anyOddValue;
  if (!schema.properties && isObject(schema.additionalProperties))
    return fc.dictionary(
      valuesOf({ type: 'string', ...(schema.propertyNames as Schema) }).map(String),
      valuesOf(schema.additionalProperties),
      { maxKeys: 3 },
    );
  const fields = fieldsOf(schema).map(([name, field]) => [name, valuesOf(field)] as const);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

/** Every field that the value has or could have, at any depth. A list is entered at its first item. */
function spotsIn(schema: Schema, value: unknown, path: string[] = []): Spot[] {
  if (!isObject(value)) return [];
  const children = choicesOf(schema).flatMap((choice): [string, Schema][] =>
    Array.isArray(value) && choice.items ? [['0', choice.items as Schema]] : fieldsOf(choice),
  );
  return children.flatMap(([name, child]) => [
    { path: [...path, name], schema: child },
    ...spotsIn(child, value[name], [...path, name]),
  ]);
}

function withValue(whole: unknown, [name, ...rest]: string[], value: unknown): unknown {
  if (name === undefined) return value;
  if (!isObject(whole)) return whole;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [name]: withValue(whole[name], rest, value),
  });
}

/** Applied to a valid input, so that it can be tried again on fresh records. */
type Mutation = (valid: Input) => Input;

/**
 * `count` of each kind: an input made from the schema alone, one field given any value, and many fields given
 * values that the schema still accepts, which is what reaches the handler.
 */
export function mutationsOf(endpoint: Endpoint, example: Input, count: number): Mutation[] {
  const schema = schemaOf(endpoint);
  const spots = spotsIn(schema, example);
  if (spots.length === 0) return [];
  const editsBy = (values: (field: Schema) => fc.Arbitrary<unknown>) =>
    fc.oneof(...spots.map(({ path, schema: field }) => values(field).map((value) => ({ path, value }))));
  const acceptedEdits = fc.array(editsBy(valuesOf), { minLength: 1, maxLength: 2 * spots.length, size: 'max' });
  const kinds: fc.Arbitrary<Mutation>[] = [
    valuesOf(schema).map((input) => () => input as Input),
    editsBy(() => anyOddValue).map((edit) => (valid) => withValue(valid, edit.path, edit.value) as Input),
    ...[true, false].map((keepsIds) =>
      acceptedEdits.map(
        (edits) => (valid: Input) =>
          edits.reduce((input, { path, value }) => {
            if (keepsIds && /^(id|password|token)$|Id$/.test(path.join('.'))) return input;
            const edited = withValue(input, path, value) as Input;
            return endpoint.input.safeParse(edited).success ? edited : input;
          }, valid),
      ),
    ),
  ];
  return kinds.flatMap((kind) => fc.sample(kind, { numRuns: count, unbiased: true }));
}

/** A read is cheap, so each of its fields gets every odd value that its schema accepts. */
export function oddQueriesOf({ method, input }: Endpoint, example: Input): Mutation[] {
  const values = method === 'get' ? [...ODD_TEXTS, ...ODD_NUMBERS.map(String)] : [];
  return Object.keys(input.shape)
    .flatMap((name) => values.map((value) => (valid: Input) => ({ ...valid, [name]: value })))
    .filter((mutate) => input.safeParse(mutate(example)).success);
}

/** The file cut short, and with bytes overwritten. */
export function corruptionsOf(file: Uint8Array, count: number): Uint8Array[] {
  const position = fc.nat(file.length - 1);
  const overwritten = fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 8 }).map((changes) => {
    const bytes = Uint8Array.from(file);
    for (const [at, byte] of changes) bytes[at] = byte;
    return bytes;
  });
  const cut = position.map((end) => file.subarray(0, end));
  return [new Uint8Array(), ...fc.sample(fc.oneof(overwritten, cut), count)];
}
