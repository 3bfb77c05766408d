import { toast as show } from 'burnt';
import { Toaster } from 'burnt/web';
import type { ReactNode } from 'react';

export function toast(title: string, kind: 'done' | 'error' = 'done'): void {
  show({ title, preset: kind, duration: kind === 'error' ? 5 : 2 });
}

// Clear of a screen's title, and above the tabs or a ticket's actions.
const offset = { bottom: 'calc(72px + env(safe-area-inset-bottom))' };

// No wider than its words, and it lets taps through, so it never stands between an agent and the next action.
const style = {
  width: 'fit-content',
  maxWidth: 'calc(100% - 32px)',
  insetInline: 0,
  marginInline: 'auto',
  padding: '10px 14px',
  pointerEvents: 'none',
} as const;

export function Toasts(): ReactNode {
  return (
    <Toaster
      position="bottom-center"
      theme="system"
      offset={offset}
      mobileOffset={{ ...offset, left: 0, right: 0 }}
      toastOptions={{ style }}
    />
  );
}
