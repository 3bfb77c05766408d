import { mkdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import type { Encoding, Notice, Summary } from '@desk/core/model/import';
import type { Ticket } from '@desk/core/model/ticket';
import { plainText } from '@desk/core/rules/rich-text';
import { importFiles } from '../features/imports';
import { timelineOf, type Team } from './team';
import { workspaceId, type TestDesk } from './test-desk';

export type Imported = Summary & { notices: Notice[] };

interface Options {
  dryRun?: boolean;
  workspace?: string;
  encoding?: Encoding;
}

export function importPaths(
  { desk }: TestDesk,
  paths: string[],
  { dryRun = false, workspace = workspaceId, encoding }: Options = {},
): Promise<Imported> {
  const files = paths.map((path) => ({ path, name: basename(path), encoding }));
  return importFiles(desk, files, { workspaceId: workspace, dryRun }, (report) => ({
    counts: report.counts,
    files: report.files,
    notices: [...report.notices()],
  }));
}

/** Imports files by name and content. What is neither text nor bytes is written as JSON. */
export function importContent(
  test: TestDesk,
  files: Record<string, unknown>,
  options?: Options,
): Promise<Imported> {
  const folder = join(test.desk.config.dataFolder, 'given');
  mkdirSync(folder, { recursive: true });
  const paths = Object.entries(files).map(([name, content]) => {
    const isRaw = typeof content === 'string' || content instanceof Uint8Array;
    writeFileSync(join(folder, name), isRaw ? content : JSON.stringify(content, null, 2));
    return join(folder, name);
  });
  return importPaths(test, paths, options);
}

/** Each as its name, address, phone and organization, in the order of the addresses. */
export async function contactRows({ admin }: Team): Promise<(string | null)[][]> {
  const { items } = await admin.call(contactEndpoints.listContacts, { query: { limit: 200 } });
  return items
    .sort((a, b) => (a.email.toLowerCase() < b.email.toLowerCase() ? -1 : 1))
    .map(({ name, email, phone, organization }) => [name, email, phone, organization]);
}

export async function ticketsByNumber({ admin }: Team): Promise<Ticket[]> {
  const { items } = await admin.call(ticketEndpoints.listTickets, { query: { limit: 200 } });
  return items.sort((a, b) => a.number - b.number);
}

/** A timeline as lines such as "internal_note by Sam: Refund it". */
export async function storyOf({ admin }: Team, ticket: Pick<Ticket, 'id'>): Promise<string[]> {
  return (await timelineOf(admin, ticket)).map(
    ({ kind, authorName, bodyHtml }) => `${kind} by ${authorName}: ${plainText(bodyHtml)}`,
  );
}

export function mboxOf(mails: Buffer[]): Buffer {
  const escaped = (mail: Buffer): string => mail.toString('latin1').replace(/^(>*From )/gm, '>$1');
  return Buffer.from(
    mails.map((mail) => `From someone Mon Jan  4 09:00:00 2027\r\n${escaped(mail)}\r\n`).join(''),
    'latin1',
  );
}
