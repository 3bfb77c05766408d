import type { Place } from '../../navigation/place';

export const adminPlace: Place = { name: 'Admin', path: 'admin', isSection: true };
export const adminSectionPlace: Place<{ id: string }> = { name: 'AdminSection', path: 'admin/:id' };
