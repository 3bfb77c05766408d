import { customerActor, memberActor } from '@desk/core/model/actor';
import { found } from '@desk/core/model/refusal';
import { later, minute } from '@desk/core/model/time';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { Write } from '../../desk/desk';
import type { Sample } from '../../desk/feature';
import { newId } from '../../desk/ids';
import { findContactByEmail } from '../contacts';
import { findMemberByEmail, loadWorkspace } from '../members';
import { loadTicket, presentTicket, ticketsOf, type StoredTicket } from './access';
import { addCustomerMessage, addMessage } from './add-message';
import { createTicketFromMessage } from './create-ticket';
import { deleteTicket } from './delete-ticket';
import { applyChanges } from './edit-ticket';
import { stories, type Step, type Story, type Teammate } from './sample-stories';

const stepMs = 25 * minute;

export const sampleTickets: Sample = {
  async add(write) {
    for (const story of stories) await play(write, story);
  },
  async remove(write) {
    const rows = await ticketsOf(write)
      .where((eb) => eb('tickets.sample', '=', eb.lit(1)))
      .execute();
    for (const row of rows) await deleteTicket(write, presentTicket(row));
  },
};

// A story goes through the real commands, each step with its own actor and time.
async function play(
  write: Write,
  { from, request, minutesAgo, steps = [], ...fields }: Story,
): Promise<void> {
  const contact = found(await findContactByEmail(write, from));
  let now = later(write.now, -minutesAgo * minute);
  const { id } = await createTicketFromMessage(
    { ...write, now, actor: customerActor(contact) },
    { ...fields, contactId: contact.id, channel: 'mail' },
    { bodyHtml: textToHtml(request) },
  );
  for (const step of steps) {
    now = later(now, stepMs);
    const actor = 'by' in step ? await teammate(write, step.by) : customerActor(contact);
    await take({ ...write, now, actor }, await loadTicket(write, id), step);
  }
}

function take(write: Write, ticket: StoredTicket, step: Step): Promise<unknown> {
  if ('customer' in step)
    return addCustomerMessage(write, ticket, { bodyHtml: textToHtml(step.customer) }, 'mail');
  if ('pending' in step) return applyChanges(write, ticket, { status: 'pending' });
  if ('resolve' in step)
    return applyChanges(write, ticket, { status: 'resolved', resolutionNote: step.resolve });
  const [kind, text] =
    'reply' in step ? (['agent_reply', step.reply] as const) : (['internal_note', step.note] as const);
  return addMessage(write, ticket.id, { id: newId(), kind, bodyHtml: textToHtml(text) });
}

async function teammate(write: Write, name: Teammate): Promise<Write['actor']> {
  if (name === 'you') return write.actor;
  const member = found(await findMemberByEmail(write, `${name}@team.example`));
  return memberActor({ member, workspace: await loadWorkspace(write), client: 'web' });
}
