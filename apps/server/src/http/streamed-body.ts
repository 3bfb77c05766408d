import type { IncomingMessage } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { atMost } from '../files/at-most';

/** In this scope the body is a file, whatever its type, and goes to disk as it arrives. */
export function takeBodiesAsStreams(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));
}

export async function* bodyOf(
  { raw, headers }: FastifyRequest,
  mostBytes: number,
  tooLarge: () => Refusal,
): AsyncIterable<Uint8Array> {
  if (Number(headers['content-length']) > mostBytes) throw tooLarge();
  try {
    // The connection must outlive a refusal, or the sender never hears it.
    yield* atMost(mostBytes, raw.iterator({ destroyOnReturn: false }), tooLarge);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal(refusals.invalid, { message: 'The upload was cut off' });
  }
}

/**
 * Node skips a body that nobody touched, but not the rest of one that a route gave up on, as on a full disk.
 * The next request on that connection would wait behind it unheard.
 */
export function skipUnreadBody(raw: IncomingMessage): void {
  if (!raw.complete) raw.unpipe().removeAllListeners('readable').resume();
}
