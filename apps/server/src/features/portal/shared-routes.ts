import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { refusalOf } from '@desk/core/model/fields';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { newId } from '../../desk/ids';
import type { Markup } from './pages/layout';
import { readForm, type FormPart, type PostedForm } from './posted-form';
import type { Site } from './site';

/** The options of every page: open to all, and no part of the REST API. */
export const publicPage = { config: { access: 'public' }, schema: { hide: true } } as const;

export async function sendPage(reply: FastifyReply, page: Markup): Promise<FastifyReply> {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'private, no-cache')
    .send(String(await page));
}

export interface Received<Fields> {
  form: PostedForm;
  /** Undefined when the form has to be shown again. The reply then has its status. */
  fields?: Fields;
}

export async function receiveForm<Fields>(
  { request, reply, site }: { request: FastifyRequest; reply: FastifyReply; site: Site },
  schema: z.ZodType<Fields>,
  isAllowed: boolean,
): Promise<Received<Fields>> {
  const form = await readForm(site.read, partsOf(request), { takesFiles: isAllowed });
  // Without the page's own mark, two posts cannot be told to be the same one.
  form.values.once ||= newId();
  const result = schema.safeParse(form.values);
  if (!result.success) Object.assign(form.problems, refusalOf(result.error).body.fields);
  if (!isAllowed) {
    form.problems.form =
      'A lot has been sent in the last hour, so this was not. Your text is still here: send it again later, with any files.';
  }
  if (Object.keys(form.problems).length === 0) return { form, fields: result.data };
  void reply.status(isAllowed ? 400 : 429);
  return { form };
}

async function* partsOf(request: FastifyRequest): AsyncIterable<FormPart> {
  if (!request.isMultipart()) {
    for (const [name, values] of Object.entries(request.body ?? {})) {
      for (const value of [values].flat()) yield { name, value: String(value) };
    }
    return;
  }
  for await (const part of wellFormed(request.parts())) {
    yield part.type === 'file'
      ? { fileName: part.filename, contentType: part.mimetype, content: wellFormed<Uint8Array>(part.file) }
      : { name: part.fieldname, value: String(part.value) };
  }
}

// The parser's errors carry no status, and would pass for faults of the server.
async function* wellFormed<Piece>(source: AsyncIterable<Piece>): AsyncIterable<Piece> {
  try {
    yield* source;
  } catch (error) {
    if (error instanceof Error && 'statusCode' in error) throw error;
    throw new Refusal(refusals.invalid, { message: 'The form arrived incomplete' });
  }
}
