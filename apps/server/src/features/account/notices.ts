import { linkLimits } from '@desk/core/model/account';
import { day, minute } from '@desk/core/model/time';
import type { Write } from '../../desk/desk';
import { loadWorkspace } from '../members';
import { canSendMail, sendNotice } from '../outgoing-mail';

export async function mailInvitation(write: Write, to: string, link: string): Promise<boolean> {
  const { id, name } = await loadWorkspace(write);
  return mail(write, to, `Join ${name} on Support Ticket Desk`, [
    `${write.actor.name} has invited you to the help desk of ${name}. To join, open this link:`,
    link,
    `It works once, within ${linkLimits.invitationMs / day} days. Afterwards, sign in to the workspace "${id}" at ${write.config.url}`,
  ]);
}

export async function mailResetLink(write: Write, to: string, link: string): Promise<boolean> {
  const { name } = await loadWorkspace(write);
  return mail(write, to, `Reset your password for ${name}`, [
    `To choose a new password for the help desk of ${name}, open this link:`,
    link,
    `It works once, within ${linkLimits.resetMs / minute} minutes. If you did not ask for it, do nothing: your password stays as it is.`,
  ]);
}

export async function mailPasswordChanged(write: Write, to: string): Promise<void> {
  const { name } = await loadWorkspace(write);
  await mail(write, to, `Your password for ${name} was changed`, [
    `Your password for the help desk of ${name} has just been changed.`,
    'If that was not you, tell an administrator at once.',
  ]);
}

// Nothing waits for mail to be set up: by then a link would be dead and a warning stale.
async function mail(write: Write, to: string, subject: string, paragraphs: string[]): Promise<boolean> {
  if (!(await canSendMail(write))) return false;
  await sendNotice(write, { to, subject, text: paragraphs.join('\n\n') });
  return true;
}
