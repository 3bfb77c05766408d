import { BackHandler } from 'react-native';

/** Hears Android's Back first; `handle` returns whether it used it. Returns how to stop. */
export function onBackButton(handle: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
  return () => subscription.remove();
}
