import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { serve, type Route } from '../../http/route';
import { loadTicket } from '../tickets';
import { readAcknowledgement, saveAcknowledgement } from './acknowledgement';
import { changeCc, readRecipients } from './conversation';
import { resendReply } from './reply-queue';
import { readSignature, saveSignature } from './signatures';
import { settleWaitingReplies } from './waiting-replies';

export const outgoingMailRoutes: Route[] = serve(outgoingMailEndpoints, {
  getRecipients: async ({ read, params }) => readRecipients(read, await loadTicket(read, params.id)),
  changeCc: ({ write, params, body }) =>
    write(async (it) => changeCc(it, await loadTicket(it, params.id), body)),
  async resendReply({ write, params }) {
    await write(async (it) => resendReply(it, await loadTicket(it, params.id), params.itemId));
    return {};
  },
  getSignature: async ({ read, caller }) => ({ signature: await readSignature(read, caller.member.uid) }),
  async saveSignature({ write, caller, body }) {
    await write((it) => saveSignature(it, caller.member.uid, body.signature));
    return body;
  },
  getAcknowledgement: ({ read }) => readAcknowledgement(read),
  saveAcknowledgement: ({ write, body }) => write((it) => saveAcknowledgement(it, body)),
  settleWaitingReplies: async ({ write, body }) => ({ count: await settleWaitingReplies(write, body.send) }),
});
