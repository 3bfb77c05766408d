import { otherDesks, sourceId, type OtherDesk } from '../records';
import type { Run } from '../run';
import { DeskRecords } from './desk-records';
import * as freshdesk from './freshdesk';
import { fieldsAt, hasAny, idIn, isFields, textIn, type Fields } from './json-fields';
import { hasValuePerLine, valuesOfDocument, valuesOfLines } from './json-values';
import { bytesOf, startOf, textOf, type TextFile } from './text';
import { unreadable } from './unreadable';
import * as zendesk from './zendesk';

/** What the surroundings of a record say about it. */
interface Context {
  where: string;
  /** The key under which it stood. */
  list?: string;
  ticketId?: string;
}

const commentLists = /^(comments?|conversations?|notes?|audits?)$/;
const otherLists =
  /^((helpdesk_)?tickets?|ticket_events|users?|contacts?|agents?|organizations?|company|companies|customer|articles?|sections?|folders?|category|categories|results|data)$/;
const deepestWrapping = 5;

/** Takes API answers, exports and one record a line. Each record is told by its fields, so a file may mix them. */
export async function readDeskFile(run: Run, file: TextFile): Promise<void> {
  const standsAlone = (list: string, entry: unknown): boolean =>
    otherLists.test(list) || (commentLists.test(list) && 'ticket_id' in fieldsAt(entry));
  const text = textOf(bytesOf(run, file), file);
  const batches = hasValuePerLine(await startOf(file))
    ? valuesOfLines(text)
    : valuesOfDocument(text, standsAlone);
  const records = new DeskRecords(run, file.name);
  const ticketId = ticketNamedIn(file.name);
  for await (const batch of batches) {
    for (const found of batch) {
      if ('problem' in found) records.leave(found.where, found.problem);
      else unwrap(records, found.value, { where: found.where, list: found.list, ticketId }, 0);
    }
  }
  if (records.understood === 0 && records.left > 0)
    throw unreadable('The JSON holds no records of Zendesk or Freshdesk');
}

function unwrap(records: DeskRecords, value: unknown, context: Context, depth: number): void {
  if (depth > deepestWrapping || !(Array.isArray(value) || isFields(value)))
    return records.leave(context.where, 'It is not a record');
  if (Array.isArray(value)) return value.forEach((entry) => unwrap(records, entry, context, depth + 1));
  const isRecord = hasAny(value, 'id', 'subject', 'body', 'html_body', 'body_text', 'email', 'events');
  const lists = Object.keys(value).filter(
    (key) => (commentLists.test(key) || otherLists.test(key)) && typeof value[key] === 'object',
  );
  if (isRecord && take(records, value, context)) return;
  if (lists.length === 0)
    return records.leave(
      context.where,
      textIn(value.error) ?? 'It is no ticket, comment, user, organization or article',
    );
  const pages = textIn(
    value.next_page,
    value.previous_page,
    fieldsAt(value.links).next,
    fieldsAt(value.links).prev,
  );
  const ticketId = idIn(
    value.ticket_id,
    fieldsAt(value.ticket).id,
    value.id,
    ticketNamedIn(pages ?? ''),
    context.ticketId,
  );
  for (const list of lists)
    if (value[list]) unwrap(records, value[list], { ...context, list, ticketId }, depth + 1);
}

function take(records: DeskRecords, fields: Fields, { where, list = '', ticketId }: Context): boolean {
  const ticket = idIn(fields.ticket_id, ticketId);
  if (hasAny(fields, 'events', 'child_events')) zendesk.readAudit(records, fields, where, ticket);
  else if (hasAny(fields, 'title') && hasAny(fields, 'body')) zendesk.readArticle(records, fields, where);
  else if (hasAny(fields, 'title') && hasAny(fields, 'description'))
    freshdesk.readArticle(records, fields, where);
  else if (hasAny(fields, 'body', 'html_body', 'body_text', 'body_html', 'plain_body')) {
    const isFreshdesk =
      hasAny(fields, 'private', 'incoming', 'body_text', 'user_id') || /^(conv|note)/.test(list);
    (isFreshdesk ? freshdesk : zendesk).readComment(records, fields, where, ticket);
  } else if (hasAny(fields, 'subject', 'requester_id') || /tickets?$/.test(list)) {
    const isFreshdesk =
      /^\d+$/.test(textIn(fields.status) ?? '') || hasAny(fields, 'responder_id', 'description_text');
    (isFreshdesk ? freshdesk : zendesk).readTicket(records, fields, where);
  } else if (isFields(fields.contact ?? fields.user)) freshdesk.readUser(records, fields, where);
  else if (hasAny(fields, 'role') || list === 'users') zendesk.readUser(records, fields, where);
  else if (hasAny(fields, 'email', 'mobile', 'phone')) freshdesk.readUser(records, fields, where);
  else return takeName(records, fields, list);
  return true;
}

// Organizations and the sections of a help centre give only their names.
function takeName(records: DeskRecords, fields: Fields, list: string): boolean {
  const [id, name] = [idIn(fields.id), textIn(fields.name)];
  if (!id || !name) return false;
  const named = (desks: readonly OtherDesk[], kind: 'organization' | 'section' | 'category'): true => {
    const isPublic = fields.visibility === freshdesk.visibleToAll;
    for (const desk of desks) records.name(sourceId(desk, kind, id), { name, isPublic });
    return true;
  };
  if (hasAny(fields, 'visibility') || /^folder/.test(list)) return named(['Freshdesk'], 'section');
  if (hasAny(fields, 'category_id') || /^section/.test(list)) return named(['Zendesk'], 'section');
  if (hasAny(fields, 'visible_in_portals') || /^categor/.test(list)) return named(otherDesks, 'category');
  if (hasAny(fields, 'domain_names') || /^organization/.test(list)) return named(['Zendesk'], 'organization');
  return (
    (hasAny(fields, 'domains') || /^(compan|customer)/.test(list)) && named(['Freshdesk'], 'organization')
  );
}

// Zendesk's list of comments does not name its ticket. "tickets-2" would be a second page, so it does not count.
function ticketNamedIn(path: string): string | undefined {
  return /(?:tickets[/\\]|ticket[-_ ]?)(\d+)[-_./\\ ](?:comments|conversations|audits)/i.exec(path)?.[1];
}
