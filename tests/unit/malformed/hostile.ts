import fc from 'fast-check';

/** FUZZ_SEED and FUZZ_SCALE look further by hand. Without them every run is the same. */
export function runs(count: number): { seed: number; numRuns: number } {
  return {
    seed: Number(process.env.FUZZ_SEED ?? 8),
    numRuns: Math.ceil(count * Number(process.env.FUZZ_SCALE ?? 1)),
  };
}

/** Each call goes on where the last left off, so that two routes do not get the same few values. */
export function sampler(): <Value>(values: fc.Arbitrary<Value>, count: number) => Value[] {
  let calls = 0;
  return (values, count) =>
    fc.sample(fc.noBias(values), { ...runs(count), seed: runs(0).seed * 100_000 + calls++ });
}

/** What databases and encoders choke on. Every text field gets these. */
export const unstorable = ['a\0b', 'a\ud800b'];

const awkward = [
  ...unstorable,
  ...[
    '',
    ' ',
    '\0',
    '\r\nBcc: x@acme.test',
    '\u202e\u0301',
    '😀'.repeat(99),
    'İßǆ',
    '漢字',
    '%',
    '%zz',
    '_',
    '\\',
    '*',
  ],
  ...[
    "'",
    '"',
    "'; --",
    'a" OR "b',
    'NEAR(a b)',
    'a:* & !b',
    '(?<',
    '$&',
    '{{',
    '{{a.b}}',
    '<',
    '<a href="',
    '&#0;',
    '&#xd800;',
  ],
  ...[
    '__proto__',
    'constructor',
    'toString',
    'null',
    'true',
    'NaN',
    '../../a',
    '.',
    ',',
    ',,a',
    '@',
    'a@',
    '#',
    '#0',
  ],
  ...[
    '0',
    '-1',
    '1.5',
    '1e400',
    '2147483648',
    '9'.repeat(18),
    '#99999999999',
    'http://',
    'https://[',
    'https://a.test:99999',
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '24:00',
    '+23:59',
    'Etc/GMT-14',
    'x'.repeat(90),
    'é'.repeat(3000),
    'a '.repeat(9000),
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '9999-12-31T23:59:59-23:59',
    '1969-12-31T23:59:59.9999999Z',
    '2016-12-31T23:59:60Z',
  ],
];

export const hostileText = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...awkward) },
  {
    weight: 1,
    arbitrary: fc.string({
      unit: fc.constantFrom(...awkward.filter(({ length }) => length < 20)),
      maxLength: 4,
    }),
  },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);

export const outsizeNumbers = [2 ** 31, Number.MAX_SAFE_INTEGER];
export const hostileNumber = fc.constantFrom(...outsizeNumbers, 0, -1, 0.5, -(2 ** 31) - 1, 1e21, 1e308);

export const hostileValue = fc.oneof(
  hostileText,
  hostileNumber,
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], [[]], { toString: 1 }, { length: 1e9 }),
  fc.constantFrom<unknown>(JSON.parse(`${'['.repeat(1000)}${']'.repeat(1000)}`), Array(2000).fill('a')),
);

/** A good file after a few accidents: cut off, with a stretch lost or repeated, or with `pieces` and stray bytes in it. */
export function damaged(files: (string | Buffer)[], pieces: string[] = []): fc.Arbitrary<Buffer> {
  const insert = fc.oneof(
    fc.constantFrom('', ...pieces).map((piece) => Buffer.from(piece)),
    hostileText.map((text) => Buffer.from(text)),
    fc.uint8Array({ minLength: 1, maxLength: 4 }).map((bytes) => Buffer.from(bytes)),
  );
  const accident = fc.record({
    kind: fc.constantFrom('insert', 'insert', 'overwrite', 'overwrite', 'lose', 'repeat', 'cut off'),
    place: fc.noBias(fc.nat(10_000)),
    length: fc.nat(80),
    insert,
  });
  return fc
    .tuple(fc.constantFrom(...files), fc.array(accident, { minLength: 1, maxLength: 4 }))
    .map(([file, accidents]) =>
      accidents.reduce((bytes, { kind, place, length, insert }) => {
        const at = Math.floor((bytes.length * place) / 10_000);
        const rest = {
          insert: [insert, bytes.subarray(at)],
          overwrite: [insert, bytes.subarray(at + insert.length)],
          lose: [bytes.subarray(at + length)],
          repeat: [...Array<Buffer>(200).fill(bytes.subarray(at, at + length)), bytes.subarray(at)],
          'cut off': [],
        }[kind];
        return Buffer.concat([bytes.subarray(0, at), ...rest]);
      }, Buffer.from(file)),
    );
}

export type Path = (string | number)[];

/** The way to every value in some JSON, at any depth. */
export function pathsIn(value: unknown): Path[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, part]) => {
    const step = Array.isArray(value) ? Number(name) : name;
    return [[step], ...pathsIn(part).map((path) => [step, ...path])];
  });
}

export function valueAt(value: unknown, path: Path): unknown {
  return path.reduce((part, step) => Object(part)[step], value);
}

export function withValueAt(value: unknown, [step, ...rest]: Path, wanted: unknown): unknown {
  if (step === undefined) return wanted;
  const copy = Array.isArray(value) ? [...value] : { ...Object(value) };
  return Object.assign(copy, { [step]: withValueAt(Object(value)[step], rest, wanted) });
}

/** Good JSON with one value replaced. */
export function withOneWrongValue(good: unknown): fc.Arbitrary<unknown> {
  return fc
    .tuple(fc.constantFrom([], ...pathsIn(good)), hostileValue)
    .map(([path, value]) => withValueAt(good, path, value));
}
