import { AppState } from 'react-native';
import { create } from 'zustand';
import { minute } from '@desk/core/model/time';
import { accountOf, useSession } from '../../../data/session/store';
import { canCheckOwner, isOwner } from '../../../platform/owner-check';
import { preferences } from '../../../platform/preferences';

interface Lock {
  on: boolean;
  locked: boolean;
  /** The app is not in front, where the app switcher would show its screen. */
  away: boolean;
}

// Holds the account that chose the lock.
const key = 'app lock';
const graceMs = minute;

export const useLock = create<Lock>(() => ({ on: isChosen(), locked: isChosen(), away: false }));

/** Turning it on asks once, so that nobody is shut out by a lock that does not work for them. */
export async function turnLock(on: boolean): Promise<void> {
  if (on && !(await canCheckOwner()))
    throw new Error('Set a passcode, face or fingerprint on this phone first');
  if (on && !(await isOwner('Turn the lock on'))) return;
  preferences.set(key, on ? (accountOf(useSession.getState()) ?? '') : '');
  useLock.setState({ on });
}

export async function unlock(): Promise<void> {
  if (await isOwner('Unlock the desk')) useLock.setState({ locked: false });
}

function isChosen(): boolean {
  return preferences.get(key) === accountOf(useSession.getState());
}

// Whoever has just signed in has proved more than the lock asks.
useSession.subscribe((session, before) => {
  if (accountOf(session) !== accountOf(before)) useLock.setState({ on: isChosen(), locked: false });
});

let leftAt: number | undefined;

// The system's own prompt makes an iPhone app inactive, so only the background starts the clock.
AppState.addEventListener('change', (state) => {
  if (state === 'background') leftAt ??= Date.now();
  if (state !== 'active') return useLock.setState({ away: true });
  const awayMs = leftAt === undefined ? 0 : Date.now() - leftAt;
  leftAt = undefined;
  // Setting the phone's clock back must not open the lock.
  const tooLong = awayMs >= graceMs || awayMs < 0;
  useLock.setState(({ on, locked }) => ({ away: false, locked: on && (locked || tooLong) }));
});
