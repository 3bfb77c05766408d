import { queueEndpoints } from '@desk/core/api/queues';
import { serve, type Route } from '../../http/route';
import { countNeedsReply } from './needs-reply';
import { findPassages } from './passages';
import { listReadMarks, markRead } from './read-marks';
import { createView, deleteView, editView, listViews } from './saved-views';
import { listTags } from './tags';

export const queueRoutes: Route[] = serve(queueEndpoints, {
  getNeedsReply: ({ read, caller }) => countNeedsReply(read, caller),
  listViews: async ({ read, caller }) => ({
    items: await listViews(read, caller.member.uid),
    nextCursor: null,
  }),
  createView: ({ write, body }) => write((it) => createView(it, body)),
  editView: ({ write, params, body }) => write((it) => editView(it, params.id, body)),
  async deleteView({ write, params }) {
    await write((it) => deleteView(it, params.id));
    return {};
  },
  listTags: ({ read, query }) => listTags(read, query),
  listReadMarks: async ({ read, caller, query }) => ({
    items: await listReadMarks(read, caller.member.uid, query.ticketIds),
  }),
  async markRead({ write, body }) {
    await write((it) => markRead(it, body));
    return {};
  },
  listPassages: async ({ read, query }) => ({ items: await findPassages(read, query.q, query.ticketIds) }),
});
