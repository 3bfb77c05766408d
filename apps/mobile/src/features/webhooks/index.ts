import Webhook from 'lucide-react-native/icons/webhook';
import { lazy } from 'react';
import { gates } from '@desk/core/rules/permissions';
import type { AppFeature } from '../../extend/feature';

export const webhooks: AppFeature = {
  adminSections: [
    {
      id: 'webhooks',
      title: 'Webhooks',
      detail: 'Tell other programs what happens here',
      icon: Webhook,
      gate: gates.editWebhooks,
      Component: lazy(() => import('./webhooks-page')),
    },
  ],
};
