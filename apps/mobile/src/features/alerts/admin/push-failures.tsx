import type { ReactNode } from 'react';
import { pushEndpoints } from '@desk/core/api/push';
import { pushStep } from '@desk/core/rules/alert-delivery';
import { useMembers } from '../../../data/members';
import { usePages } from '../../../data/queries';
import { Button } from '../../../ui/button';
import { formatMoment } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Mark } from '../../../ui/marks';
import { Group, Row } from '../../../ui/row';
import { Loaded } from '../../../ui/states';
import { resultLooks } from '../steps';

export function PushFailures(): ReactNode {
  const failures = usePages(pushEndpoints.listPushFailures, { query: {} }, { topics: ['push-failures'] });
  const names = new Map(useMembers().map(({ uid, displayName }) => [uid, displayName]));
  return (
    <Group title="Failed pushes">
      <Loaded query={failures}>
        {(pushes) =>
          pushes.length === 0 ? (
            <Row
              title="None"
              detail="A push that a service refuses, or that is being retried, appears here."
            />
          ) : (
            pushes.map((push) => {
              const { result, text } = pushStep(push);
              return (
                <Row
                  key={push.id}
                  leading={<Icon {...resultLooks[result]} />}
                  title={`${names.get(push.recipientUid) ?? 'A member'} · ${push.deviceName}`}
                  detail={text}
                  trailing={<Mark label={formatMoment(push.updatedAt)} />}
                />
              );
            })
          )
        }
      </Loaded>
      {failures.hasMore && <Button look="quiet" label="Show older" onPress={failures.loadMore} />}
    </Group>
  );
}
