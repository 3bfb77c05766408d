import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { z } from 'zod';
import { exampleOf } from '../../../apps/server/src/testing/access/example';
import { idFor } from '../../../apps/server/src/testing/access/records';
import type { Side, Target } from '../../../apps/server/src/testing/access/requests';
import {
  damaged,
  hostileNumber,
  hostileText,
  hostileValue,
  outsizeNumbers,
  pathsIn,
  unstorable,
  valueAt,
  withValueAt,
  type sampler,
} from './hostile';

type Sample = ReturnType<typeof sampler>;
export type Good = InjectOptions & { url: string };

const valuesPerField = 4;

/** Each differs from a good request in one place, so that it gets as far into the handler as it can. */
export function spoiled(target: Target, side: Side, good: Good, sample: Sample): InjectOptions[] {
  const [path = '', search] = good.url.split('?');
  const query = Object.fromEntries(new URLSearchParams(search));
  return [
    ...wrongPaths(target.path, path, sample).map((wrong) => ({ url: wrong + searchOf(query) })),
    ...wrongFields(target.query, side, query, sample).map((wrong) => ({ url: path + searchOf(wrong) })),
    ...wrongFields(target.body, side, good.body, sample).map((wrong) => json(JSON.stringify(wrong))),
    ...(fieldsOf(target.query).includes('cursor')
      ? wrongCursors(sample).map((cursor) => ({ url: path + searchOf({ ...query, cursor }) }))
      : []),
    ...(target.method === 'GET' ? [] : sample(wrongBody(good.body), 5)),
    ...sample(wrongHeader, 3).map((headers) => ({ headers })),
  ].map((difference) => ({ ...good, ...difference }));
}

export function wrongPaths(pattern: string, path: string, sample: Sample): string[] {
  const steps = path.split('/');
  return pattern
    .split('/')
    .flatMap((step, at) =>
      /^[:*]/.test(step)
        ? [...['a\0b', ...sample(hostileText, valuesPerField)].map(encoded), '%ed%a0%80'].map((wrong) =>
            steps.with(at, wrong).join('/'),
          )
        : [],
    );
}

/** A cursor that decodes, in each shape that a list might give out. */
export function wrongCursors(sample: Sample): string[] {
  const shapes = [...unstorable, ...outsizeNumbers, 1e21, 0.5].flatMap((key) => [
    key,
    [key, 1],
    ['a', key],
    [key, 'a'],
    [1, key],
  ]);
  const others = sample(fc.array(fc.oneof(hostileText, hostileNumber), { maxLength: 3 }), valuesPerField);
  return [...shapes, ...others].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
}

export function searchOf(query: unknown): string {
  const pairs = Object.entries(Object(query)).flatMap(([name, values]) =>
    [values ?? []]
      .flat()
      .slice(0, 3)
      .map((value) => `${name}=${encoded(typeof value === 'string' ? value : JSON.stringify(value))}`),
  );
  return `?${pairs.join('&')}`;
}

function wrongFields(schema: z.ZodType | undefined, side: Side, good: unknown, sample: Sample): unknown[] {
  const filling = { workspace: side.workspace, idFor: (field: string) => idFor(field, side.rows) };
  const full = exampleOf(schema, { ...filling, also: fieldsOf(schema) });
  const inGood = new Set(pathsIn(good).map(String));
  const paths = [...pathsIn(good), ...pathsIn(full).filter((path) => !inGood.has(String(path)))];
  return paths.flatMap((path) => {
    const [field = ''] = path;
    const base = inGood.has(String(path)) ? good : { ...Object(good), [field]: valueAt(full, [field]) };
    return [...alike(valueAt(base, path), sample), ...sample(hostileValue, 2)].map((value) =>
      withValueAt(base, path, value),
    );
  });
}

// A value of the right type passes the first check, and so tests what lies behind it.
function alike(value: unknown, sample: Sample): unknown[] {
  if (typeof value === 'number') return [...outsizeNumbers, ...sample(hostileNumber, 2)];
  if (Array.isArray(value)) return [[], [...value, ...value]];
  if (typeof value !== 'string') return [value];
  const farTimes = /^\d{4}-/.test(value) ? ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'] : [];
  return [...unstorable, `${value}\0`, ...farTimes, ...sample(hostileText, valuesPerField)];
}

function fieldsOf(schema: z.ZodType | undefined): string[] {
  const shape = schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};
  return [...JSON.stringify(shape).matchAll(/"(\w+)":\{/g)].map(([, name = '']) => name);
}

function wrongBody(good: unknown = {}): fc.Arbitrary<InjectOptions> {
  const types = [
    'application/json; charset=x',
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    ';',
    '',
  ];
  const bytes = damaged([JSON.stringify(good)], ['"__proto__":{},', '\\u0000', '\\ud800']);
  return fc.oneof(
    bytes.map(json),
    hostileValue.map((value) => json(JSON.stringify(value))),
    fc
      .tuple(bytes, fc.constantFrom(...types))
      .map(([body, type]) => ({ body, headers: { 'content-type': type } })),
  );
}

const headerNames = [
  'authorization',
  'cookie',
  'origin',
  'user-agent',
  'x-forwarded-for',
  'x-forwarded-host',
  'range',
  'accept-encoding',
  'if-none-match',
  'if-modified-since',
];

// Node's own parser refuses control characters in a header, and reads the rest as Latin-1.
export const wrongHeader = fc
  .tuple(
    fc.constantFrom(...headerNames),
    fc.constantFrom('', 'Bearer ', 'Bearer e30.', 'a=', 'bytes='),
    hostileText,
  )
  .map(([name, start, text]) => ({
    [name]:
      start +
      Buffer.from(text)
        .toString('latin1')
        .replace(/[^ -~\x80-\xff]/g, ''),
  }));

function json(body: string | Buffer | undefined): InjectOptions {
  return { body, headers: { 'content-type': 'application/json' } };
}

function encoded(text: string): string {
  return encodeURIComponent(text.toWellFormed());
}
