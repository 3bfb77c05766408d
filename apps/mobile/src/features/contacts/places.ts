import type { Place } from '../../navigation/place';

export const contactsPlace: Place<{ q?: string }> = { name: 'Contacts', path: 'contacts', isSection: true };
export const newContactPlace: Place = { name: 'NewContact', path: 'contacts/new' };
export const contactPlace: Place<{ id: string }> = { name: 'Contact', path: 'contacts/:id' };
export const editContactPlace: Place<{ id: string }> = { name: 'EditContact', path: 'contacts/:id/edit' };
