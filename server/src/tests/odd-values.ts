const ODD_WORDS = [
  ...['', ' ', '\t\r\n', '0', '-1', '1e999', 'NaN', 'null', '.', '..', '../..', '%', '_', '\\', '%zz', '{id}', '$1'],
  ...['__proto__', 'constructor', 'toString', 'hasOwnProperty', 'no-such-id', `'";--`, '<b>&amp;', '=1+1', '((['],
  ...['\ud800', 'a\udfffb', '\u0000', '\u0001\u007f', '\u202eabc', '\ufeff', '\u200b', '\uffff', '\u{10ffff}'],
  ...['İßǆﬃ', '١٢٣', 'שלום עולם', '漢字', '👩‍👩‍👧', `e${'\u0301'.repeat(60)}`, '\ufdfa'.repeat(60), 'a\nb\r\nc'],
];
const ODD_DATES = ['0000-01-01', '0001-01-01', '9999-12-31', '2023-02-30', '9999-12-31T23:59:59.999Z'];
const ODD_CURSORS = ['[]', '{}', '[null,null]', '[1e999,{}]', '["\\u0000","\\u0000"]', '[1.5,"a"]'].flatMap((json) => [
  json,
  Buffer.from(json).toString('base64url'),
]);

export const ODD_TEXTS = [...ODD_WORDS, ...ODD_DATES, ...ODD_CURSORS, '9'.repeat(30), 'a '.repeat(2000)];

export const ODD_NUMBERS = [0, 1, -1, 0.5, 1e-7, 5e-324, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e21, 1e308, -1e308];

export const ODD_SHAPES = [
  ...[undefined, null, true, false, [], [null], [[]], {}, { toString: null, valueOf: null }, { length: 1e9 }],
  JSON.parse('{"__proto__":{"polluted":true},"constructor":{"prototype":{"polluted":true}}}'),
];

/** Each fills a field to its greatest length. */
export const FILLERS = ['W', '9', ' a', '\n.', '😀', '\ufdfa', '%', '\ud83d'];

const DEPTH = 20_000;

export const BROKEN_BODIES = [
  ...['', '{', 'null', '7', '"text"', '[]', '{"a":1e999}', '\ufeff{}', '{"__proto__":{"polluted":true}}'],
  '['.repeat(DEPTH) + ']'.repeat(DEPTH),
  Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d]),
];

export const DEEP_JSON = `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`;

export const BROKEN_ESCAPES = ['%', '%E0%A4%A', '%C0%80', '%ED%A0%80', '%00', '%2F..%2F'];
