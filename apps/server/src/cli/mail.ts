import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import type { Command } from 'commander';
import type { Receipt } from '@desk/core/model/mail';
import { OperatorError, reasonOf } from '../config/operator-error';
import type { Desk } from '../desk/desk';
import { holdsSeveralMails } from '../features/imports';
import { keepAndRead, mailsAtOnce, takeInAll, type Arrival } from '../features/mail';
import { withWorkspace } from './with-desk';

const standardInput = '-';

type Reading = { file: string; arrival: Arrival } | { file: string; failure: string };

export function addMailCommands(program: Command): void {
  program
    .command('mail')
    .description('Work with mail')
    .command('receive')
    .description('Take in raw mails, one to a file')
    .argument('<workspace>')
    .argument('[file...]', 'without any, one mail is read from standard input')
    .option('--json', 'print a line of JSON for each mail: {file, outcome, ticketId}')
    .action(receive);
}

async function receive(
  workspace: string,
  named: string[],
  { json = false }: { json?: boolean },
): Promise<void> {
  const files = named.length > 0 ? named : [standardInput];
  const failures: string[] = [];
  await withWorkspace(workspace, async (desk, workspaceId) => {
    const readFrom = (start: number): Promise<Reading[]> =>
      Promise.all(files.slice(start, start + mailsAtOnce).map((file) => read(desk, file)));
    let next = readFrom(0);
    for (let start = 0; start < files.length; start += mailsAtOnce) {
      const readings = await next;
      // The disk works on the next files while the database takes these.
      next = readFrom(start + mailsAtOnce);
      const receipts = await takeInAll(
        desk,
        workspaceId,
        readings.flatMap((it) => ('arrival' in it ? it.arrival : [])),
      );
      for (const reading of readings) {
        const receipt = 'arrival' in reading ? receipts.shift() : unread(reading.failure);
        if (!receipt) continue;
        console.log(json ? asJson(reading.file, receipt) : asText(reading.file, receipt));
        // A mail server that pipes to us must keep what we could not.
        if (!('arrival' in reading && reading.arrival.raw.hash))
          failures.push(`${reading.file}: ${receipt.reason}`);
      }
    }
  });
  const [first, ...more] = failures;
  if (first) throw new OperatorError(more.length > 0 ? `${first} (and ${more.length} more not kept)` : first);
}

async function read(desk: Desk, file: string): Promise<Reading> {
  try {
    if (file === standardInput) return { file, arrival: await keepAndRead(desk, { content: process.stdin }) };
    const stats = await stat(file);
    if (stats.isDirectory()) return { file, failure: 'It is a folder. Name the mails in it' };
    // Only the name tells a mailbox from a delivery report, which may quote a "From " line too.
    if (/\.mbo?x$/i.test(file) && (await holdsSeveralMails(createReadStream(file))))
      return { file, failure: 'It holds several mails. Take a mailbox in with `ticket-desk import`' };
    const content = (await open(file)).createReadStream();
    return { file, arrival: await keepAndRead(desk, { content, size: stats.size }) };
  } catch (error) {
    return { file, failure: reasonOf(error) };
  }
}

function unread(reason: string): Receipt {
  return { outcome: 'rejected', ticketId: null, reason };
}

function asJson(file: string, { outcome, ticketId, reason }: Receipt): string {
  return JSON.stringify({ file, outcome, ticketId, ...(outcome === 'rejected' && { reason }) });
}

function asText(file: string, { outcome, ticketId, reason }: Receipt): string {
  return `${file}: ${outcome} (${reason ?? `ticket ${ticketId}`})`;
}
