import type { Place } from '../../navigation/place';

export const signaturePlace: Place = { name: 'Signature', path: 'settings/signature' };
export const mailboxSection = 'mailbox';
