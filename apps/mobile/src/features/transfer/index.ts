import Download from 'lucide-react-native/icons/download';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { screen, type AppFeature } from '../../extend/feature';
import { contactsPlace } from '../contacts';
import { ContactDataRow } from './contact-data-row';
import { contactDataPlace } from './places';

export const transfer: AppFeature = {
  screens: [
    screen({
      place: contactDataPlace,
      title: 'Export or erase',
      Component: lazy(() => import('./contact-data-screen')),
      within: contactsPlace,
      gate: gates.administer,
    }),
  ],
  adminSections: [
    {
      id: 'export',
      title: 'Export and backups',
      detail: 'Take your data out, or erase a contact',
      icon: Download,
      Component: lazy(() => import('./export-admin')),
    },
  ],
  fills: { contactPart: ContactDataRow },
};
