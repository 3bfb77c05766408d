import { needsAttention, type Health } from '@desk/core/model/health';
import { operationLimits } from '@desk/core/model/operations';
import { Refusal, refusals } from '@desk/core/model/refusal';
import { later } from '@desk/core/model/time';
import type { Desk } from '../../desk/desk';
import { lookAtParts, type Parts } from './parts';

const looks = new WeakMap<Desk, { until: string; parts: Promise<Parts> }>();

/** Apps go offline when this fails, so only the database can fail it: agents can work without the rest. */
export async function checkHealth(desk: Desk): Promise<Health> {
  try {
    await desk.database.db.selectFrom('migrations').select('name').limit(1).execute();
    const parts = await recentParts(desk);
    return {
      status: Object.values(parts).some(needsAttention) ? 'degraded' : 'ok',
      database: 'ok',
      ...parts,
    };
  } catch (err) {
    looks.delete(desk);
    desk.log.error({ err }, 'the health check failed');
    throw new Refusal(refusals.databaseDown);
  }
}

function recentParts(desk: Desk): Promise<Parts> {
  const now = desk.now();
  const last = looks.get(desk);
  if (last && now < last.until) return last.parts;
  const parts = lookAtParts(desk);
  looks.set(desk, { until: later(now, operationLimits.healthKeptMs), parts });
  return parts;
}
