import { priorities, type Status } from '@desk/core/model/ticket';
import { sourceId } from '../records';
import { addressOf, type DeskRecords } from './desk-records';
import { fieldsAt, idIn, isFields, listIn, textIn, timeIn, type Fields } from './json-fields';

const desk = 'Zendesk';

const statuses = new Map<string | undefined, Status>([
  ['new', 'new'],
  ['open', 'open'],
  ['pending', 'pending'],
  ['hold', 'pending'],
  ['solved', 'resolved'],
  ['closed', 'closed'],
]);

/** The API names people by id. The account export puts their records, and the comments, inside the ticket. */
export function readTicket(records: DeskRecords, fields: Fields, where: string): void {
  const id = idIn(fields.id);
  const word = textIn(fields.status)?.toLowerCase();
  if (word === 'deleted') return records.skip('tickets', `ticket ${id}`, 'It was deleted in Zendesk');
  const status = statuses.get(word);
  if (word && !status)
    records.remark('tickets', `ticket ${id}`, `Its status “${word.slice(0, 40)}” is taken as open`);
  const person = (role: string): string | undefined => idIn(fields[`${role}_id`], fieldsAt(fields[role]).id);
  const [requesterId, submitterId] = [person('requester'), person('submitter')];
  const comments = listIn(fields.comments);
  const isSelfMade = !submitterId || submitterId === requesterId;

  const organization = textIn(fieldsAt(fields.organization).name);
  for (const user of [fields.requester, fields.submitter, fields.assignee, ...listIn(fields.collaborator)])
    if (isFields(user)) readUser(records, user);
  const sender = fieldsAt(fields.via, 'source', 'from');
  const email = addressOf(textIn(sender.address));
  if (requesterId && email && isSelfMade)
    records.name(sourceId(desk, 'user', requesterId), {
      email,
      name: textIn(sender.name) ?? '',
      isHint: true,
    });

  records.ticket(
    {
      desk,
      id,
      requesterId,
      submitterId,
      organization,
      assigneeId: person('assignee'),
      subject: textIn(fields.subject, fields.raw_subject) ?? '',
      text: textIn(fields.description),
      // The description is the first comment, which an agent may have written as a note.
      isPublic: fields.is_public !== false && isSelfMade,
      status: status ?? 'open',
      priority: priorities.find((it) => it === textIn(fields.priority)?.toLowerCase()) ?? 'normal',
      type: fields.type === 'task' ? 'request' : 'ticket',
      isSpam: false,
      ccIds: listIn(fields.email_cc_ids).flatMap((it) => idIn(it) ?? []),
      ccEmails: [],
      createdAt: timeIn(fields.created_at),
      updatedAt: timeIn(fields.updated_at),
      resolvedAt: timeIn(fieldsAt(fields.metric_set).solved_at, fieldsAt(fields.dates).solved_at),
      dueAt: timeIn(fields.due_at),
      attachments: fields.attachments,
    },
    fields.tags,
    where,
  );
  for (const comment of comments) readComment(records, fieldsAt(comment), where, id);
  if (fields.error)
    records.remark('tickets', `ticket ${id}`, `Zendesk left part of it out: ${textIn(fields.error)}`);
}

export function readComment(records: DeskRecords, fields: Fields, where: string, ticketId?: string): void {
  const system = fieldsAt(fields.metadata, 'system');
  const sender = fieldsAt(fields.via, 'source', 'from');
  const email = addressOf(textIn(sender.address));
  if (isFields(fields.author)) readUser(records, fields.author);
  const html = textIn(fields.html_body);
  records.comment(
    {
      desk,
      id: idIn(fields.id),
      html,
      attachments: fields.attachments,
      text: html ? undefined : textIn(fields.body, fields.plain_body),
      authorId: idIn(fields.author_id, fieldsAt(fields.author).id),
      from: email ? { email, name: textIn(sender.name) ?? '' } : undefined,
      createdAt: timeIn(fields.created_at),
      isPublic: fields.public === true,
      messageId: textIn(system.message_id)?.match(/[^<>\s]{1,250}/)?.[0],
    },
    ticketId,
    where,
  );
}

/** An audit, or an entry of the incremental export of ticket events. */
export function readAudit(records: DeskRecords, audit: Fields, where: string, ticketId?: string): void {
  const inherited = { ...audit, id: undefined, author_id: audit.author_id ?? audit.updater_id };
  let isKept = false;
  for (const event of listIn(audit.events ?? audit.child_events).map((it) => fieldsAt(it))) {
    const type = textIn(event.type, event.event_type) ?? '';
    const to = statuses.get(textIn(event.field_name === 'status' ? event.value : event.status));
    const isChange = to !== undefined && [event.type, event.event_type].includes('Change');
    if (type.endsWith('Comment')) readComment(records, { ...inherited, ...event }, where, ticketId);
    else if (isChange) {
      const change = { from: statuses.get(textIn(event.previous_value)), to };
      const by = {
        authorId: idIn(inherited.author_id),
        createdAt: timeIn(audit.created_at, audit.timestamp),
      };
      records.comment(
        { desk, id: idIn(event.id), change, isPublic: false, attachments: [], ...by },
        ticketId,
        where,
      );
    } else continue;
    isKept = true;
  }
  if (!isKept)
    records.skip('other', `audit ${idIn(audit.id)}`, 'It holds no comment and no change of status');
}

export function readUser(records: DeskRecords, fields: Fields, where?: string): void {
  const id = idIn(fields.id);
  const isGone = fields.active === false;
  if (isGone && where) records.skip('contacts', `user ${id}`, 'The user was deleted in Zendesk');
  const user = {
    id,
    name: textIn(fields.name),
    email: textIn(fields.email),
    phone: textIn(fields.phone),
    isAgent: /^(agent|admin)/i.test(textIn(fields.role, fieldsAt(fields.role).name) ?? ''),
    organizationId: idIn(fields.organization_id),
    organization: textIn(fieldsAt(fields.organization).name),
  };
  records.user(desk, user, isGone ? undefined : where);
}

export function readArticle(records: DeskRecords, fields: Fields, where: string): void {
  const [id, locale] = [idIn(fields.id), textIn(fields.locale)];
  const isTranslation = id && locale && locale !== (fields.source_locale ?? locale);
  records.article(
    {
      desk,
      id: isTranslation ? `${id} ${locale}` : id,
      title: textIn(fields.title) ?? '',
      html: textIn(fields.body) ?? '',
      isDraft: fields.draft !== false,
      // Zendesk shows an article without a user segment to everyone.
      isPublic: fields.user_segment_id === null && listIn(fields.user_segment_ids).length === 0,
      sectionIds: [sourceId(desk, 'section', idIn(fields.section_id) ?? '')],
      authorId: idIn(fields.author_id),
      updatedAt: timeIn(fields.edited_at, fields.updated_at, fields.created_at),
      attachments: [],
    },
    where,
  );
}
