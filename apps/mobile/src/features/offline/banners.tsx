import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useOffline } from '../../data/connection';
import { inOrder, needsAttention } from '../../data/outbox/order';
import { useUnsent } from '../../data/unsent';
import { useSyncedAt } from '../../data/working-set/working-set';
import { open } from '../../navigation/navigate';
import { watchReleases } from '../../platform/releases';
import { Button } from '../../ui/button';
import { formatMoment } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useIsCramped } from '../../ui/use-is-cramped';
import { draftsPlace } from './places';

const useRelease = create<{ restart?: () => void }>(() => ({}));
watchReleases((restart) => useRelease.setState({ restart }));

export function Banners(): ReactNode {
  const saveFailed = useUnsent((unsent) => unsent.saveFailed);
  const { restart } = useRelease();
  return (
    <>
      {useOffline() && <OfflineBanner />}
      {saveFailed && (
        <Notice
          banner
          tone="error"
          message="This device cannot save your drafts. Free some space, and keep the app open until then."
        />
      )}
      <AttentionBanner />
      {restart && (
        <Notice banner icon={RefreshCw} message="A new version is ready. Your drafts are kept.">
          <Button look="quiet" label="Reload" onPress={restart} />
        </Notice>
      )}
    </>
  );
}

function OfflineBanner(): ReactNode {
  const syncedAt = useSyncedAt();
  const synced = syncedAt
    ? `last synced ${formatMoment(new Date(syncedAt).toISOString())}`
    : 'not synced yet';
  const reason = useIsCramped() ? '' : '. Replies and notes will wait; other changes need a connection.';
  return <Notice banner tone="warning" icon={CloudOff} message={`Offline · ${synced}${reason}`} />;
}

// A toast is gone in seconds, and a customer may be waiting for this message.
function AttentionBanner(): ReactNode {
  const [first, ...others] = useUnsent(useShallow((unsent) => inOrder(unsent).filter(needsAttention)));
  if (useIsCramped() || !first) return null;
  const which =
    others.length > 0 ? `${others.length + 1} messages have` : `Your message on #${first.ticket.number} has`;
  return (
    <Notice banner tone="warning" message={`${which} not gone out`}>
      <Button look="quiet" label="Show" onPress={() => open(draftsPlace)} />
    </Notice>
  );
}
