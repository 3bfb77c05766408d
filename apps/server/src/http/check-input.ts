import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { refusalOf } from '@desk/core/model/fields';
import { invalidField } from '@desk/core/model/refusal';
import { lineOf } from '@desk/core/rules/imported-contact';

export const checkInput: FastifySchemaCompiler<z.ZodType> = ({ schema, method, httpPart }) => {
  const isChange = method === 'PATCH' && httpPart === 'body';
  return (input: unknown) => {
    const result = schema.safeParse(input);
    if (!result.success) return { error: refusalOf(result.error) };
    const stray = isChange && strayFieldIn(input ?? {}, result.data ?? {});
    return stray
      ? { error: invalidField(stray, `There is no field ${stray} to change`) }
      : { value: result.data };
  };
};

// Unknown fields are passed over, so that a record can be sent back whole. With nothing beside them, they are a typing slip.
function strayFieldIn(given: object, known: object): string | undefined {
  if (Object.keys(known).some((field) => field !== 'version')) return undefined;
  const stray = Object.keys(given).find((field) => !Object.hasOwn(known, field));
  return stray && lineOf(stray, 100);
}
