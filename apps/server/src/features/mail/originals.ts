import type { Readable } from 'node:stream';
import { memberActor, systemActor } from '@desk/core/model/actor';
import { mailRefusals, type OriginalMail, type Receipt } from '@desk/core/model/mail';
import { invalidField, Refusal, refusals } from '@desk/core/model/refusal';
import type { Viewer } from '@desk/core/model/session';
import { gates, requireAllowed } from '@desk/core/rules/permissions';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { InWrite, Read } from '../../desk/desk';
import { newId } from '../../desk/ids';
import { openFile, shelfOf, type StoredFile } from '../../files/store';
import { storeAttachment } from '../../files/store-attachment';
import { recordAudit } from '../audit';
import { addMail } from './add-mail';
import { amendLedger, loadLedgerRow, type LedgerRow } from './ledger';
import type { PreparedMail } from './reading/prepare-mail';
import { readKept } from './reading/reader';
import { senderOf } from './people';
import { findThread } from './threads';

export async function readOriginal(read: Read, viewer: Viewer, id: string): Promise<OriginalMail> {
  const original = await readKept(read.config, 'original', await loadKept(read, viewer, id));
  if ('problem' in original) throw new Refusal(mailRefusals.unreadable, { message: original.problem });
  return original;
}

export async function openOriginal(read: Read, viewer: Viewer, id: string): Promise<Readable> {
  return openFile(shelfOf(read.config, 'originals'), (await loadKept(read, viewer, id)).hash);
}

/** Reads the mail again, and takes it in whatever set it aside. Asking twice gives the same answer. */
export async function recoverMail(
  read: Read,
  inWrite: InWrite,
  { id, from: typed }: { id: string; from?: string },
): Promise<Receipt> {
  const row = await loadLedgerRow(read, id);
  const reading = await readKept(read.config, 'prepare', keptFile(row));
  const mail = 'problem' in reading ? await asAttachment(read, row, reading.problem) : reading;
  return inWrite(async (byAdministrator) => {
    const current = await loadLedgerRow(byAdministrator, id);
    if (!current.setAside) return current;
    const write = { ...byAdministrator, actor: systemActor() };
    const from = typed ? { name: '', address: typed } : await senderOf(write, mail.facts);
    if (!from) throw invalidField('from', 'The mail names no sender, so give an address for it');
    const thread = await findThread(write, { ...mail.facts, sender: from.address });
    const { ticket, outcome } = await addMail(write, mail, { mailId: id, from, thread });
    const receipt = { outcome, ticketId: ticket.id, reason: null };
    await amendLedger(write, id, receipt);
    await recordAudit(byAdministrator, 'Recovered a mail', `From ${from.address}, to #${ticket.number}`);
    return receipt;
  });
}

// A mail that we cannot read still gets its ticket, where a mail program can open it.
async function asAttachment({ config }: Read, row: LedgerRow, problem: string): Promise<PreparedMail> {
  const { parseMail } = await import('./reading/parse-mail');
  const { facts: blank } = await parseMail(new Uint8Array());
  const content = await openFile(shelfOf(config, 'originals'), keptFile(row).hash);
  const file = await storeAttachment(config, content, {
    name: 'Original mail.eml',
    contentType: 'message/rfc822',
  });
  return {
    facts: {
      ...blank,
      subject: row.subject,
      from: row.sender ? { name: '', address: row.sender } : undefined,
    },
    bodyHtml: textToHtml(`${problem}. The original is attached.`),
    quotedHtml: null,
    files: [{ ...file, id: newId(), inline: false }],
  };
}

async function loadKept(read: Read, viewer: Viewer, id: string): Promise<StoredFile> {
  const row = await loadLedgerRow(read, id);
  if (row.setAside) requireAllowed(memberActor(viewer), gates.administer);
  return keptFile(row);
}

function keptFile({ fileHash, size }: LedgerRow): StoredFile {
  if (fileHash) return { hash: fileHash, size };
  throw new Refusal(refusals.notFound, {
    message: `${mailRefusals.tooLarge.message}, so the desk has no copy of it`,
  });
}
