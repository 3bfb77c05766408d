import type { Place } from '../../navigation/place';

export const contactDataPlace: Place<{ id: string }> = { name: 'ContactData', path: 'contacts/:id/data' };
