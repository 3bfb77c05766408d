import { contactEndpoints } from '@desk/core/api/contacts';
import { serve, type Route } from '../../http/route';
import { loadContact } from './access';
import { createContact, editContact } from './change-contact';
import { listContacts } from './queries';

export const contactRoutes: Route[] = serve(contactEndpoints, {
  listContacts: ({ read, query }) => listContacts(read, query),
  createContact: ({ write, body }) => write((it) => createContact(it, body)),
  getContact: ({ read, params }) => loadContact(read, params.id),
  editContact: ({ write, params, body }) => write((it) => editContact(it, params.id, body)),
});
