import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { routingEndpoints } from '@desk/core/api/routing';
import { gates } from '@desk/core/rules/permissions';
import { change, useAction, type Action } from '../../data/change';
import { useOffline } from '../../data/connection';
import { useEndpoint } from '../../data/queries';
import { useAllowed, useViewer } from '../../data/session/store';
import { Button } from '../../ui/button';
import { formatMoment } from '../../ui/format';
import { Mark } from '../../ui/marks';
import { Notice } from '../../ui/notice';
import { Toggle } from '../../ui/toggle';

const topics = ['away'];

/** Since when a member has been away. Null if they are here; undefined until that is known, or without rules. */
function useAwaySince(uid: string): string | null | undefined {
  const enabled = useAllowed(gates.beAway);
  const { data } = useEndpoint(routingEndpoints.listAway, {}, { topics, enabled });
  return enabled && data ? (data.items.find((absence) => absence.uid === uid)?.since ?? null) : undefined;
}

function useOwnAway(): [since: string | null | undefined, set: Action<boolean>] {
  const set = useAction((away: boolean) =>
    change(routingEndpoints.setOwnAway, { body: { away } }, { topics }),
  );
  return [useAwaySince(useViewer().member.uid), set];
}

export function AwayToggle(): ReactNode {
  const [since, set] = useOwnAway();
  const offline = useOffline();
  if (!useAllowed(gates.beAway)) return null;
  return (
    <Toggle
      label="Away"
      icon={Coffee}
      detail="Rules assign you no new tickets. You keep those you have."
      value={Boolean(since)}
      disabled={offline || since === undefined || set.busy}
      onChange={set.run}
    />
  );
}

export function AwayReminder(): ReactNode {
  const [since, set] = useOwnAway();
  const offline = useOffline();
  return (
    <Notice icon={Coffee} message={since ? 'You are away, so rules assign you nothing.' : undefined}>
      <Button
        look="quiet"
        label="I’m back"
        busy={set.busy}
        disabled={offline}
        onPress={() => set.run(false)}
      />
    </Notice>
  );
}

export function AwayMark({ uid }: { uid: string }): ReactNode {
  const since = useAwaySince(uid);
  return since && <Mark icon={Coffee} color="pending" label={`Away since ${formatMoment(since)}`} />;
}

/** For a lead, about anyone. */
export function AwayButton({ uid }: { uid: string }): ReactNode {
  const since = useAwaySince(uid);
  const set = useAction(() =>
    change(routingEndpoints.setAway, { params: { uid }, body: { away: !since } }, { topics }),
  );
  const offline = useOffline();
  if (since === undefined) return null;
  return (
    <Button
      look="quiet"
      label={since ? 'Mark back' : 'Mark away'}
      busy={set.busy}
      disabled={offline}
      onPress={() => set.run()}
    />
  );
}
