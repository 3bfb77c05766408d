import { z } from 'zod';
import { systemActor } from '@desk/core/model/actor';
import { storable } from '@desk/core/model/fields';
import { mailboxRefusals, type MailHealth } from '@desk/core/model/mailbox';
import { isRefusal } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import { reasonOf } from '../../config/operator-error';
import type { Desk, Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { leadRoles, raiseAlert } from '../alerts';

type Direction = 'fetching' | 'sending';

// Connections drop all the time, so leads hear only of a fault that lasts or that cannot heal by itself.
const patienceMs = 5 * minute;
// Providers lock an account that keeps trying a wrong password.
const pauseMs = 5 * minute;

const troubleSchema = z
  .object({ since: z.string(), reason: z.string(), isOutage: z.boolean(), pausedUntil: z.string() })
  .nullable();
const healthSchema = z.object({
  lastFetchAt: z.string().nullable(),
  fetching: troubleSchema,
  sending: troubleSchema,
});
type Health = z.infer<typeof healthSchema>;

const setting: Setting<Health> = {
  name: 'mail health',
  schema: healthSchema,
  initial: { lastFetchAt: null, fetching: null, sending: null },
};

const outageSentences: Record<Direction, string> = {
  fetching: 'Mail is not being fetched',
  sending: 'Mail is not being sent',
};

export function readHealth(read: Read): Promise<Health> {
  return readSetting(read, setting);
}

/** The health without passing faults. */
export async function readOutages(read: Read): Promise<MailHealth> {
  const { lastFetchAt, fetching, sending } = await readHealth(read);
  return {
    lastFetchAt,
    fetching: fetching?.isOutage ? fetching : null,
    sending: sending?.isOutage ? sending : null,
  };
}

export function isPaused(trouble: Health[Direction], now: string): trouble is NonNullable<Health[Direction]> {
  return trouble !== null && now < trouble.pausedUntil;
}

export function noteTrouble(
  desk: Desk,
  workspaceId: string,
  direction: Direction,
  error: unknown,
): Promise<void> {
  return desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    const health = await readHealth(write);
    const { since = write.now, isOutage: wasOutage = false } = health[direction] ?? {};
    const refused = isRefusal(error, mailboxRefusals.signInRefused);
    const isOutage = wasOutage || refused || write.now >= later(since, patienceMs);
    const reason = storable(reasonOf(error).slice(0, 300));
    const pausedUntil = later(write.now, refused ? pauseMs : 0);
    await save(write, { ...health, [direction]: { since, reason, isOutage, pausedUntil } });
    if (!isOutage || wasOutage) return;
    await raiseAlert(write, {
      kind: 'mail_problem',
      roles: leadRoles,
      text: `${outageSentences[direction]}. ${reason}`,
    });
  });
}

export async function noteWorking(desk: Desk, workspaceId: string, direction: Direction): Promise<void> {
  const known = await readHealth(desk.read(workspaceId));
  if (direction === 'sending' && !known.sending) return;
  await desk.write({ workspaceId, actor: systemActor() }, async (write) => {
    const health = await readHealth(write);
    const lastFetchAt = direction === 'fetching' ? write.now : health.lastFetchAt;
    await saveSetting(write, setting, { ...health, lastFetchAt, [direction]: null });
    if (health[direction] || !health.lastFetchAt) write.announce({ topic: 'mailbox' });
  });
}

export function clearTrouble(write: Write): Promise<void> {
  return save(write, setting.initial);
}

async function save(write: Write, health: Health): Promise<void> {
  await saveSetting(write, setting, health);
  write.announce({ topic: 'mailbox' });
}
