import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { lazy, type ReactNode } from 'react';
import { alertEndpoints } from '@desk/core/api/alerts';
import { joinWorkingSet } from '../../data/working-set/working-set';
import { screen, section, type AppFeature } from '../../extend/feature';
import { open } from '../../navigation/navigate';
import { Row } from '../../ui/row';
import { settingsPlace } from '../settings';
import { AlertsScreen } from './alerts-screen';
import { MentionButton, MentionSuggestions } from './mention-picker';
import { Notifier } from './notifier';
import { alertsPlace, preferencesPlace } from './places';
import { useUnreadCount } from './queries';

export const alerts: AppFeature = {
  sections: [
    section({
      place: alertsPlace,
      title: 'Alerts',
      icon: Bell,
      tab: true,
      Component: AlertsScreen,
      useBadge: useUnreadCount,
    }),
  ],
  screens: [
    screen({
      place: preferencesPlace,
      title: 'Notification preferences',
      Component: lazy(() => import('./preferences-screen')),
      within: settingsPlace,
    }),
  ],
  adminSections: [
    {
      id: 'push',
      title: 'Push',
      detail: 'Notifications to closed apps, previews and failures',
      icon: BellRing,
      Component: lazy(() => import('./admin/push-settings')),
    },
  ],
  fills: {
    background: Notifier,
    preferenceRow: PreferencesRow,
    composerPrompt: MentionSuggestions,
    composerTool: MentionButton,
  },
};

function PreferencesRow(): ReactNode {
  return <Row title="Notification preferences" icon={Bell} leads onPress={() => open(preferencesPlace)} />;
}

joinWorkingSet(
  ['alerts'],
  async (keep) => void (await keep.pages(alertEndpoints.listAlerts, { query: {} }, 1)),
);
