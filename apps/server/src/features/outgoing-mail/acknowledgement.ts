import { emailKey } from '@desk/core/model/fields';
import { acknowledgementSchema, type Acknowledgement } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import { day, hour } from '@desk/core/model/time';
import type { Read, Write } from '../../desk/desk';
import { readSetting, saveSetting, type Setting } from '../../desk/settings';
import { countAgainst } from '../../desk/throttle';
import { leadRoles, raiseAlert } from '../alerts';
import { recordAudit } from '../audit';
import { privateLink } from '../private-links';
import { linkLine } from './compose-reply';
import { answerSubject } from './conversation';
import { sendNotice } from './notices';
import { canSendMail, domainOf, isOwnAddress } from './sender';

const setting: Setting<Acknowledgement> = {
  name: 'acknowledgement',
  schema: acknowledgementSchema,
  initial: {
    enabled: false,
    text: 'Thank you for writing. Your request has the number {number}, and we will answer as soon as we can.\n\nTo add something, reply to this mail.',
  },
};

// A robot that answers every mail, and does not say that it is one, would otherwise never stop.
const caps = [
  { of: emailKey, limit: 5, windowMs: day },
  { of: domainOf, limit: 30, windowMs: hour },
  { of: domainOf, limit: 200, windowMs: day },
];

export function readAcknowledgement(read: Read): Promise<Acknowledgement> {
  return readSetting(read, setting);
}

export async function saveAcknowledgement(write: Write, given: Acknowledgement): Promise<Acknowledgement> {
  await saveSetting(write, setting, given);
  await recordAudit(write, 'Changed the acknowledgement', given.enabled ? 'On' : 'Off');
  write.announce({ topic: 'mailbox' });
  return given;
}

/** Tells the contact that their request has arrived, if the workspace wants that. */
export async function acknowledge(
  write: Write,
  ticket: Ticket,
  { evenIfOff = false }: { evenIfOff?: boolean } = {},
): Promise<void> {
  const { enabled, text } = await readAcknowledgement(write);
  if (!(enabled || evenIfOff) || !(await canSendMail(write))) return;
  const to = ticket.contact.email;
  if ((await isOwnAddress(write))(to) || !(await isWithinCaps(write, to))) return;
  const link = await privateLink(write, ticket);
  const body = text.replaceAll('{number}', String(ticket.number)) + (link ? `\n\n${linkLine}: ${link}` : '');
  await sendNotice(write, { to, ticket, subject: answerSubject(ticket), text: body, isAnswer: true });
}

async function isWithinCaps(write: Write, address: string): Promise<boolean> {
  for (const { of, limit, windowMs } of caps) {
    const name = `acknowledged ${write.workspaceId} ${of(address)}`;
    if (await countAgainst(write, { name: `${name} ${windowMs}`, limit, windowMs })) continue;
    if (await countAgainst(write, { name: `${name} told`, limit: 1, windowMs: day })) {
      const text = `Possible mail loop: acknowledgements to ${of(address)} are paused`;
      await raiseAlert(write, { kind: 'mail_problem', roles: leadRoles, text });
    }
    return false;
  }
  return true;
}
