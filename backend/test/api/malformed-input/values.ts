/** What careless clients and people send. The generated part is the same on every run. */
import fc from 'fast-check';

const SEED = 20_270_106;
export const draw = (arbitrary, count, salt = 0) =>
  fc.sample(arbitrary, { seed: SEED + salt, numRuns: count });

const UNKNOWN_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

const WRONG_TYPES = [null, true, 7, 'text', [], [null], {}, { a: { b: [] } }];
const NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308, '1'];
const TEXTS = [
  '',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00b',
  '%_\\',
  `'";{$1}`,
  'a\r\nb',
  '😀'.repeat(30),
  'x'.repeat(6_000),
];
const PATTERNED = ['', '\0', '\ud800', '24:00', '0'.repeat(32), 'F'.repeat(64), 'a@b.c\0', 'æ@ø.å'];
const IDS = ['', '\0', 'no-id', UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000'];
const DATES = [
  '',
  '0000-01-01',
  '1980-01-01',
  '2027-02-30',
  '2027-13-01',
  '2199-12-31',
  '9999-12-31',
  '-2027-01-01',
];
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '2027-01-20',
  '2027-03-28T02:30:00',
  '2027-01-20T23:59:60Z',
  '1980-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999999-23:59',
];

/** A cursor is a list in base64, so lists of each kind of value get past its outer form. */
const CURSOR_PARTS = [true, Number.MAX_SAFE_INTEGER, 'a\0', UNKNOWN_ID, '2027-01-20', '2027-01-20T10:00:00Z'];
const CURSORS = [
  ...[null, {}, [], [-1], [1e308], ['0000-01-01', 1], ['0000-01-01T00:00:00Z', 1]],
  ...CURSOR_PARTS.flatMap((first) => [[first], ...CURSOR_PARTS.map((second) => [first, second])]),
  ...CURSOR_PARTS.map((first) => [first, '2027-01-20T10:00:00Z', Number.MAX_SAFE_INTEGER]),
]
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'))
  .concat('!', '\0', 'x'.repeat(600));

function nearMisses(name, { type, format, pattern, enum: choices }) {
  if (name === 'cursor') return CURSORS;
  if (choices) return ['', 'constructor'];
  if (type === 'integer' || type === 'number') return NUMBERS;
  if (type === 'array') return [[], Array(2_001).fill('x')];
  if (type !== 'string') return [];
  return { uuid: IDS, date: DATES, 'date-time': INSTANTS }[format] ?? (pattern ? PATTERNED : TEXTS);
}

/** Values for a field with this JSON schema: near misses of its own type, and a draw of others. */
export const valuesFor = (name, schema, salt) => [
  ...nearMisses(name, schema),
  ...draw(fc.constantFrom(...WRONG_TYPES), 2, salt),
  ...draw(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), 1, salt),
];

export const PATH_VALUES = ['no-id', '%00', '%ED%A0%80', '%', UNKNOWN_ID, '0'.repeat(32), 'x'.repeat(300)];

const json = (text) => ({ type: 'application/json', text });

export const RAW_BODIES = [
  ...['{', 'null', '[]', '"x"', '{"a":1e999}', '{"__proto__":{}}', '\ufeff{}', '\0'].map(json),
  json('['.repeat(20_000) + ']'.repeat(20_000)),
  json(Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x3a, 0x31, 0x7d])),
  { type: 'text/plain', text: '{}' },
  { type: 'multipart/form-data', text: 'x' },
  { type: 'multipart/form-data; boundary=b', text: '--b\r\n' },
];

const part = (disposition, content, end = '\r\n--b--\r\n') =>
  `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}${end}`;
const PDF = '%PDF-1.7\n%%EOF\n';

export const MULTIPART_BODIES = [
  '',
  '--b--\r\n',
  '--b\r\nno header\r\n\r\nx\r\n--b--\r\n',
  part('name="file"', PDF),
  part('name="other"; filename="a.pdf"', PDF),
  part('name="file"; filename=""', PDF),
  part('name="file"; filename="a.pdf"', PDF, ''),
  part('name="file"; filename="a\0.pdf"', PDF),
  part(`name="file"; filename*=UTF-8''%00%ED%A0%80.pdf`, PDF),
  part(`name="file"; filename="${'æ'.repeat(3_000)}"`, PDF),
  part('name="file"; filename="a.pdf"', PDF, '\r\n') + part('name="file"; filename="b.pdf"', PDF),
  part('name="note"', 'x', '\r\n').repeat(20) + part('name="file"; filename="a.pdf"', PDF),
  ...draw(fc.uint8Array({ maxLength: 200 }), 5).map((bytes) =>
    Buffer.concat([
      Buffer.from(part('name="file"; filename="a.jpg"', '', '')),
      Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...bytes]),
      Buffer.from('\r\n--b--\r\n'),
    ]),
  ),
].map((text) => ({ type: 'multipart/form-data; boundary=b', text }));
