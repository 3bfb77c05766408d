import Globe from 'lucide-react-native/icons/globe';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';
import { CustomerLinkTool } from './customer-link';

export { usePortal } from './queries';

export const portal: AppFeature = {
  fills: { composerTool: CustomerLinkTool },
  adminSections: [
    {
      id: 'customer-pages',
      title: 'Pages for customers',
      detail: 'Request form, private links, help centre, ratings',
      icon: Globe,
      Component: lazy(() => import('./portal-admin')),
    },
  ],
};
