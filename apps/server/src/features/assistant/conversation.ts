import { assistantLimits } from '@desk/core/model/assistant';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { plainText, textToHtml } from '@desk/core/rules/rich-text';
import { inOrderOfTime, readableWith } from '@desk/core/rules/ticket-merge';
import type { Read } from '../../desk/desk';
import { familyOf } from '../merges';
import { loadTicket, readTimeline } from '../tickets';
import type { Conversation, Turn } from './provider';

const voices = {
  customer_message: 'customer',
  agent_reply: 'agent',
  internal_note: 'note',
  event: 'note',
} as const;

// A mail's markup can be many times its text.
const markupRead = 25 * assistantLimits.messageCharacters;

/** With those of the tickets that were merged into it, and the ids of the ones that its customer may read. */
export async function latestItems(
  read: Read,
  ticketId: string,
): Promise<{ ticket: Ticket; items: TimelineItem[]; readable: string[] }> {
  const ticket = await loadTicket(read, ticketId);
  const family = await familyOf(read, ticket);
  const histories: TimelineItem[][] = [];
  for (const holder of family)
    histories.push((await readTimeline(read, holder, { limit: assistantLimits.items })).items);
  return { ticket, items: inOrderOfTime(histories), readable: readableWith(ticket, family) };
}

export function conversationOf({ subject, status, contact }: Ticket, items: TimelineItem[]): Conversation {
  const bare = subject
    .replace(/^(?:(?:re|fwd?|aw|wg|antwort|tr) ?: ?)+/i, '')
    .replace(/^\(no subject\)$/, '');
  return {
    subject: bare,
    status,
    customerName: contact.name,
    turns: items.slice(-assistantLimits.items).flatMap(turnsOf),
  };
}

function turnsOf({ kind, authorName, bodyHtml, event, attachments }: TimelineItem): Turn[] {
  // Of the events, only a resolution's note says something that the ticket's status does not.
  if (kind === 'event' && !event?.note) return [];
  const html = kind === 'event' ? textToHtml(`Resolved: ${event?.note}`) : bodyHtml;
  const files = attachments.filter(({ inline }) => !inline).map(({ name }) => name);
  return [{ voice: voices[kind], author: authorName, text: ownWords(html), files }];
}

/** The start of a message, without what it quotes. A message that is all quotation is kept. */
function ownWords(html: string): string {
  const source = html.slice(0, markupRead).replace(/<[^<>]*$/, '');
  // Mail programs wrap their HTML anywhere, which breaks no line for the reader.
  const start = /<pre\b|white-space/.test(source) ? source : source.replace(/\s+/g, ' ');
  let depth = 0;
  const unquoted = start.split(/(<\/?blockquote\b[^<>]*>)/).filter((part, index) => {
    if (index % 2 === 0) return depth <= 0;
    depth += part.startsWith('</') ? -1 : 1;
    return false;
  });
  const text = plainText(unquoted.join('<br>')) || plainText(start);
  return text.slice(0, assistantLimits.messageCharacters).toWellFormed();
}
