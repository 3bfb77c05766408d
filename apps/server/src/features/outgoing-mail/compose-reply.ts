import { buffer } from 'node:stream/consumers';
import type { Ticket } from '@desk/core/model/ticket';
import { markHeaders } from '@desk/core/model/mail';
import type { CustomerVisibleItem } from '@desk/core/rules/customer-view';
import { escapeHtml } from '@desk/core/rules/rich-text';
import type { Read } from '../../desk/desk';
import { filesOf, openAttachment } from '../attachments';
import { privateLink } from '../private-links';
import { answerSubject, threadOf, without } from './conversation';
import { addresseesOf } from './delivery';
import { messageId, ticketToken } from './marks';
import type { OutgoingMail } from './send-mail';
import type { Sender } from './sender';
import { readSignature } from './signatures';

export const linkLine = 'Read and answer this request online';

// The first letter decides, as it does in the app.
const rightToLeft = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Of the timeline, the mail holds this one item: no history is quoted. Every try gives the same Message-ID. */
export async function composeReply(
  read: Read,
  ticket: Ticket,
  reply: CustomerVisibleItem,
  sender: Sender,
): Promise<OutgoingMail['message']> {
  const { convert } = await import('html-to-text');
  const signature = await readSignature(read, reply.authorId);
  // The link shows the whole conversation and answers as the contact. Neither someone in CC may have it,
  // nor the earlier address of a ticket that was corrected while the reply waited.
  const isToContactAlone = without(addresseesOf(reply), [ticket.contact.email]).length === 0;
  const link = isToContactAlone ? await privateLink(read, ticket) : undefined;
  const thread = await threadOf(read, ticket, sender);
  const id = messageId(sender, reply.id, ticketToken(read, ticket));
  const text = convert(reply.bodyHtml, {
    wordwrap: false,
    selectors: [
      { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
      ...['h1', 'h2', 'h3'].map((selector) => ({ selector, options: { uppercase: false } })),
    ],
  });
  const mailboxes = (addresses: string[] = []): { name: string; address: string }[] =>
    addresses.map((address) => ({
      name: address === ticket.contact.email ? ticket.contact.name : '',
      address,
    }));
  return {
    ...thread,
    subject: ticket.channel === 'agent' && !thread.inReplyTo ? ticket.subject : answerSubject(ticket),
    messageId: id,
    headers: { [markHeaders.reply]: id },
    date: new Date(reply.createdAt),
    to: mailboxes(reply.envelope?.to),
    cc: mailboxes(reply.envelope?.cc),
    text: [text, signature && `-- \n${signature}`, link && `${linkLine}: ${link}`]
      .filter(Boolean)
      .join('\n\n'),
    html: [
      rightToLeft.test(text) ? `<div dir="rtl">${reply.bodyHtml}</div>` : reply.bodyHtml,
      signature && `<p>-- <br>${escapeHtml(signature).replace(/\r?\n/g, '<br>')}</p>`,
      link && `<p><a href="${escapeHtml(link)}">${linkLine}</a></p>`,
    ].join(''),
    attachments: await Promise.all(
      (await filesOf(read, reply)).map(async (file) => ({
        filename: file.name,
        contentType: file.contentType,
        // Left to itself, the composer would change the line endings of a text file.
        contentTransferEncoding: 'base64' as const,
        content: await buffer(await openAttachment(read, file)),
      })),
    ),
  };
}
