import { randomUUID } from 'node:crypto';
import { contactEndpoints } from '@desk/core/api/contacts';
import { ticketEndpoints } from '@desk/core/api/tickets';
import { customerActor, systemActor } from '@desk/core/model/actor';
import type { Contact, NewContact } from '@desk/core/model/contact';
import type { Role } from '@desk/core/model/member';
import type { NewTicket, Ticket, TicketEdit } from '@desk/core/model/ticket';
import type { NewMessage, TimelineItem } from '@desk/core/model/timeline';
import { textToHtml } from '@desk/core/rules/rich-text';
import type { Environment } from '../config/config';
import { hashPassword, setPassword } from '../features/auth';
import { addMember, createWorkspace, findWorkspace } from '../features/members';
import { addCustomerMessage, loadTicket } from '../features/tickets';
import { password, signIn, type Agent } from './test-client';
import { emptyDesk, workspaceId, type TestDesk } from './test-desk';

export interface Team extends TestDesk {
  /** Signed in on the web; the other two are on phones. */
  admin: Agent;
  lead: Agent;
  agent: Agent;
}

const passwordHash = hashPassword(password);

/** A desk with the workspace "acme" and a member of each role. */
export async function teamDesk(settings: Environment = {}): Promise<Team> {
  const test = await emptyDesk(settings);
  return Object.assign(test, {
    admin: await join(test, 'Ada', 'admin'),
    lead: await join(test, 'Lena', 'lead'),
    agent: await join(test, 'Sam', 'agent'),
  });
}

/** Adds a member, and their workspace if it is new, and signs them in. */
export async function join(
  test: TestDesk,
  name: string,
  role: Role,
  workspace: string = workspaceId,
): Promise<Agent> {
  const hash = await passwordHash;
  const member = await test.desk.write({ workspaceId: workspace, actor: systemActor() }, async (write) => {
    if (!(await findWorkspace(write))) await createWorkspace(write, { name: workspace, timeZone: 'UTC' });
    const added = await addMember(write, {
      displayName: name,
      email: `${name.toLowerCase()}@${workspace}.test`,
      role,
    });
    await setPassword(write, added.uid, hash);
    return added;
  });
  return signIn(test, member, role === 'admin' ? 'web' : 'phone');
}

export function addContact(agent: Agent, fields: Partial<NewContact> = {}): Promise<Contact> {
  const body = { name: 'Casey Customer', email: `${randomUUID()}@customer.test`, ...fields };
  return agent.call(contactEndpoints.createContact, { body });
}

export async function addTicket(agent: Agent, fields: Partial<NewTicket> = {}): Promise<Ticket> {
  const contactId = fields.contactId ?? (await addContact(agent)).id;
  return agent.call(ticketEndpoints.createTicket, {
    body: { subject: 'Printer is jammed', ...fields, contactId },
  });
}

export function reload(agent: Agent, { id }: Pick<Ticket, 'id'>): Promise<Ticket> {
  return agent.call(ticketEndpoints.getTicket, { params: { id } });
}

/** Edits the ticket as it is now, unless `changes` names a version. */
export async function edit(
  agent: Agent,
  ticket: Pick<Ticket, 'id'>,
  changes: Partial<TicketEdit>,
): Promise<Ticket> {
  const { id, version } = await reload(agent, ticket);
  return agent.call(ticketEndpoints.editTicket, { params: { id }, body: { version, ...changes } });
}

export function reply(
  agent: Agent,
  { id }: Pick<Ticket, 'id'>,
  text: string,
  more: Partial<NewMessage> = {},
): Promise<TimelineItem> {
  const body: NewMessage = { id: randomUUID(), kind: 'agent_reply', bodyHtml: textToHtml(text), ...more };
  return agent.call(ticketEndpoints.addMessage, { params: { id }, body });
}

export function note(agent: Agent, ticket: Pick<Ticket, 'id'>, text: string): Promise<TimelineItem> {
  return reply(agent, ticket, text, { kind: 'internal_note' });
}

export async function timelineOf(agent: Agent, { id }: Pick<Ticket, 'id'>): Promise<TimelineItem[]> {
  return (await agent.call(ticketEndpoints.getTimeline, { params: { id }, query: { limit: 200 } })).items;
}

export function customerWrites({ desk }: TestDesk, ticket: Ticket, text: string): Promise<Ticket> {
  const actor = customerActor({ id: ticket.contactId, name: ticket.contact.name });
  return desk.write({ workspaceId: ticket.workspaceId, actor }, async (write) =>
    addCustomerMessage(write, await loadTicket(write, ticket.id), { bodyHtml: textToHtml(text) }, 'mail'),
  );
}
