import { useIsFocused } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState, type ReactNode } from 'react';
import { presenceEndpoints } from '@desk/core/api/presence';
import { presenceLimits, type Activity } from '@desk/core/model/presence';
import { cache, useAppIsInFront } from '../../../data/cache';
import { call } from '../../../data/call';
import { useOffline } from '../../../data/connection';
import { useEndpoint } from '../../../data/queries';
import { reading } from '../../../data/reads';
import { newId } from '../../../platform/ids';
import { Inline } from '../../../ui/layout';
import { Mark } from '../../../ui/marks';
import { space } from '../../../ui/tokens';

const { listPresence, showPresence, endPresence } = presenceEndpoints;
const fleeting = { topics: ['presence'], kept: false };

const looks = {
  viewing: { words: 'is viewing', icon: Eye, color: 'muted' },
  noting: { words: 'is writing a note', icon: Lock, color: 'note' },
  replying: { words: 'is replying', icon: Pencil, color: 'open' },
} as const;

/** Shows who else has the ticket open, and tells them what this member is doing on it. */
export function Colleagues({ ticketId, activity }: { ticketId: string; activity: Activity }): ReactNode {
  const inFront = useAppIsInFront();
  const [offline, onScreen] = [useOffline(), useIsFocused()];
  // Looking something up in another window is part of writing a reply.
  const here = onScreen && !offline && (inFront || activity !== 'viewing');
  useShowPresence(ticketId, here ? activity : undefined);
  const { data } = useEndpoint(listPresence, { params: { id: ticketId } }, { ...fleeting, enabled: here });
  if (!here || !data?.items.length) return null;
  return (
    <Inline
      role="status"
      wrap
      gap="m"
      style={{ paddingHorizontal: space.l, paddingVertical: space.xs, rowGap: 0 }}
    >
      {data.items.map(({ uid, displayName, activity: theirs }) => {
        const { words, ...look } = looks[theirs] ?? looks.viewing;
        return <Mark key={uid} label={`${displayName} ${words}`} {...look} />;
      })}
    </Inline>
  );
}

// A call that fails needs no handling: presence lapses by itself, and the next renewal mends it.
function useShowPresence(id: string, activity: Activity | undefined): void {
  const [windowId] = useState(newId);
  const here = activity !== undefined;
  useEffect(() => {
    if (!activity) return;
    const renew = (): void =>
      void call(showPresence, { params: { id, windowId }, body: { activity } }).then(
        (colleagues) =>
          cache.setQueryData(
            reading(listPresence, { params: { id } }, fleeting).queryKey,
            (shown) => shown && colleagues,
          ),
        () => undefined,
      );
    renew();
    const timer = setInterval(renew, presenceLimits.renewMs);
    return () => clearInterval(timer);
  }, [id, windowId, activity]);
  useEffect(() => {
    if (here) return () => void call(endPresence, { params: { id, windowId } }).catch(() => undefined);
  }, [id, windowId, here]);
}
