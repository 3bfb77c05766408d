import { alertLimits, type Alert } from '@desk/core/model/alert';
import { storable } from '@desk/core/model/fields';
import { roles } from '@desk/core/model/member';
import { noticeFor, type News } from '@desk/core/rules/alert-routing';
import { insertRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { prefsOf } from './preferences';

/**
 * Stores an alert for each recipient, muted or not. Former members and whoever caused it get none.
 * One to the whole team is stored once, and is not among those returned.
 */
export async function raiseAlert(write: Write, news: News): Promise<Alert[]> {
  const { kind, ticket } = news;
  const about = { ticketId: ticket?.id ?? null, ticketNumber: ticket?.number ?? null };
  const content = { kind, ...about, text: shortened(news.text), createdAt: write.now };
  if (roles.every((role) => news.roles?.includes(role))) {
    const id = newId();
    const origin = {
      workspaceId: write.workspaceId,
      causedBy: write.actor.id,
      sample: Number(ticket?.sample ?? 0),
    };
    await insertRow(write, 'team_alerts', { id, ...origin, ...content });
    write.announce({ topic: 'alerts' });
    await write.happened('teamAlerted', { alertId: id });
    return [];
  }
  const recipients = (await prefsOf(write, news)).filter(({ uid }) => uid !== write.actor.id);
  const alerts = recipients.map((prefs): Alert => ({
    ...{ id: newId(), recipientUid: prefs.uid, read: false, ...content },
    notice: ticket?.sample ? 'sample' : noticeFor(kind, prefs, write.now),
  }));
  if (alerts.length === 0) return [];
  await storeAlerts(write, alerts);
  for (const { recipientUid } of alerts) write.announce({ topic: 'alerts', memberUid: recipientUid });
  await write.happened('alertsRaised', { alerts });
  return alerts;
}

/** Stores them among their recipients' own. Of one that is there already, only the mark changes. */
export async function storeAlerts({ db }: Write, alerts: Alert[]): Promise<void> {
  if (alerts.length === 0) return;
  await db
    .insertInto('alerts')
    .values(alerts.map(({ read, ...alert }) => ({ ...alert, read: Number(read) })))
    .onConflict((conflict) =>
      conflict.columns(['recipientUid', 'id']).doUpdateSet((eb) => ({ read: eb.ref('excluded.read') })),
    )
    .execute();
}

function shortened(text: string): string {
  return storable(
    text.length > alertLimits.text
      ? `${text.slice(0, alertLimits.text - 1).replace(/\p{Surrogate}$/u, '')}…`
      : text,
  );
}
