import Split from 'lucide-react-native/icons/split';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import type { AppFeature } from '../../extend/feature';
import { AwayReminder, AwayToggle } from './away';

export { AwayButton, AwayMark } from './away';

export const routing: AppFeature = {
  adminSections: [
    {
      id: 'rules',
      title: 'Routing rules',
      detail: 'Prioritize, tag and assign new tickets',
      icon: Split,
      gate: gates.editRules,
      Component: lazy(() => import('./rules-page')),
    },
  ],
  fills: { preferenceRow: AwayToggle, overviewTop: AwayReminder },
};
