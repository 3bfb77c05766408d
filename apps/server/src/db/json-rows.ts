import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Dialect } from './database';

/** JSON text that has the form of `Value` already. It is sent as it is. */
export class Json<Value> {
  declare readonly form: Value;
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

/**
 * Has the database write a row as the JSON that `schema` describes, which takes half as long as carrying
 * each cell into JavaScript and out again. A nested object is read from the table that `joined` names.
 */
export function rowAsJson(
  { name }: Dialect,
  schema: z.ZodObject,
  table: string,
  joined: Record<string, string> = {},
): RawBuilder<string> {
  const forms = formsIn[name];
  function objectOf({ shape }: z.ZodObject, from: string): RawBuilder<unknown> {
    const pairs = Object.entries(shape).map(([field, type]) => {
      const column = sql.ref(`${from}.${field}`);
      if (type instanceof z.ZodObject)
        return sql`${sql.lit(field)}, ${objectOf(type, joined[field] ?? from)}`;
      const form =
        type instanceof z.ZodBoolean ? forms.flag : type instanceof z.ZodArray ? forms.structure : undefined;
      return sql`${sql.lit(field)}, ${form?.(column) ?? column}`;
    });
    return forms.object(sql.join(pairs));
  }
  return sql`cast(${objectOf(schema, table)} as text)`;
}

/** A page, from a sorted subquery with a column `json`. */
export function pageOfRows(nextCursor: string): RawBuilder<string> {
  return sql`concat('{"items":[', string_agg(json, ','), '],"nextCursor":', cast(${nextCursor} as text), '}')`;
}

type Form = (inner: RawBuilder<unknown>) => RawBuilder<unknown>;

const formsIn: Record<Dialect['name'], Record<'object' | 'flag' | 'structure', Form>> = {
  sqlite: {
    object: (pairs) => sql`json_object(${pairs})`,
    flag: (column) => sql`iif(${column}, json('true'), json('false'))`,
    structure: (column) => sql`json(${column})`,
  },
  postgres: {
    object: (pairs) => sql`json_build_object(${pairs})`,
    flag: (column) => sql`${column} = 1`,
    structure: (column) => sql`${column}::json`,
  },
};
