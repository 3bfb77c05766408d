import { lazy } from 'react';
import { screen, type AppFeature } from '../../extend/feature';
import { settingsPlace } from '../settings';
import { AccountRows } from './account-rows';
import { ForgotLink } from './forgot-link';
import { forgotPlace, invitationPlace, namePlace, passwordPlace, resetPlace } from './places';

export const account: AppFeature = {
  screens: [
    screen({
      place: invitationPlace,
      title: 'Invitation',
      Component: lazy(() => import('./invitation-screen')),
      audience: 'anyone',
    }),
    screen({
      place: resetPlace,
      title: 'New password',
      Component: lazy(() => import('./reset-screen')),
      audience: 'anyone',
    }),
    screen({
      place: forgotPlace,
      title: 'Forgot password',
      Component: lazy(() => import('./forgot-screen')),
      audience: 'guests',
    }),
    screen({
      place: namePlace,
      title: 'Change name',
      Component: lazy(() => import('./name-screen')),
      within: settingsPlace,
    }),
    screen({
      place: passwordPlace,
      title: 'Change password',
      Component: lazy(() => import('./password-screen')),
      within: settingsPlace,
    }),
  ],
  fills: { accountRow: AccountRows, signInLink: ForgotLink },
};
