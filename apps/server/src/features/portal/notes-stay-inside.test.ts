import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { portalLimits } from '@desk/core/model/portal';
import { isRefusal } from '@desk/core/model/refusal';
import type { Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { upload } from '../../testing/files';
import { startSmtpSink, type SunkMail } from '../../testing/smtp-sink';
import { addTicket, customerWrites, edit, reload, reply, type Team } from '../../testing/team';
import { attributesIn, deskWithPages, linkTo, visit } from '../../testing/visitor';

const marker = 'CANARY-71';

interface Story {
  team: Team;
  ticket: Ticket;
  notes: TimelineItem[];
  /** What the customer must get, which shows that the search for markers looks in the right places. */
  meant: string[];
}

const noteFiles = ({ notes }: Story) => notes.flatMap(({ attachments }) => attachments.map(({ id }) => id));

const steps: Record<string, (story: Story) => Promise<unknown>> = {
  async note({ team, ticket, notes }) {
    const file = await upload(team, team.agent, `${marker} in a file`, { name: `${marker}.txt` });
    notes.push(
      await reply(team.agent, ticket, `${marker} in a note`, {
        kind: 'internal_note',
        attachmentIds: [file.id],
      }),
    );
  },
  async reply({ team, ticket, meant }) {
    const [text, content] = [randomUUID(), randomUUID()];
    await reply(team.agent, ticket, text, { attachmentIds: [(await upload(team, team.agent, content)).id] });
    meant.push(text, content);
  },
  async replyTakenBack({ team, ticket }) {
    const file = await upload(team, team.agent, `${marker} sent by mistake`);
    const { id: itemId } = await reply(team.agent, ticket, marker, { attachmentIds: [file.id] });
    await team.agent.call(ticketEndpoints.withdrawReply, { params: { id: ticket.id, itemId } });
  },
  replyWithNoteFiles: (story) =>
    reply(story.team.agent, story.ticket, 'See', { attachmentIds: noteFiles(story) }),
  replyWithNoteId: ({ team, ticket, notes }) =>
    reply(team.agent, ticket, 'See', { id: notes.at(-1)?.id ?? randomUUID() }),
  resolve: ({ team, ticket }) =>
    edit(team.agent, ticket, { status: 'resolved', resolutionNote: `${marker} resolved` }),
  reopen: ({ team, ticket }) => edit(team.agent, ticket, { status: 'open' }),
  close: ({ team, ticket }) => edit(team.admin, ticket, { status: 'closed' }),
  prioritize: ({ team, ticket }) => edit(team.agent, ticket, { priority: 'urgent' }),
  customerMails: ({ team, ticket }) => customerWrites(team, ticket, 'Any news?'),
  customerPosts: async ({ team, ticket }) => visit(team, await linkTo(team, ticket), { message: 'Hello?' }),
  wait: ({ team }) => passTime(team),
};

async function passTime(team: Team) {
  team.advance(portalLimits.ratingDelayMs);
  await team.runJobs();
}

function allOf({ raw, parsed }: SunkMail): string {
  const files = parsed.attachments.map(
    ({ filename, content }) => `${filename} ${Buffer.from(content as ArrayBuffer)}`,
  );
  return [raw, parsed.subject, parsed.text, parsed.html, ...files].join('\n');
}

/** Every page and file that can be reached from these links. */
async function crawl(team: Team, links: string[]): Promise<string> {
  const toVisit = new Set(links);
  let seen = '';
  for (const link of toVisit) {
    const page = await visit(team, link);
    seen += page.html;
    for (const name of ['href', 'src', 'action'])
      for (const next of attributesIn(page, name, '/help/')) toVisit.add(next);
  }
  return seen;
}

it(
  'lets no note, file of a note or resolution note into any mail or page for the customer',
  { timeout: 120_000 },
  async () => {
    const sink = await startSmtpSink();
    onTestFinished(sink.close);
    const team = await deskWithPages(sink.environment);
    const scripts = fc.array(fc.constantFrom(...Object.keys(steps)), { minLength: 4, maxLength: 12 });
    const examples: [string[]][] = [
      [['note', 'replyWithNoteFiles', 'reply', 'resolve', 'wait', 'customerPosts', 'reply']],
    ];

    await fc.assert(
      fc.asyncProperty(scripts, async (script) => {
        const story: Story = {
          team,
          ticket: await addTicket(team.agent, { description: 'Help' }),
          notes: [],
          meant: [],
        };
        for (const step of ['note', ...script]) {
          // Some orders are refused, such as closing an open ticket. A fault is still a failure.
          await steps[step]!(story).catch((error) => {
            if (!isRefusal(error) || error.status >= 500) throw error;
          });
        }
        await passTime(team);

        const { contact } = await reload(team.agent, story.ticket);
        const mails = sink.mails.filter(({ to }) => to.includes(contact.email));
        const mailed = mails.map(allOf).join('\n');
        const link = await linkTo(team, story.ticket);
        const guesses = story.notes.flatMap(({ id, attachments }) =>
          attachments.map((file) => `${link}/files/${id}/${file.id}`),
        );
        const mailedLinks = mails.flatMap(({ parsed }) => parsed.text?.match(/http\S+\/help\/\S+/g) ?? []);
        const shown = await crawl(team, [link, `${link}?all`, ...mailedLinks, ...guesses]);
        const underOpenItems = (shown.match(/\/help\/[^"]+\/files\/[\w-]+\//g) ?? []).flatMap((path) =>
          noteFiles(story).map((id) => path + id),
        );

        expect(mailed + shown + (await crawl(team, underOpenItems))).not.toContain(marker);
        for (const text of story.meant) {
          expect(mailed).toContain(text);
          expect(shown).toContain(text);
        }
      }),
      { seed: 71, numRuns: 20, examples },
    );
  },
);
