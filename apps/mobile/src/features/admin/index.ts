import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { screen, section, type AppFeature } from '../../extend/feature';
import { AdminLink } from './admin-link';
import { adminPlace, adminSectionPlace } from './places';

export { adminSectionPlace };
export { useAdminSections } from './use-admin-sections';

const gate = gates.administer;

/** The frame of the administration. Each feature brings its own `adminSections`. */
export const admin: AppFeature = {
  sections: [
    section({
      place: adminPlace,
      title: 'Administration',
      icon: ShieldCheck,
      gate,
      Component: lazy(() => import('./admin-list')),
      beside: 'Choose what to set up',
    }),
  ],
  screens: [
    screen({
      place: adminSectionPlace,
      title: 'Administration',
      within: adminPlace,
      gate,
      Component: lazy(() => import('./admin-page')),
    }),
  ],
  fills: { workspaceRow: AdminLink },
};
