import type { Feature } from '../../desk/feature';
import { fillSearch } from './fill-search';
import { contactRoutes } from './routes';
import { sampleContacts } from './sample';

export { findContact, findContactByEmail, loadContact } from './access';
export { createContact, deleteContact, editContact } from './change-contact';
export { findContactsByEmail, restoreContacts } from './restore-contacts';
export type { StoredContact } from './access';

export const contacts: Feature = {
  routes: contactRoutes,
  reactions: { rowsCopied: fillSearch },
  sample: sampleContacts,
};
