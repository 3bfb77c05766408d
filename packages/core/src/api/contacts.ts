import { contactEditSchema, contactSchema, newContactSchema } from '../model/contact';
import { idParams, searchField } from '../model/fields';
import { pageOf, pageQuery } from '../model/page';
import { gates } from '../rules/permissions';
import type { Endpoints } from './endpoint';

export const contactEndpoints = {
  listContacts: {
    method: 'GET',
    path: '/api/contacts',
    summary: 'Contacts by name, or the matches of a search, newest first',
    access: gates.anyMember,
    query: pageQuery.extend({ q: searchField.optional() }),
    response: pageOf(contactSchema),
  },
  createContact: {
    method: 'POST',
    path: '/api/contacts',
    summary: 'Add a contact',
    access: gates.editContacts,
    body: newContactSchema,
    response: contactSchema,
    status: 201,
  },
  getContact: {
    method: 'GET',
    path: '/api/contacts/:id',
    summary: 'One contact',
    access: gates.anyMember,
    params: idParams,
    response: contactSchema,
  },
  editContact: {
    method: 'PATCH',
    path: '/api/contacts/:id',
    summary: 'Change a contact',
    access: gates.editContacts,
    params: idParams,
    body: contactEditSchema,
    response: contactSchema,
  },
} satisfies Endpoints;
