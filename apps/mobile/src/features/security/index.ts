import Braces from 'lucide-react-native/icons/braces';
import LogIn from 'lucide-react-native/icons/log-in';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { lazy } from 'react';
import { screen, type AppFeature } from '../../extend/feature';
import { settingsPlace as within } from '../settings';
import { LockScreen } from './lock/lock-screen';
import { connectPlace, devicesPlace, secondStepPlace } from './places';
import { AccountRows, ConnectRow } from './settings-rows';

export const security: AppFeature = {
  screens: [
    screen({
      place: secondStepPlace,
      title: 'Second step',
      within,
      Component: lazy(() => import('./second-step-screen')),
    }),
    screen({
      place: devicesPlace,
      title: 'Devices',
      within,
      Component: lazy(() => import('./devices-screen')),
    }),
    screen({
      place: connectPlace,
      title: 'Connect a phone',
      within,
      Component: lazy(() => import('./connect-screen')),
    }),
  ],
  adminSections: [
    {
      id: 'sign-in',
      title: 'Sign-in',
      detail: 'Passwords, Google, Microsoft and single sign-on',
      icon: LogIn,
      Component: lazy(() => import('./admin/sign-in-section')),
    },
    {
      id: 'multi-factor',
      title: 'Multi-factor',
      detail: 'Require a second step, or reset one',
      icon: ShieldCheck,
      Component: lazy(() => import('./admin/mfa-section')),
    },
    {
      id: 'api-tokens',
      title: 'API tokens',
      detail: 'Access for scripts and other programs',
      icon: Braces,
      Component: lazy(() => import('./admin/tokens-section')),
    },
  ],
  fills: { accountRow: AccountRows, workspaceRow: ConnectRow, background: LockScreen },
};
