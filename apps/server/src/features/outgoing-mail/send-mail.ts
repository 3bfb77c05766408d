import { domainToUnicode } from 'node:url';
import type { SendMailOptions } from 'nodemailer';
import { markHeaders } from '@desk/core/model/mail';
import { emailKey } from '@desk/core/model/fields';
import type { Desk } from '../../desk/desk';
import {
  isPaused,
  noteTrouble,
  noteWorking,
  operatorAccess,
  readHealth,
  serverAccess,
  type ServerAccess,
} from '../mail-account';
import { loadWorkspace } from '../members';
import { ownMailMark } from './marks';
import type { Sender } from './sender';
import type { RefusedRecipient } from './smtp';

export interface OutgoingMail {
  sender: Sender;
  /** Who gets it this time, which after a partial refusal is fewer than its headers name. */
  recipients: string[];
  message: Omit<SendMailOptions, 'from' | 'headers'> & { headers?: Record<string, string> };
  beforeEnd?(this: void): Promise<void>;
  /** Tries even while sending is paused after a refused sign-in. */
  isTest?: boolean;
}

/** The one way out. It talks to the mail server, so it belongs in a job, and it keeps the mailbox's health. */
export async function sendMail(
  desk: Desk,
  workspaceId: string,
  { sender, recipients, message, beforeEnd, isTest }: OutgoingMail,
): Promise<RefusedRecipient[]> {
  const read = desk.read(workspaceId);
  const { sending } = await readHealth(read);
  if (!isTest && isPaused(sending, read.now)) throw new Error(sending.reason);
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
  const { transmit } = await import('./smtp');
  const mail = new MailComposer({
    ...message,
    from: { name: sender.name || (await loadWorkspace(read)).name, address: sender.address },
    envelope: { from: sender.address, to: recipients.map((address) => ({ name: '', address })) },
    headers: {
      ...message.headers,
      [markHeaders.own]: ownMailMark(read),
      'X-Auto-Response-Suppress': 'OOF, AutoReply',
    },
    date: message.date ?? new Date(read.now),
    disableFileAccess: true,
    disableUrlAccess: true,
  }).compile();
  const { from, to } = mail.getEnvelope();

  let refused: RefusedRecipient[];
  try {
    const access = await accessFor(desk, workspaceId, sender);
    refused = await transmit(access, { from: from || '', to, raw: mail.createReadStream(), beforeEnd });
  } catch (error) {
    await noteTrouble(desk, workspaceId, 'sending', error);
    throw error;
  }
  await noteWorking(desk, workspaceId, 'sending');
  // The envelope spells a domain in ASCII.
  const asGiven = (sent: string): string => recipients.find((it) => spelling(it) === spelling(sent)) ?? sent;
  return refused.map((refusal) => ({ ...refusal, address: asGiven(refusal.address) }));
}

export async function checkSending(access: ServerAccess): Promise<void> {
  await (await import('./smtp')).checkSmtp(access);
}

function accessFor(desk: Desk, workspaceId: string, { route }: Sender): Promise<ServerAccess> {
  return 'mailbox' in route
    ? serverAccess(desk, workspaceId, route.mailbox, 'smtp')
    : operatorAccess(route.smtpUrl);
}

function spelling(address: string): string {
  return emailKey(address).replace(/[^@]+$/, domainToUnicode);
}
