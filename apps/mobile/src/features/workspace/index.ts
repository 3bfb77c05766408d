import Building from 'lucide-react-native/icons/building';
import Layers from 'lucide-react-native/icons/layers';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { lazy } from 'react';
import type { AppFeature } from '../../extend/feature';

export const workspace: AppFeature = {
  adminSections: [
    {
      id: 'members',
      title: 'Members',
      detail: 'Invitations, roles and permissions',
      icon: Users,
      Component: lazy(() => import('./members/members-section')),
    },
    {
      id: 'workspace',
      title: 'Workspace',
      detail: 'Name, time zone, closing, AI on or off',
      icon: Building,
      Component: lazy(() => import('./workspace-section')),
    },
    {
      id: 'plan',
      title: 'Plan',
      detail: 'Which features the team gets',
      icon: Layers,
      Component: lazy(() => import('./plan-section')),
    },
    {
      id: 'audit-log',
      title: 'Audit log',
      detail: 'Sign-ins and administrative changes',
      icon: ScrollText,
      Component: lazy(() => import('./audit-section')),
    },
  ],
};
