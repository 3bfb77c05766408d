import FileUp from 'lucide-react-native/icons/file-up';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';

export const imports: AppFeature = {
  adminSections: [
    {
      id: 'import',
      title: 'Import',
      detail: 'Contacts, mailboxes, Zendesk and Freshdesk',
      icon: FileUp,
      Component: lazy(() => import('./imports-admin')),
    },
  ],
};
