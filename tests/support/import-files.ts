import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { hour, later, minute } from '@desk/core/model/time';
import { seededRandom, sentence } from '../../bench/words';

const agents = 20;
const ticketsPerUser = 5;

/** A spreadsheet's export, in no order. */
export function writeContacts(path: string, count: number, domain: string): Promise<void> {
  const random = seededRandom(count);
  return write(path, function* () {
    yield 'First Name,Last Name,E-mail Address,Business Phone,Company,Notes\r\n';
    for (let n = 0; n < count; n++) {
      const [first, last] = [sentence(random, 1, 1), sentence(random, 1, 1)];
      const phone = `+49 30 ${1_000_000 + Math.floor(random() * 9_000_000)}`;
      yield `${first},${last},${last}.${n}@${domain},${phone},${sentence(random, 1, 2)},"${sentence(random, 0, 8)}"\r\n`;
    }
  });
}

/** When the ticket with this id was made. */
export function madeAt(id: number): string {
  return later('2022-01-01T00:00:00.000Z', id * 10 * minute);
}

/**
 * Zendesk's tickets with two to eight comments each, of which the third is private, and then their users.
 * Ticket 1 has an attachment. Ids start at `firstId`.
 */
export function writeZendeskExport(path: string, count: number, firstId: number = 1): Promise<void> {
  const random = seededRandom(count);
  const userCount = agents + Math.ceil(count / ticketsPerUser);
  return write(path, function* () {
    yield '{"tickets":[';
    for (let id = firstId; id < firstId + count; id++) {
      const [agent, customer] = [
        firstId + (id % agents),
        firstId + agents + Math.floor(random() * (userCount - agents)),
      ];
      const comments = Array.from({ length: 2 + (id % 7) }, (_, index) => {
        const body = sentence(random, 15, 65);
        return {
          ...{
            id: id * 10 + index,
            type: 'Comment',
            public: index !== 2,
            body,
            created_at: later(madeAt(id), index * hour),
          },
          author_id: index % 4 === 0 ? customer : agent,
          html_body: `<div class="zd-comment" dir="auto"><p dir="auto">${body}</p></div>`,
          attachments:
            id === 1 && index === 1
              ? [{ file_name: 'lost.pdf', content_url: 'https://files.invalid/lost.pdf' }]
              : [],
        };
      });
      const ticket = {
        ...{
          id,
          subject: sentence(random, 4, 8),
          description: comments[0]?.body,
          priority: null,
          tags: id % 3 ? [] : ['billing'],
        },
        ...{
          status: id % 10 ? 'solved' : 'open',
          requester_id: customer,
          submitter_id: customer,
          assignee_id: agent,
        },
        ...{ created_at: madeAt(id), updated_at: comments.at(-1)?.created_at, comments },
      };
      yield `${id > firstId ? ',' : ''}${JSON.stringify(ticket)}\n`;
    }
    yield '],"users":[';
    for (let n = 0; n < userCount; n++) {
      const [id, role] = [firstId + n, n < agents ? 'agent' : 'end-user'];
      yield `${n > 0 ? ',' : ''}${JSON.stringify({ id, role, name: `${role} ${id}`, email: `user${id}@zendesk.test` })}\n`;
    }
    yield ']}';
  });
}

function write(path: string, text: () => Generator<string>): Promise<void> {
  return pipeline(text, createWriteStream(path));
}
