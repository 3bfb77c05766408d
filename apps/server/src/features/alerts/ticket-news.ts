import type { Happenings } from '@desk/core/model/happening';
import type { TimelineItem } from '@desk/core/model/timeline';
import { newsOf, newsOfOrphans } from '@desk/core/rules/alert-routing';
import { mentionedIn } from '@desk/core/rules/mentions';
import { plainText } from '@desk/core/rules/rich-text';
import type { Write } from '../../desk/desk';
import { activeMembers, loadMember } from '../members';
import { loadTicket } from '../tickets';
import { raiseAlert } from './raise-alert';

/** Runs in every ticket write. One that concerns nobody else, such as a reply, costs no query. */
export async function alertAboutTicket(write: Write, saved: Happenings['ticketSaved']): Promise<void> {
  if (write.isHistory || (await wasAssignedOnArrival(write, saved))) return;
  const mentioned = await mentionedBy(write, saved.message);
  for (const news of newsOf(saved, write.actor, mentioned)) await raiseAlert(write, news);
}

export async function alertAboutOrphans(
  write: Write,
  { formerUid, tickets }: Happenings['ticketsOrphaned'],
): Promise<void> {
  await raiseAlert(write, newsOfOrphans((await loadMember(write, formerUid)).displayName, tickets));
}

// A rule's assignment is a save of its own, which has told the assignee. Nobody else needs to hear.
async function wasAssignedOnArrival(
  write: Write,
  { before, ticket }: Happenings['ticketSaved'],
): Promise<boolean> {
  return !before && !ticket.assigneeUid && (await loadTicket(write, ticket.id)).assigneeUid !== null;
}

async function mentionedBy(write: Write, message: TimelineItem | null): Promise<string[]> {
  if (message?.kind !== 'internal_note' || !message.bodyHtml.includes('@')) return [];
  return mentionedIn(plainText(message.bodyHtml), await activeMembers(write));
}
