import type { Ticket } from '@desk/core/model/ticket';
import { plainText } from '@desk/core/rules/rich-text';
import type { Read } from '../../../desk/desk';
import { readSignature } from '../../outgoing-mail';

// Plain-text versions add the addresses of links and the numbers of list items.
const added = /(https?:\/\/|mailto:)[^\s<>]+|^[> ]*\d+\. /gm;

/**
 * Whether the quote holds our last reply with other words between its sentences, or on the line of its last.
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
  const lines = plainText(quotedHtml).replace(added, '').split('\n').map(lettersOf);
  const [quote, whole] = [lines.join(''), sentences.join('')];
  if (quote.includes(whole)) return whole !== '' && !endsLine(lines, quote.indexOf(whole) + whole.length);
  let at = 0;
  return sentences.every((sentence) => {
    const found = quote.indexOf(sentence, at);
    at = found + sentence.length;
    return found >= 0;
  });
}

function endsLine(lines: string[], position: number): boolean {
  let passed = 0;
  return lines.some((line) => (passed += line.length) === position);
}

// Mail programs wrap and punctuate a quote as they like.
function lettersOf(text: string): string {
  return text.replace(/[^\p{L}\p{N}]+/gu, '').toLowerCase();
}
