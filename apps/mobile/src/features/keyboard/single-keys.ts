import { create } from 'zustand';
import { preferences } from '../../platform/preferences';

const key = 'single-key shortcuts';

/** Speech input and a slip of the hand set them off, so they can be turned off (WCAG 2.1.4). */
export const useSingleKeys = create<boolean>(() => preferences.get(key) !== 'off');

export function setSingleKeys(on: boolean): void {
  preferences.set(key, on ? 'on' : 'off');
  useSingleKeys.setState(on);
}
