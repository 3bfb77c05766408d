import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { namesRecord } from './records';

type Shape = z.core.JSONSchema.JSONSchema;

export const exampleUrl = 'https://localhost/example';

export interface Filling {
  /** Goes into every text, so that it can be looked for in answers. */
  workspace: string;
  idFor(field: string): string | undefined;
  /** Optional fields to fill too. */
  also?: string[];
}

/** The least input that a schema takes. */
export function exampleOf(schema: z.ZodType | undefined, filling: Filling): unknown {
  return schema && fill(shapeOf(schema), '', filling);
}

/** The fields of a schema, at any depth, that name a record. */
export function idFieldsOf(schema: z.ZodType | undefined): string[] {
  const names = JSON.stringify(schema ? shapeOf(schema) : {}).matchAll(/"(\w+)":\{/g);
  return [...new Set([...names].map(([, name = '']) => name).filter(namesRecord))];
}

const shapes = new Map<z.ZodType, Shape>();

function shapeOf(schema: z.ZodType): Shape {
  const shape = shapes.get(schema) ?? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  shapes.set(schema, shape);
  return shape;
}

function fill(shape: Shape, field: string, filling: Filling): unknown {
  const alternative = (shape.anyOf ?? shape.oneOf)?.[0];
  if (alternative) return fill(alternative, field, filling);
  if (shape.enum || 'const' in shape) return shape.enum?.[0] ?? shape.const;
  if (shape.type === 'boolean') return false;
  if (shape.type === 'integer' || shape.type === 'number') return Math.max(shape.minimum ?? 1, 1);
  if (shape.type === 'array') return [fill(shape.items as Shape, field, filling)];
  if (shape.type !== 'object') return textFor(field, shape, filling);
  // A bulk change must change something, which its shape does not say.
  const least = field === 'changes' ? ['priority'] : (shape.required ?? []);
  const wanted = [...least, ...(filling.also ?? [])];
  return Object.fromEntries(
    Object.entries(shape.properties ?? {})
      .filter(([name]) => wanted.includes(name))
      .map(([name, part]) => [name, fill(part as Shape, name, filling)]),
  );
}

function textFor(field: string, { format }: Shape, filling: Filling): string {
  const { workspace } = filling;
  if (namesRecord(field)) return filling.idFor(field) ?? randomUUID();
  if (format === 'date-time')
    return /^(end|to$|until)/.test(field) ? '2027-01-07T12:00:00Z' : '2027-01-06T12:00:00Z';
  if (/email|address|sender/i.test(field)) return `${randomUUID()}@${workspace}.test`;
  if (/url$/i.test(field)) return exampleUrl;
  if (field === 'timeZone') return 'UTC';
  return field === 'q' ? 'Secret' : `Secret of ${workspace}`;
}
