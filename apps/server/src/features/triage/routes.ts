import { triageEndpoints } from '@desk/core/api/triage';
import { found } from '@desk/core/model/refusal';
import { serve, type Route } from '../../http/route';
import { mergeTicket } from '../merges';
import { addAnswer, withdrawAnswer } from './answers';
import { recentNotes } from './resolution-notes';
import { blockSenderOf } from './spam';

export const triageRoutes: Route[] = serve(triageEndpoints, {
  listResolutionNotes: async ({ read, caller }) => ({ notes: await recentNotes(read, caller) }),
  addAnswer: ({ write, params, body }) => write((it) => addAnswer(it, params.id, body)),
  withdrawAnswer: async ({ write, params }) =>
    found(await write((it) => withdrawAnswer(it, params.id, params.itemId))),
  mergeTicket: ({ write, params, body }) => write((it) => mergeTicket(it, params.id, body.intoTicketId)),
  async blockSender({ write, params }) {
    await write((it) => blockSenderOf(it, params.id));
    return {};
  },
});
