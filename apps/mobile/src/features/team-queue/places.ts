import type { Place } from '../../navigation/place';

export const teamQueuePlace: Place = { name: 'TeamQueue', path: 'team', isSection: true };

/** `id` is a member's uid, or `unassignedId`. */
export const heldPlace: Place<{ id: string }> = { name: 'TeamQueueTickets', path: 'team/:id' };

export const unassignedId = 'unassigned';
