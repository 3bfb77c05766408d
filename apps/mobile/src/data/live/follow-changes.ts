import { liveEndpoints } from '@desk/core/api/live';
import type { Update } from '@desk/core/model/live';
import { cache, refresh, refreshAll, refreshNamed } from '../cache';
import { call } from '../call';
import { onWake } from '../connection';
import { useSession } from '../session/store';
import { currentToken } from '../session/tokens';
import { LiveChannel } from './live-channel';
import { reloadAtPace } from './pace';

/** Refreshes whatever the server says has changed. Returns how to stop. */
export function followChanges(alsoTell: (changes: Update['changes'], paceMs: number) => void): () => void {
  const reload = reloadAtPace({
    named: refreshNamed,
    all(changes) {
      const loaded = changes ? refresh(...changes) : refreshAll();
      alsoTell(changes, channel.paceMs);
      return loaded;
    },
  });
  const channel: LiveChannel = new LiveChannel({
    server: useSession.getState().server,
    accessToken: () => currentToken(),
    poll: (after) => call(liveEndpoints.getChanges, { query: { after } }),
    openSocket: (url) => new WebSocket(url),
    apply: (changes) =>
      changes?.length === 0 ? alsoTell([], channel.paceMs) : reload(changes, channel.paceMs),
  });
  const stopWaking = onWake(() => {
    channel.reconnect();
    void cache.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });
  });
  void channel.run();
  return () => {
    stopWaking();
    channel.stop();
  };
}
