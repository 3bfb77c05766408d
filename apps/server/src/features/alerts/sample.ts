import { memberActor } from '@desk/core/model/actor';
import { pageLimits } from '@desk/core/model/page';
import { hour, later } from '@desk/core/model/time';
import { mentionOf } from '@desk/core/rules/mentions';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { Sample } from '../../desk/feature';
import { newId } from '../../desk/ids';
import { activeMembers, loadWorkspace } from '../members';
import { addMessage, ticketsOf } from '../tickets';
import { markAlert } from './mark-read';
import { listAlerts } from './queries';

/** The sample tickets raised alerts as they were played. This adds a mention, and leaves only the recent unread. */
export const sampleAlerts: Sample = {
  async add(write) {
    const team = await activeMembers(write);
    const you = team.find(({ uid }) => uid === write.actor.id);
    const member = team.find(({ sample }) => sample);
    const ticket = await ticketsOf(write)
      .where((eb) => eb('tickets.sample', '=', eb.lit(1)))
      .orderBy('tickets.number', 'desc')
      .executeTakeFirst();
    if (!you || !member || !ticket) return;
    const actor = memberActor({ member, workspace: await loadWorkspace(write), client: 'web' });
    const bodyHtml = textToHtml(`${mentionOf(you, team)} could you take this one? I am on another call.`);
    await addMessage({ ...write, actor }, ticket.id, { id: newId(), kind: 'internal_note', bodyHtml });
    const { items } = await listAlerts(write, you.uid, { limit: pageLimits.most });
    for (const { id, notice, createdAt } of items)
      if (notice === 'sample' && createdAt < later(write.now, -hour)) await markAlert(write, id, true);
  },
  // The alerts themselves go with their tickets.
  remove: async (write) => write.announce({ topic: 'alerts' }),
};
