import type { FastifyInstance } from 'fastify';
import { mailEndpoints, rawMailPaths } from '@desk/core/api/mail';
import { idParams, parsed } from '@desk/core/model/fields';
import { mailRefusals, receiptSchema } from '@desk/core/model/mail';
import { found, Refusal, refusalSchema } from '@desk/core/model/refusal';
import { gates } from '@desk/core/rules/permissions';
import type { Desk } from '../../desk/desk';
import { serve, type Route } from '../../http/route';
import { takeBodiesAsStreams } from '../../http/streamed-body';
import { blockSender, listBlocked, unblockSender } from './blocked-senders';
import { listLedger } from './ledger';
import { openOriginal, readOriginal, recoverMail } from './originals';
import { receiveMail } from './receive-mail';

export const mailRoutes: Route[] = serve(mailEndpoints, {
  listReceivedMails: ({ read, query }) => listLedger(read, query),
  getOriginalMail: ({ read, caller, params }) => readOriginal(read, caller, params.id),
  recoverMail: ({ read, write, params, body }) => recoverMail(read, write, { ...params, ...body }),
  listBlockedSenders: ({ read, query }) => listBlocked(read, query),
  blockSender: ({ write, body }) => write((it) => blockSender(it, body.sender)),
  async unblockSender({ write, params }) {
    await write((it) => unblockSender(it, params.id));
    return {};
  },
});

export async function mountRawMail(http: FastifyInstance, desk: Desk): Promise<void> {
  http.get(
    rawMailPaths.download,
    { config: { access: gates.anyMember }, schema: { summary: 'A received mail, byte for byte' } },
    async (request, reply) => {
      const caller = found(request.caller);
      const raw = await openOriginal(
        desk.read(caller.workspace.id),
        caller,
        parsed(idParams, request.params).id,
      );
      return reply
        .headers({
          'content-disposition': 'attachment; filename="original.eml"',
          'cache-control': 'no-store',
        })
        .type('message/rfc822')
        .send(raw);
    },
  );

  await http.register(async (streaming) => {
    takeBodiesAsStreams(streaming);
    const schema = {
      summary: 'Take in the raw mail in the body',
      response: { 200: receiptSchema, '4xx': refusalSchema },
    };
    // Posting a mail speaks for any customer, which is more than an agent may do.
    streaming.post(rawMailPaths.post, { config: { access: gates.lead }, schema }, async (request) => {
      const size = Number(request.headers['content-length'] ?? 0);
      const content = request.raw.iterator({ destroyOnReturn: false });
      const receipt = await receiveMail(desk, found(request.caller).workspace.id, { content, size });
      if (receipt.reason === mailRefusals.tooLarge.message) throw new Refusal(mailRefusals.tooLarge);
      return receipt;
    });
  });
}
