import { useSyncExternalStore } from 'react';
import { Appearance, Dimensions, Platform, type TextStyle } from 'react-native';

// Every colour that is used for text has a contrast of 4.5 or more on each of the grounds.
const light = {
  page: '#FFFFFF',
  sunken: '#F5F6F5',
  raised: '#FFFFFF',
  pressed: '#EBEDEC',
  line: '#E2E5E4',
  outline: '#878F8D',
  text: '#161B1A',
  muted: '#58615F',
  accent: '#0B6B63',
  accentSoft: '#E4F2EF',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerSoft: '#FCEDEB',
  note: '#7A4F00',
  noteSoft: '#FFF5D9',
  noteLine: '#E8CB7E',
  scrim: 'rgba(14, 20, 19, 0.45)',
  new: '#1A5BC7',
  open: '#A8430B',
  pending: '#7142B8',
  resolved: '#17703C',
  closed: '#58615F',
  low: '#58615F',
  normal: '#58615F',
  high: '#A8430B',
  urgent: '#B3261E',
};

const dark: Colors = {
  page: '#121615',
  sunken: '#0C0F0E',
  raised: '#1B201F',
  pressed: '#262C2B',
  line: '#2A3130',
  outline: '#6F7977',
  text: '#ECEFEE',
  muted: '#A0AAA7',
  accent: '#5CCFC0',
  accentSoft: '#15302C',
  onAccent: '#06221E',
  danger: '#FF958C',
  dangerSoft: '#371B19',
  note: '#F0C868',
  noteSoft: '#2C2410',
  noteLine: '#5E4B1B',
  scrim: 'rgba(0, 0, 0, 0.6)',
  new: '#85B3FF',
  open: '#FFA66E',
  pending: '#C3A4F7',
  resolved: '#6FD096',
  closed: '#A0AAA7',
  low: '#A0AAA7',
  normal: '#A0AAA7',
  high: '#FFA66E',
  urgent: '#FF958C',
};

export const palettes = { light, dark };

export type Colors = typeof light;
export type Color = keyof Colors;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const radius = { s: 6, m: 10, l: 16, round: 999 };

/** The least size of anything that can be tapped. */
export const target = 44;
export const widths = { desktop: 1024, sidebar: 224, list: 416, reading: 800, form: 560 };

export const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, system-ui, sans-serif',
});

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
} satisfies Record<string, TextStyle>;

// One listener for all: the web's useColorScheme subscribes anew at each render, and can miss a change.
const themeListeners = new Set<() => void>();
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const listener of themeListeners) listener();
});

function onTheme(listener: () => void): () => void {
  themeListeners.add(listener);
  return () => void themeListeners.delete(listener);
}

const currentColors = (): Colors => (scheme === 'dark' ? dark : light);

export function useColors(): Colors {
  return useSyncExternalStore(onTheme, currentColors);
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isDesktop = (): boolean => Dimensions.get('window').width >= widths.desktop;

export function useIsDesktop(): boolean {
  return useSyncExternalStore(onResize, isDesktop);
}
