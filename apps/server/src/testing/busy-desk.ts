import { articleEndpoints } from '@desk/core/api/articles';
import { calendarEndpoints } from '@desk/core/api/calendar';
import type { Ticket } from '@desk/core/model/ticket';
import type { Attachment } from '@desk/core/model/timeline';
import { upload } from './files';
import type { MailDesk } from './mail-desk';
import { mailWithFiles } from './mail-with-files';
import type { MailHeaders } from './raw-mail';
import { edit, note, reply } from './team';

/** A mailed ticket with a sent reply, a note, files, tags and an appointment. */
export async function workedTicket(
  test: MailDesk,
  word: string,
  headers: MailHeaders,
): Promise<{ ticket: Ticket; noteFile: Attachment }> {
  const { agent } = test;
  const ticket = await test.ticketFrom(mailWithFiles(word, headers));
  await reply(agent, ticket, `We're on "${word}"`);
  await test.deliver();
  await note(agent, ticket, `Between us: ${word}`);
  const noteFile = await upload(test, agent, `Internal file on ${word}`);
  await reply(agent, ticket, 'Between us too', { kind: 'internal_note', attachmentIds: [noteFile.id] });
  const span = { startAt: '2027-01-07T09:00:00Z', endAt: '2027-01-07T10:00:00Z' };
  await agent.call(calendarEndpoints.createCalendarItem, {
    body: { title: `Call ${word}`, ticketId: ticket.id, ...span },
  });
  return { ticket: await edit(agent, ticket, { tags: [word], priority: 'high' }), noteFile };
}

export async function twiceWrittenArticle({ admin }: MailDesk): Promise<void> {
  const body = {
    title: 'Clearing a jam',
    category: 'Printers',
    bodyHtml: '<p>Pull</p>',
    status: 'published',
  } as const;
  const { id, version } = await admin.call(articleEndpoints.createArticle, { body });
  await admin.call(articleEndpoints.editArticle, {
    params: { id },
    body: { version, bodyHtml: '<p>Pull <b>gently</b></p>' },
  });
}
