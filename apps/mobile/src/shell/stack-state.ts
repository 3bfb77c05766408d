import type { NavigationState } from '@react-navigation/native';
import { create } from 'zustand';
import { leadBackTo, navigation } from '../navigation/navigate';

/** For what is drawn outside the navigator. As a store, a move renders only those who look at it. */
export const useStackState = create<{ state?: NavigationState }>(() => ({}));

export function followStack(): void {
  const state = navigation.getRootState();
  useStackState.setState({ state });
  if (!state?.index) leadBackTo(undefined);
}
