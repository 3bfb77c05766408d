import type { Viewer } from './session';

/** Who causes a change. Only a member is subject to permissions. */
export type Actor =
  | { kind: 'member'; id: string; name: string; viewer: Viewer }
  | { kind: 'customer' | 'system'; id: string; name: string };

export function memberActor(viewer: Viewer): Actor {
  return { kind: 'member', id: viewer.member.uid, name: viewer.member.displayName, viewer };
}

export function customerActor(contact: { id: string; name: string }): Actor {
  return { kind: 'customer', id: contact.id, name: contact.name };
}

/** The desk acting by itself. The timeline shows `name`. */
export function systemActor(name: string = 'The desk'): Actor {
  return { kind: 'system', id: 'system', name };
}
