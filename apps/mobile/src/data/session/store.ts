import { create } from 'zustand';
import type { Viewer } from '@desk/core/model/session';
import { allows, type Gate } from '@desk/core/rules/permissions';
import { ownServer } from '../../platform/device';
import { reloadWhen } from '../../platform/other-tabs';
import { preferences } from '../../platform/preferences';
import { keepRefreshToken } from '../../platform/refresh-token';

/** What is remembered between starts. It holds no token, so the app opens at once, also offline. */
export interface Session {
  server: string;
  /** The workspace and address last used, to fill the form. */
  workspace: string;
  email: string;
  /** Null while signed out. */
  viewer: Viewer | null;
  /** Why the last session ended, for the sign-in screen. */
  notice?: string;
}

const key = 'session';

// An iPhone's keychain outlives the app, so a fresh install may find the last one's token.
if (preferences.get(key) === null) keepRefreshToken(undefined).catch(() => undefined);

export const useSession = create<Session>(() => ({
  server: '',
  workspace: '',
  email: '',
  viewer: null,
  ...(JSON.parse(preferences.get(key) ?? '{}') as Partial<Session>),
  ...(ownServer && { server: ownServer }),
}));

useSession.subscribe(({ notice, ...remembered }) => preferences.set(key, JSON.stringify(remembered)));

// Tabs share one cookie, so they follow each other in and out.
reloadWhen(
  key,
  (stored) => accountOf(JSON.parse(stored ?? '{}') as Session) !== accountOf(useSession.getState()),
);

// Screens still render once while a sign-out takes them away.
let lastViewer: Viewer | null = null;

/** For screens that are shown only while signed in. */
export function useViewer(): Viewer {
  const viewer = useSession((session) => (lastViewer = session.viewer ?? lastViewer));
  if (!viewer) throw new Error('Nobody is signed in');
  return viewer;
}

/** Whether to show an action: the very test by which the server would refuse it. */
export function useAllowed(gate: Gate): boolean {
  return allows(useViewer(), gate);
}

/** Names the server and member whose data the device holds. */
export function accountOf({ server, viewer }: Session): string | undefined {
  return viewer ? `${server} ${viewer.member.uid}` : undefined;
}
