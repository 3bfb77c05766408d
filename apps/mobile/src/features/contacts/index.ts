import Users from 'lucide-react-native/icons/users';
import { gates } from '@desk/core/rules/permissions';
import { screen, section, type AppFeature } from '../../extend/feature';
import { EditContactScreen, NewContactScreen } from './contact-form-screens';
import { ContactList } from './contact-list';
import { ContactScreen } from './contact-screen';
import { contactPlace, contactsPlace, editContactPlace, newContactPlace } from './places';

export { ContactField } from './contact-field';
export { contactPlace, contactsPlace } from './places';
export { useContact } from './queries';

const editing = { within: contactsPlace, gate: gates.editContacts };

export const contacts: AppFeature = {
  sections: [
    section({
      place: contactsPlace,
      title: 'Contacts',
      icon: Users,
      Component: ContactList,
      beside: 'Choose a contact',
    }),
  ],
  screens: [
    screen({ place: newContactPlace, title: 'New contact', Component: NewContactScreen, ...editing }),
    screen({ place: contactPlace, title: 'Contact', Component: ContactScreen, within: contactsPlace }),
    screen({ place: editContactPlace, title: 'Edit contact', Component: EditContactScreen, ...editing }),
  ],
};
