import type { Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { reference } from '@desk/core/model/fields';
import type { Receipt, ReceivedMail } from '@desk/core/model/mail';
import type { Page, PageQuery } from '@desk/core/model/page';
import { found } from '@desk/core/model/refusal';
import { lineOf } from '@desk/core/rules/imported-contact';
import { pageFrom, readCursor, rowsFor } from '../../db/paging';
import { findRow, insertRow } from '../../db/rows';
import type { Schema } from '../../db/schema';
import type { Read, Write } from '../../desk/desk';
import type { MailFacts } from './reading/parse-mail';

export type LedgerRow = Selectable<Schema['received_mails']>;

interface LedgerEntry {
  id: string;
  hash: string | null;
  size: number;
  facts: Pick<MailFacts, 'fingerprint' | 'from' | 'subject'>;
  receipt: Receipt;
}

const largestInteger = 2 ** 31 - 1;

export async function addToLedger(
  write: Write,
  { id, hash, size, facts, receipt }: LedgerEntry,
): Promise<void> {
  await insertRow(write, 'received_mails', {
    ...columnsOf(receipt),
    id,
    workspaceId: write.workspaceId,
    fingerprint: facts.fingerprint,
    fileHash: hash,
    size: Math.min(size, largestInteger),
    receivedAt: write.now,
    sender: facts.from?.address ?? '',
    subject: lineOf(facts.subject, 200),
  });
  write.announce({ topic: 'ledger' });
}

export async function amendLedger(write: Write, id: string, receipt: Receipt): Promise<void> {
  await write.db.updateTable('received_mails').set(columnsOf(receipt)).where('id', '=', id).execute();
  write.announce({ topic: 'ledger' });
}

export function findByFingerprint(read: Read, fingerprint: string): Promise<LedgerRow | undefined> {
  return findRow(read, 'received_mails', { workspaceId: read.workspaceId, fingerprint });
}

export async function loadLedgerRow(read: Read, id: string): Promise<LedgerRow> {
  return found(await ledgerOf(read).where('id', '=', id).executeTakeFirst());
}

export async function listLedger(
  read: Read,
  query: PageQuery & { setAside?: boolean },
): Promise<Page<ReceivedMail>> {
  const [before] = readCursor(query, z.tuple([reference('Cursor')])) ?? ['g'];
  const rows = await ledgerOf(read)
    .$if(query.setAside === true, (all) => all.where('setAside', '=', 1))
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(rowsFor(query))
    .execute();
  return pageFrom(rows, query, {
    keyOf: ({ id }) => [id],
    present: ({ id, receivedAt, sender, subject, size, outcome, reason, ticketId, fileHash }) => ({
      id,
      receivedAt,
      subject,
      size,
      outcome,
      reason,
      ticketId,
      from: sender,
      kept: fileHash !== null,
    }),
  });
}

function columnsOf({ outcome, ticketId, reason }: Receipt): Receipt & { setAside: number } {
  return { outcome, ticketId, reason: reason && lineOf(reason, 600), setAside: Number(reason !== null) };
}

function ledgerOf({ db, workspaceId }: Read): SelectQueryBuilder<Schema, 'received_mails', LedgerRow> {
  return db.selectFrom('received_mails').selectAll().where('workspaceId', '=', workspaceId);
}
