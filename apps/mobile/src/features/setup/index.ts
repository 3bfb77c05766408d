import { screen, type AppFeature } from '../../extend/feature';
import { SampleNotice } from './sample-notice';
import { SetupScreen } from './setup-screen';

export const setup: AppFeature = {
  screens: [
    screen({
      place: { name: 'Setup', path: 'setup' },
      title: 'Set up',
      Component: SetupScreen,
      audience: 'guests',
    }),
  ],
  fills: { overviewTop: SampleNotice },
};
