import { routedKinds, type NotificationPrefs, type PrefsChanges } from '@desk/core/model/alert';
import { requireUsableHours } from '@desk/core/rules/quiet-hours';
import { insertRow } from '../../db/rows';
import type { Write } from '../../desk/desk';
import { loadPrefs } from './preferences';
import { retirePrefs } from './team-alerts';

export async function changePrefs(write: Write, changes: PrefsChanges): Promise<NotificationPrefs> {
  const before = await loadPrefs(write, write.actor.id);
  const prefs = { ...before, ...changes };
  requireUsableHours(prefs);
  const { uid: memberUid, quietStart, quietEnd, timeZone } = prefs;
  const row = {
    mutedKinds: routedKinds.filter((kind) => !prefs[kind]).join(),
    quietStart,
    quietEnd,
    timeZone,
  };
  await retirePrefs(write, before);
  await insertRow(write, 'notification_prefs', { memberUid, ...row }, { replacing: ['memberUid'] });
  write.announce({ topic: 'notification-prefs', memberUid });
  return prefs;
}
