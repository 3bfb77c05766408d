import addressesIn from 'nodemailer/lib/addressparser';
import { emailKey } from '@desk/core/model/fields';
import type { Read } from '../../desk/desk';
import { findContactByEmail } from '../contacts';
import { readMailbox, type StoredMailbox } from '../mail-account';
import { findMemberByEmail } from '../members';

/** Who a workspace's mail comes from. */
export interface Sender {
  /** Empty when the workspace's name is to be used. */
  name: string;
  address: string;
  /** Where answers are to go, and whether a token may be added to that address. */
  answersTo: { address: string; tagged: boolean };
  route: { mailbox: StoredMailbox } | { smtpUrl: string };
}

export async function canSendMail(read: Read): Promise<boolean> {
  return (await readSender(read)) !== undefined;
}

/** The workspace's own SMTP server comes first, then the operator's. */
export async function readSender(read: Read): Promise<Sender | undefined> {
  const mailbox = await readMailbox(read);
  const answersTo = mailbox && { address: mailbox.address, tagged: mailbox.taggedReplies };
  if (mailbox?.smtp && answersTo)
    return { name: mailbox.name, address: mailbox.address, answersTo, route: { mailbox } };
  const { smtpUrl } = read.config;
  const from = operatorSender(read);
  if (!smtpUrl || !from) return undefined;
  return {
    name: mailbox?.name || from.name,
    address: from.address,
    answersTo: answersTo ?? { address: from.address, tagged: true },
    route: { smtpUrl },
  };
}

/** Returns the test for an address that leads back to the desk, with or without a +tag. */
export async function isOwnAddress(read: Read): Promise<(address: string) => boolean> {
  const own = [await readMailbox(read), operatorSender(read)].flatMap((it) =>
    it ? emailKey(it.address) : [],
  );
  return (address) => {
    const key = emailKey(address);
    return own.some(
      (mine) =>
        key === mine || (key.startsWith(mine.replace(/@.*/, '+')) && domainOf(key) === domainOf(mine)),
    );
  };
}

export async function isSampleAddress(read: Read, address: string): Promise<boolean> {
  return Boolean(
    (await findMemberByEmail(read, address))?.sample || (await findContactByEmail(read, address))?.sample,
  );
}

export function domainOf(address: string): string {
  return emailKey(address.slice(address.lastIndexOf('@') + 1));
}

function operatorSender({ config }: Read): { name: string; address: string } | undefined {
  return addressesIn(config.mailFrom ?? '', { flatten: true })[0];
}
