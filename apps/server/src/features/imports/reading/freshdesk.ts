import { priorities, type Status } from '@desk/core/model/ticket';
import { sourceId, type Body } from '../records';
import { addressOf, personIn, type DeskRecords } from './desk-records';
import { fieldsAt, idIn, isFields, listIn, textIn, timeIn, type Fields } from './json-fields';

const desk = 'Freshdesk';

/** A folder's `visibility`. */
export const visibleToAll = 1;
const published = 2;

const statuses = new Map<number, Status>([
  [2, 'open'],
  [3, 'pending'],
  [4, 'resolved'],
  [5, 'closed'],
]);

/** Takes the fields of both versions of the API. */
export function readTicket(records: DeskRecords, fields: Fields, where: string): void {
  const id = idIn(fields.display_id, fields.id);
  if (fields.deleted === true) return records.skip('tickets', `ticket ${id}`, 'It was deleted in Freshdesk');
  const status = statuses.get(Number(textIn(fields.status)));
  if (!status)
    records.remark(
      'tickets',
      `ticket ${id}`,
      `Its status ${idIn(fields.status) ?? ''} is not a standard one, and is taken as open`,
    );
  const requester = fieldsAt(fields.requester);
  const [requesterId, assigneeId] = [idIn(fields.requester_id, requester.id), idIn(fields.responder_id)];
  const email = textIn(requester.email, fields.email);
  const name = textIn(requester.name, fields.requester_name, fields.name);
  const phone = textIn(requester.phone, requester.mobile);
  const knownAs = requesterId ?? (email && `of-${id}`);
  if (email ?? name) records.user(desk, { id: knownAs, name, email, phone, isAgent: false });
  const responder = textIn(fields.responder_name);
  if (responder) records.user(desk, { id: assigneeId, name: responder, isAgent: true });

  const stats = fieldsAt(fields.stats);
  records.ticket(
    {
      desk,
      id,
      assigneeId,
      requesterId: knownAs,
      ...bodyOf(fields, 'description'),
      organization: textIn(fieldsAt(fields.company).name),
      subject: textIn(fields.subject) ?? '',
      isPublic: true,
      status: status ?? 'open',
      priority: priorities[Number(textIn(fields.priority)) - 1] ?? 'normal',
      type: /request/i.test(textIn(fields.type, fields.ticket_type) ?? '') ? 'request' : 'ticket',
      isSpam: fields.spam === true,
      ccIds: [],
      ccEmails: listIn(fields.cc_emails ?? fieldsAt(fields.cc_email).cc_emails).flatMap(
        (it) => addressOf(textIn(it)) ?? [],
      ),
      createdAt: timeIn(fields.created_at),
      updatedAt: timeIn(fields.updated_at),
      resolvedAt: timeIn(stats.resolved_at, stats.closed_at),
      attachments: fields.attachments,
    },
    fields.tags,
    where,
  );
  for (const entry of listIn(fields.conversations ?? fields.notes))
    readComment(records, fieldsAt(fieldsAt(entry).note ?? entry), where, id);
}

export function readComment(records: DeskRecords, fields: Fields, where: string, ticketId?: string): void {
  const id = idIn(fields.id);
  if (fields.deleted === true)
    return records.skip('messages', `comment ${id}`, 'It was deleted in Freshdesk');
  records.comment(
    {
      desk,
      id,
      ...bodyOf(fields, 'body'),
      attachments: fields.attachments,
      authorId: idIn(fields.user_id),
      from: personIn(textIn(fields.from_email)),
      createdAt: timeIn(fields.created_at),
      isPublic: fields.private === false,
      isIncoming: typeof fields.incoming === 'boolean' ? fields.incoming : undefined,
    },
    ticketId,
    where,
  );
}

/** A contact, or an agent, whose own details stand under `contact` or `user`. */
export function readUser(records: DeskRecords, fields: Fields, where: string): void {
  const inner = fields.contact ?? fields.user;
  const person = isFields(inner) ? inner : fields;
  const id = idIn(fields.user_id, fields.id);
  const isGone = person.deleted === true;
  if (isGone) records.skip('contacts', `user ${id}`, 'The user was deleted in Freshdesk');
  const user = {
    id,
    name: textIn(person.name),
    email: textIn(person.email),
    phone: textIn(person.phone, person.mobile),
    isAgent: isFields(inner) || fields.helpdesk_agent === true,
    organizationId: idIn(fields.company_id, fields.customer_id),
  };
  records.user(desk, user, isGone ? undefined : where);
}

export function readArticle(records: DeskRecords, fields: Fields, where: string): void {
  records.article(
    {
      desk,
      id: idIn(fields.id),
      attachments: fields.attachments,
      title: textIn(fields.title) ?? '',
      html: textIn(fields.description) ?? '',
      isDraft: fields.status !== published,
      sectionIds: [
        sourceId(desk, 'section', idIn(fields.folder_id) ?? ''),
        sourceId(desk, 'category', idIn(fields.category_id) ?? ''),
      ],
      authorId: idIn(fields.agent_id, fields.user_id),
      updatedAt: timeIn(fields.updated_at, fields.created_at),
    },
    where,
  );
}

// Version 1 has `x` as text beside `x_html`. Version 2 has `x` as HTML beside `x_text`.
function bodyOf(fields: Fields, name: 'description' | 'body'): Body {
  const [plain, html] = `${name}_html` in fields ? [name, `${name}_html`] : [`${name}_text`, name];
  const rich = textIn(fields[html]);
  return rich && /[<&]/.test(rich) ? { html: rich } : { text: textIn(fields[plain], rich) };
}
