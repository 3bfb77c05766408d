import Activity from 'lucide-react-native/icons/activity';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';

export const operations: AppFeature = {
  adminSections: [
    {
      id: 'health',
      title: 'Health',
      detail: 'The server, and failed jobs',
      icon: Activity,
      Component: lazy(() => import('./health-section')),
    },
  ],
};
