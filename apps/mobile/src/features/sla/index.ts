import Timer from 'lucide-react-native/icons/timer';
import { lazy } from 'react';
import { slaEndpoints } from '@desk/core/api/sla';
import type { AppFeature } from '../../extend/feature';
import { DueDetail } from './due-detail';

export const sla: AppFeature = {
  adminSections: [
    {
      id: 'sla',
      title: 'SLA',
      detail: 'Targets, business hours and holidays',
      icon: Timer,
      gate: slaEndpoints.saveSlaPolicy.access,
      Component: lazy(() => import('./policy/policy-page')),
    },
  ],
  fills: { dueDetail: DueDetail },
};
