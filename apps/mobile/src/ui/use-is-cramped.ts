import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useIsDesktop } from './tokens';

const leastRoomyHeight = 520;

function onKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a phone's keyboard is up. A browser shows that only by making the window short. */
export function useIsCramped(): boolean {
  const keyboardUp = useSyncExternalStore(onKeyboard, () => Keyboard.isVisible());
  const { width, height } = useWindowDimensions();
  return !useIsDesktop() && (keyboardUp || (height < leastRoomyHeight && width < leastRoomyHeight));
}
