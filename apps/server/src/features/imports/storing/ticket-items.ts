import { createHash } from 'node:crypto';
import { mailLimits } from '@desk/core/model/mail';
import type { ItemKind } from '@desk/core/model/timeline';
import { eventSentence } from '@desk/core/rules/event-sentence';
import { escapeHtml, plainText, textToHtml } from '@desk/core/rules/rich-text';
import { sanitizeMailHtml } from '../../../html/sanitize-mail';
import type { PastItem } from '../../tickets';
import type { Body, Place, SourceComment } from '../records';
import type { Run } from '../run';
import { plainParagraphs } from './plain-paragraphs';
import type { Person, Who } from './people';
import type { History } from './ticket-history';

/** A timeline item whose author may be the requester, who has no contact yet. */
export type DraftItem = PastItem & {
  id: string;
  createdAt: string;
  byRequester?: boolean;
  messageId?: string;
};

export interface Cast {
  ticketId: string;
  createdAt: string;
  requester: Person;
  who: Who;
}

const description = 'description';

/** The same comment always gets the same id, by which a second run knows it. It sorts next to its ticket's. */
export function itemId(ticketId: string, commentId: string): string {
  return (
    ticketId.slice(0, 24) + createHash('sha256').update(`${ticketId} ${commentId}`).digest('hex').slice(0, 12)
  );
}

/** Oldest first. Zendesk's description is also its first comment, and is given once. */
export function itemsOf(run: Run, history: History, cast: Cast): DraftItem[] {
  const { source, desk } = history;
  const comments = history.comments
    .map((comment) =>
      Object.assign(comment, { createdAt: comment.createdAt ?? source?.updatedAt ?? cast.createdAt }),
    )
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || Number(a.id) - Number(b.id) || 0);
  const first = comments.find(({ change }) => !change);
  const opening = desk === 'Zendesk' && first && isOpening(first, history, cast) ? first : undefined;
  const items = comments.flatMap((comment) => {
    const item = itemOf(run, history, cast, comment === opening ? { ...comment, id: description } : comment);
    return [item, ...filesLeftBy(item, comment.filesLeft)];
  });
  if (!source || opening) return items;
  const { isPublic, submitterId = source.requesterId, html, text } = source;
  const request = {
    ...source,
    html,
    text,
    isPublic,
    id: description,
    authorId: submitterId,
    createdAt: cast.createdAt,
  };
  const item = itemOf(run, history, cast, request);
  return [...(item.bodyHtml ? [item] : []), ...filesLeftBy(item, source.filesLeft), ...items];
}

export function importEvent(id: string, createdAt: string, sentence: string): DraftItem {
  return { id, createdAt, kind: 'event', event: { type: 'import' }, bodyHtml: escapeHtml(sentence) };
}

function isOpening(
  comment: SourceComment & { createdAt: string },
  { source, stored }: History,
  { createdAt }: Cast,
): boolean {
  // Zendesk may stamp the two a moment apart.
  if (
    Date.parse(comment.createdAt) - Date.parse(createdAt) <= 2000 &&
    !source?.text &&
    !stored?.ticket.description
  )
    return true;
  const letters = (text: string): string =>
    text
      .slice(0, 1000)
      .replace(/[^\p{L}\p{N}]/gu, '')
      .slice(0, 200);
  const described = letters(source?.text ?? stored?.ticket.description ?? '');
  const said = letters(comment.text ?? plainText(comment.html ?? ''));
  return said === described || Date.parse(comment.createdAt) === Date.parse(createdAt);
}

function itemOf(
  run: Run,
  history: History,
  cast: Cast,
  comment: SourceComment & { createdAt: string },
): DraftItem {
  const { desk, authorId, createdAt, change, messageId } = comment;
  const isRequester =
    authorId === history.source?.requesterId && (authorId !== undefined || comment.id === description);
  const role = (comment.isIncoming ?? isRequester) ? 'user' : 'agent';
  const person =
    isRequester && role === 'user' ? cast.requester : cast.who(desk, authorId, role, comment.from);
  const kind = change ? 'event' : kindOf(comment, person, history, cast);
  const id =
    (kind !== 'customer_message' && person.member?.uid) || person.contactId || `${desk} ${authorId ?? ''}`;
  const event = change && { type: 'status', ...change };
  return {
    kind,
    createdAt,
    event,
    messageId,
    id: itemId(cast.ticketId, comment.id),
    author: { id, name: person.name },
    byRequester: person.email === cast.requester.email && id !== person.member?.uid,
    bodyHtml: event ? escapeHtml(eventSentence(event, { actorId: id })) : htmlOf(run, comment),
  };
}

function kindOf(comment: SourceComment, author: Person, { source }: History, { requester }: Cast): ItemKind {
  if (!comment.isPublic) return 'internal_note';
  const isCopied = source?.ccIds.includes(comment.authorId ?? '') && !author.isAgent;
  const isCustomer =
    comment.isIncoming ?? (author.email === requester.email || author.isAgent === false || isCopied);
  return isCustomer ? 'customer_message' : 'agent_reply';
}

function htmlOf(run: Run, { html, text = '', file, record }: Body & Place): string {
  const safe = html ? (plainParagraphs(html) ?? sanitizeMailHtml(html).html) : textToHtml(text);
  if (safe.length <= mailLimits.shown) return safe;
  const whole = plainText(safe);
  const reason = `It is kept as plain text, up to ${mailLimits.shown.toLocaleString('en')} characters`;
  run.remark({ kind: 'messages', file, record, reason });
  return textToHtml(whole.slice(0, mailLimits.shown).toWellFormed());
}

// An agent who reads "see attached" learns where the file went.
function filesLeftBy({ id, createdAt }: DraftItem, names: string[]): DraftItem[] {
  return names.length === 0
    ? []
    : [importEvent(itemId(id, 'files'), createdAt, `could not bring along ${names.join(', ')}`)];
}
