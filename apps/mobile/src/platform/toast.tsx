import type { ReactNode } from 'react';
import { AccessibilityInfo, Alert } from 'react-native';

export function toast(title: string, kind: 'done' | 'error' = 'done'): void {
  AccessibilityInfo.announceForAccessibility(title);
  // Expo Go on iOS lacks burnt's native module, and then the import itself throws.
  import('burnt')
    .then((burnt): unknown => burnt.toast({ title, preset: kind, duration: kind === 'error' ? 5 : 2 }))
    .catch(() => kind === 'error' && Alert.alert(title));
}

/** Phones draw toasts themselves. */
export function Toasts(): ReactNode {
  return null;
}
