import { hour, later, minute } from '@desk/core/model/time';
import { dayAround } from '@desk/core/rules/today';
import type { Sample } from '../../desk/feature';
import { loadWorkspace } from '../members';
import { ticketsByDue } from '../sla';
import { createCalendarItem } from './change-item';

// Hours count from the start of tomorrow, so that all of them lie ahead.
const appointments = [
  { title: 'Call back', hours: 10, minutes: 15, onTicket: true },
  { title: 'Weekly review of the queue', hours: 14, minutes: 45 },
  { title: 'Site visit: set up the second till', hours: 24 + 11, minutes: 90 },
];

export const sampleCalendar: Sample = {
  async add(write) {
    const tomorrow = dayAround(write.now, (await loadWorkspace(write)).timeZone).end;
    const mine = { holders: [write.actor.id], withUndated: true };
    const [ticket] = (await ticketsByDue(write, mine, { limit: 1 })).items;
    for (const { title, hours, minutes, onTicket } of appointments) {
      const startAt = later(tomorrow, hours * hour);
      const linked = onTicket && ticket && { title: `${title} ${ticket.contact.name}`, ticketId: ticket.id };
      const endAt = later(startAt, minutes * minute);
      await createCalendarItem(write, { title, startAt, endAt, ...linked, sample: true });
    }
  },
  async remove(write) {
    const owners = write.db.selectFrom('members').select('uid').where('workspaceId', '=', write.workspaceId);
    await write.db
      .deleteFrom('calendar_items')
      .where('ownerUid', 'in', owners)
      .where('sample', '=', 1)
      .execute();
    write.announce({ topic: 'calendar' });
  },
};
