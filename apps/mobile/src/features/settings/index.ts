import Settings from 'lucide-react-native/icons/settings';
import { section, type AppFeature } from '../../extend/feature';
import { settingsPlace } from './places';
import { SettingsScreen } from './settings-screen';

export { settingsPlace };

export const settings: AppFeature = {
  sections: [section({ place: settingsPlace, title: 'Settings', icon: Settings, Component: SettingsScreen })],
};
