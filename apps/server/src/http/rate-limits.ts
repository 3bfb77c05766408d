import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { minute } from '@desk/core/model/time';
import type { Desk } from '../desk/desk';
import { shareAllowances } from './shared-allowances';

/** Counts a request, and refuses it once its sender's allowance for the minute is spent. */
export type CountRequest = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

// Room for several devices to sync from nothing, or for a whole office to sign in, within one minute.
const usualRequestsPerMinute = 3000;
const sendersRemembered = 50_000;

/**
 * A member's requests count against that member alone, and only the rest against their address.
 * So neither a busy office nor a stranger on its network can use up anyone's allowance.
 */
export async function createRateLimits(http: FastifyInstance, desk: Desk): Promise<CountRequest> {
  const limit = desk.config.requestsPerMinute ?? usualRequestsPerMinute;
  await http.register(rateLimit, {
    global: false,
    max: limit,
    timeWindow: minute,
    cache: sendersRemembered,
  });
  const perAddress = http.createRateLimit();
  const perMember = http.createRateLimit({ keyGenerator: ({ caller }) => caller?.member.uid ?? '' });
  // Only PostgreSQL is served by several processes.
  const countTogether = desk.config.databaseUrl
    ? shareAllowances(desk, { limit, windowMs: minute, senders: sendersRemembered })
    : undefined;
  return async (request, reply) => {
    const count = await (request.caller ? perMember : perAddress)(request);
    const waitSeconds =
      !count.isAllowed && count.isExceeded ? count.ttlInSeconds : countTogether?.(count.key);
    if (waitSeconds === undefined) return;
    void reply.header('retry-after', waitSeconds);
    throw new Refusal(refusals.tooFast);
  };
}
