import type { Ticket } from '@desk/core/model/ticket';
import { plainText } from '@desk/core/rules/rich-text';
import type { Read } from '../../../desk/desk';
import { readSignature } from '../../outgoing-mail';

// Plain-text versions add the addresses of links and the numbers of list items.
const added = /(https?:\/\/|mailto:)[^\s<>]+|^[> ]*\d+\. /gm;

/**
 * Whether the quote holds our last reply with other words between its sentences.
 * Nothing in a mail marks such answers, but the desk knows what it wrote.
 */
export async function isTypedInto(read: Read, ticket: Ticket, quotedHtml: string): Promise<boolean> {
  const reply = await read.db
    .selectFrom('timeline_items')
    .select(['bodyHtml', 'authorId'])
    .where('ticketId', '=', ticket.id)
    .where('kind', '=', 'agent_reply')
    .where('withdrawnAt', 'is', null)
    .orderBy('position', 'desc')
    .limit((eb) => eb.lit(1))
    .executeTakeFirst();
  if (!reply) return false;
  const sent = `${plainText(reply.bodyHtml)}\n${await readSignature(read, reply.authorId)}`;
  const sentences = sent
    .replace(added, '')
    .split(/\n|[.?!:] |[。？！]/)
    .map(lettersOf)
    .filter(Boolean);
  const quote = lettersOf(plainText(quotedHtml).replace(added, ''));
  if (quote.includes(sentences.join(''))) return false;
  let at = 0;
  return sentences.every((sentence) => {
    const found = quote.indexOf(sentence, at);
    at = found + sentence.length;
    return found >= 0;
  });
}

// Mail programs wrap and punctuate a quote as they like.
function lettersOf(text: string): string {
  return text.replace(/[^\p{L}\p{N}]+/gu, '').toLowerCase();
}
