import type { Place } from '../../navigation/place';

export const draftsPlace: Place = { name: 'Drafts', path: 'drafts', isSection: true };
