import type { NewContact } from '@desk/core/model/contact';
import type { Sample } from '../../desk/feature';
import { contactsOf, presentContact } from './access';
import { createContact, deleteContact } from './change-contact';

// Reserved domains and numbers: nothing here reaches a real person.
const customers: NewContact[] = [
  {
    name: 'Amara Okafor',
    email: 'amara@harbourbakery.example',
    organization: 'Harbour Bakery',
    phone: '+44 20 7946 0132',
  },
  {
    name: 'Jonas Lindqvist',
    email: 'jonas@nordicbikes.example',
    organization: 'Nordic Bikes',
    phone: '+46 70 174 06 12',
  },
  { name: 'Mei Tanaka', email: 'mei@paperlantern.example', organization: 'Paper Lantern Books' },
  {
    name: 'Ravi Menon',
    email: 'ravi@greenleaf.example',
    organization: 'Greenleaf Grocers',
    phone: '+1 415 555 0142',
  },
  { name: 'Chloé Marchand', email: 'chloe@ateliermarchand.example', organization: 'Atelier Marchand' },
  { name: 'Daniel Weiss', email: 'daniel@corner-cafe.example', organization: 'Corner Café' },
];

export const sampleContacts: Sample = {
  async add(write) {
    for (const customer of customers) await createContact(write, { ...customer, sample: true });
  },
  // A sample contact to whom someone has moved a real ticket stays.
  async remove(write) {
    const unused = await contactsOf(write)
      .where((eb) => eb('sample', '=', eb.lit(1)))
      .where((eb) =>
        eb.not(eb.exists(eb.selectFrom('tickets').select('key').whereRef('contactId', '=', 'contacts.id'))),
      )
      .execute();
    for (const row of unused) await deleteContact(write, presentContact(row));
  },
};
