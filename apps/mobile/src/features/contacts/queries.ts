import type { UseQueryResult } from '@tanstack/react-query';
import { contactEndpoints } from '@desk/core/api/contacts';
import type { Contact } from '@desk/core/model/contact';
import { useEndpoint, usePages } from '../../data/queries';
import type { Pages } from '../../ui/list';

const topics = ['contacts'];

export function useContacts(q: string | undefined): Pages<Contact> {
  return usePages(contactEndpoints.listContacts, { query: { q: q?.trim() || undefined } }, { topics });
}

/** Reads nothing while `id` is empty. */
export function useContact(id: string): UseQueryResult<Contact> {
  return useEndpoint(contactEndpoints.getContact, { params: { id } }, { topics, enabled: id !== '' });
}
