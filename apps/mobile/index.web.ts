import { AppRegistry } from 'react-native';
import { App } from './src/shell/app';

// A browser needs nothing of Expo's runtime.
AppRegistry.registerComponent('main', () => App);
AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
