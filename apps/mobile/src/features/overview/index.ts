import House from 'lucide-react-native/icons/house';
import { section, type AppFeature } from '../../extend/feature';
import { OverviewScreen } from './overview-screen';

export { useOverview } from './queries';

export const overview: AppFeature = {
  sections: [
    section({
      place: { name: 'Overview', path: '', isSection: true },
      title: 'Overview',
      icon: House,
      tab: true,
      Component: OverviewScreen,
    }),
  ],
};
