import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isRefusal, Refusal, refusals } from '@desk/core/model/refusal';
import { outageOf } from '../db/outage';

/** Every error leaves as `{code, message}`. The inside of a fault goes only to the log. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request);
  if (refusal.status >= 500 && !isRefusal(error)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  void reply.status(refusal.status).type('application/json').send(refusal.body);
}

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (isRefusal(error)) return error;
  if (error === request.raw.errored)
    return new Refusal(refusals.invalid, { message: 'The request was cut off' });
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const message = `The request body can have at most ${request.routeOptions.bodyLimit} bytes`;
    return new Refusal(refusals.tooLarge, { message });
  }
  if (status === 429) return new Refusal(refusals.tooFast);
  if (status === 404) return new Refusal(refusals.notFound);
  if (status === 415)
    return new Refusal(refusals.invalid, { message: 'The request body must be application/json' });
  return status < 500
    ? new Refusal(refusals.invalid, { message: error.message })
    : new Refusal(outageOf(error) ?? refusals.fault);
}
