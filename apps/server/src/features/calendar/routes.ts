import type { FastifyInstance } from 'fastify';
import { calendarEndpoints } from '@desk/core/api/calendar';
import type { Desk } from '../../desk/desk';
import { serve, type Route } from '../../http/route';
import { ticketsByDue } from '../sla';
import { listCalendarItems, loadCalendarItem } from './access';
import { createCalendarItem, deleteCalendarItem, editCalendarItem } from './change-item';
import { renderFeed } from './feed';
import { feedPath, openFeed, readFeedAddress, revokeFeed } from './feed-address';
import { listSnoozed } from './snoozed';

export const calendarRoutes: Route[] = serve(calendarEndpoints, {
  listCalendarItems: ({ read, caller, query }) => listCalendarItems(read, caller.member.uid, query),
  createCalendarItem: ({ write, body }) => write((it) => createCalendarItem(it, body)),
  getCalendarItem: ({ read, caller, params }) => loadCalendarItem(read, caller.member.uid, params.id),
  editCalendarItem: ({ write, params, body }) => write((it) => editCalendarItem(it, params.id, body)),
  async deleteCalendarItem({ write, params }) {
    await write((it) => deleteCalendarItem(it, params.id));
    return {};
  },
  listDueTickets: ({ read, caller, query }) =>
    ticketsByDue(read, { ...query, holders: [caller.member.uid, null] }, query),
  listSnoozedTickets: ({ read, caller, query }) => listSnoozed(read, caller.member.uid, query),
  getCalendarFeed: ({ read, caller }) => readFeedAddress(read, caller.member.uid),
  openCalendarFeed: ({ write, caller }) => write((it) => openFeed(it, caller.member.uid)),
  revokeCalendarFeed: ({ write, caller }) => write((it) => revokeFeed(it, caller.member.uid)),
});

/** Calendar programs cannot sign in, so the address itself is the secret. */
export function mountFeed(http: FastifyInstance, desk: Desk): void {
  http.get<{ Params: { token: string } }>(
    feedPath,
    { config: { access: 'public' }, schema: { hide: true } },
    async ({ params }, reply) => {
      const feed = await renderFeed(desk, params.token);
      return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(feed);
    },
  );
}
