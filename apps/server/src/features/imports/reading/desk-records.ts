import { contactLimits } from '@desk/core/model/contact';
import type { RecordKind } from '@desk/core/model/import';
import { ticketLimits } from '@desk/core/model/ticket';
import { addressesIn, contactInRow, isAddress, lineOf } from '@desk/core/rules/imported-contact';
import { ticketSubject } from '../../mail';
import {
  sourceId,
  ticketKey,
  type Named,
  type OtherDesk,
  type Place,
  type SourceArticle,
  type SourceComment,
  type SourceTicket,
} from '../records';
import type { Run } from '../run';
import { sortable } from '../stage';
import { fieldsAt, listIn, tagsIn, textIn } from './json-fields';
import { stageContact } from './stage-contact';

interface User extends Partial<Named> {
  id: string | undefined;
  isAgent: boolean;
  organizationId?: string;
  organization?: string;
}

/** A record as its desk's reader gives it, with its id and attachments still unchecked. */
type Given<Kept> = Omit<Kept, keyof Place | 'id' | 'filesLeft' | 'tags'> & {
  id: string | undefined;
  attachments: unknown;
};

/** Puts the records of one file on the stage. What Zendesk's and Freshdesk's have in common is decided here. */
export class DeskRecords {
  understood = 0;
  left = 0;

  constructor(
    private readonly run: Run,
    private readonly file: string,
  ) {}

  leave(record: string, reason: string): void {
    this.left++;
    this.run.skip({ kind: 'other', file: this.file, record, reason: lineOf(reason, 200) });
  }

  skip(kind: RecordKind, record: string, reason: string): void {
    this.understood++;
    this.run.skip({ kind, file: this.file, record, reason });
  }

  remark(kind: RecordKind, record: string, reason: string): void {
    this.run.remark({ kind, file: this.file, record, reason });
  }

  name(id: string, named: Named): void {
    this.understood++;
    const isRepeat = named.isHint && !this.run.isFirst(`hint ${id} ${named.name} ${named.email}`);
    if (!isRepeat)
      this.run.shelves.names.add(id, {
        ...named,
        name: lineOf(named.name, contactLimits.name),
        file: this.file,
      });
  }

  /** `where` is left out for a user who stands inside a ticket, and is met again and again. */
  user(desk: OtherDesk, { id, isAgent, organizationId, organization, ...given }: User, where?: string): void {
    const named = { name: given.name ?? '', email: addressOf(given.email), phone: given.phone };
    const record = id ? `${isAgent ? 'agent' : 'user'} ${id}` : (where ?? '');
    if (id) this.name(sourceId(desk, isAgent ? 'agent' : 'user', id), { ...named, isHint: !where });
    if (!where) return;
    this.understood++;
    if (isAgent) return;
    stageContact(
      this.run,
      { file: this.file, record },
      {
        name: given.name,
        emails: [given.email ?? ''],
        phone: given.phone,
        organization,
        organizationId: organizationId && sourceId(desk, 'organization', organizationId),
      },
    );
  }

  ticket({ id, attachments, ...ticket }: Given<SourceTicket>, givenTags: unknown, where: string): void {
    if (!id) return this.skip('tickets', where, 'It has no id');
    const record = `ticket ${id}`;
    const { tags, isCut } = tagsIn(givenTags);
    if (isCut)
      this.remark(
        'tickets',
        record,
        `Its tags are cut to ${ticketLimits.tags} of ${ticketLimits.tag} characters`,
      );
    if (!ticket.createdAt) this.remark('tickets', record, 'It has no valid date of creation');
    this.understood++;
    const filesLeft = this.leaveFiles(`${ticket.desk} ${record}`, record, attachments);
    const { desk } = ticket;
    const subject = ticketSubject(ticket.subject);
    if (lineOf(ticket.subject).length > subject.length)
      this.remark('tickets', record, `Its subject is cut to ${ticketLimits.subject} characters`);
    this.run.shelves.ticketIds.add(sortable(id), null);
    this.run.shelves.tickets.add(ticketKey(desk, id), {
      desk,
      id,
      ticket: Object.assign(ticket, { id, subject, tags, filesLeft, file: this.file, record }),
    });
  }

  comment(comment: Given<SourceComment>, ticketId: string | undefined, where: string): void {
    const { id, attachments } = comment;
    const name = id ? `comment ${id}` : where;
    if (!ticketId) {
      const advice = 'Give it a ticket_id, or name the file like ticket-123-comments.json.';
      return this.skip('messages', name, `The file does not say which ticket it belongs to. ${advice}`);
    }
    const record = `${name} of ticket ${ticketId}`;
    const filesLeft = this.leaveFiles(`${comment.desk} ${record}`, record, attachments);
    if (!(comment.html ?? comment.text ?? comment.change ?? filesLeft[0]))
      return this.skip('messages', record, 'The file does not have its text');
    this.understood++;
    const { desk, createdAt, authorId, html, text } = comment;
    const staged = Object.assign(comment, {
      filesLeft,
      file: this.file,
      record,
      attachments: undefined,
      id: id ?? `${createdAt} ${authorId} ${html ?? text}`,
    });
    this.run.shelves.tickets.add(ticketKey(desk, ticketId), { desk, id: ticketId, comment: staged });
  }

  article({ id, attachments, ...article }: Given<SourceArticle>, where: string): void {
    if (!id) return this.skip('articles', where, 'It has no id');
    const record = `article ${id}`;
    this.understood++;
    this.leaveFiles(`${article.desk} ${record}`, record, attachments);
    this.run.shelves.articles.add(sourceId(article.desk, 'article', id), {
      ...article,
      file: this.file,
      record,
    });
  }

  private leaveFiles(owner: string, record: string, attachments: unknown): string[] {
    return listIn(attachments).map((attachment, index) => {
      const { file_name, name, content_file_name } = fieldsAt(attachment);
      const shown = lineOf(textIn(file_name, name, content_file_name) ?? 'A file', 200);
      if (this.run.isFirst(`file ${index} of ${owner}`))
        this.skip('attachments', record, `${shown} is not in the export, and its link is not fetched`);
      return shown;
    });
  }
}

export function addressOf(text: string | undefined): string | undefined {
  return text && addressesIn(text).find(isAddress);
}

/** The person in "Rachel <rachel@example.com>". */
export function personIn(text: string | undefined): Named | undefined {
  const email = addressOf(text);
  return email
    ? { email, name: lineOf(contactInRow([text ?? ''], ['email']).name ?? '', contactLimits.name) }
    : undefined;
}
