import type { Permission, Role } from '@desk/core/model/member';

export const roleLooks: Record<Role, { label: string; hint: string }> = {
  agent: { label: 'Agent', hint: 'Works on tickets, contacts and the calendar.' },
  lead: { label: 'Lead', hint: 'Also assigns work and sees the team queue.' },
  admin: { label: 'Admin', hint: 'Also manages members and every setting.' },
};

export const permissionLabels: Record<Permission, string> = {
  'tickets.assign': 'Assign tickets to others',
  'tickets.resolve': 'Resolve and close tickets',
  'kb.edit': 'Write articles',
  'contacts.edit': 'Add and edit contacts',
  'ai.use': 'Use AI assistance',
};
