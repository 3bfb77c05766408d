import { systemActor } from '@desk/core/model/actor';
import type { Happenings } from '@desk/core/model/happening';
import type { RoutingRule } from '@desk/core/model/routing';
import { ticketLimits, type Ticket } from '@desk/core/model/ticket';
import type { TimelineItem } from '@desk/core/model/timeline';
import { planIncludes } from '@desk/core/rules/plans';
import { plainText } from '@desk/core/rules/rich-text';
import { matchingRules, type Arrival } from '@desk/core/rules/ticket-routing';
import type { Read, Write } from '../../desk/desk';
import { readSetting } from '../../desk/settings';
import { loadContact } from '../contacts';
import { loadWorkspace } from '../members';
import { applyChanges, loadTicket } from '../tickets';
import { rulesSetting } from './rules';
import { takeTurn } from './turns';

/**
 * Every rule that matches a new ticket acts, in order and under its own name. Tags add up. The first
 * to give a priority or an assignee decides it, and what the ticket's author chose comes before all.
 */
export async function routeTicket(
  write: Write,
  { before, ticket: arrived, message }: Happenings['ticketSaved'],
): Promise<void> {
  if (before || write.isHistory || arrived.channel === 'import' || arrived.sample) return;
  const { rules } = await readSetting(write, rulesSetting);
  if (rules.length === 0 || !planIncludes((await loadWorkspace(write)).plan, 'rules')) return;
  let ticket = await loadTicket(write, arrived.id);
  if (ticket.folder === 'spam') return;

  let hasPriority = ticket.priority !== 'normal';
  for (const rule of matchingRules(rules, await arrivalOf(write, ticket, message))) {
    const priority = (!hasPriority && rule.priority) || undefined;
    hasPriority ||= priority !== undefined;
    const assigneeUid = ticket.assigneeUid ? undefined : await takeTurn(write, rule, rules);
    const asRule = { ...write, actor: systemActor(`Rule “${rule.name}”`) };
    ticket = await applyChanges(asRule, ticket, { priority, assigneeUid, tags: withTagsOf(rule, ticket) });
  }
}

async function arrivalOf(read: Read, ticket: Ticket, message: TimelineItem | null): Promise<Arrival> {
  const { email, organization } = await loadContact(read, ticket.contactId);
  return {
    sender: email,
    organization: organization ?? '',
    subject: ticket.subject,
    // The description holds only the start of a long mail.
    text: plainText(message?.bodyHtml ?? ''),
    type: ticket.type,
  };
}

// Past the limit the edit would be refused, and the customer's request with it.
function withTagsOf(rule: RoutingRule, { tags }: Ticket): string[] {
  return [...new Set([...tags, ...rule.tags])].slice(0, ticketLimits.tags);
}
