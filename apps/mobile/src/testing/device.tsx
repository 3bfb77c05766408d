// Stands in for the native side of a phone. Everything above it, and the server, is real.
import { runInThisContext } from 'node:vm';
import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';

configure({ asyncUtilTimeout: 20_000 });

// jest-expo replaces the network with mocks.
for (const name of ['fetch', 'AbortController']) {
  Object.defineProperty(globalThis, name, {
    value: runInThisContext(name),
    writable: true,
    configurable: true,
  });
}

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-linking', () => ({ createURL: (path) => `org.ticketdesk.app://${path}` }));
jest.mock('burnt', () => ({ toast: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    getItemSync: (key) => values.get(key) ?? null,
    setItemSync: (key, value) => void values.set(key, value),
  };
});

// pell itself runs. A test types by sending the message that its web view would.
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class WebView extends Component {
    postMessage = jest.fn();
    injectJavaScript = jest.fn();
    requestFocus = jest.fn();
    render() {
      return <View testID="web-view" {...this.props} />;
    }
  }
  return { WebView };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
