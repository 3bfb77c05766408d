import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { invitationEndpoints } from '@desk/core/api/account';
import type { Invitation } from '@desk/core/model/account';
import { useAction } from '../../../data/change';
import { usePages } from '../../../data/queries';
import { Button, IconButton } from '../../../ui/button';
import { formatDay } from '../../../ui/format';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Group, Row } from '../../../ui/row';
import { topics, withdrawInvitation } from './changes';
import { roleLooks } from './looks';

export function InvitationList({ onRenew }: { onRenew: (invitation: Invitation) => void }): ReactNode {
  const { data, error, hasMore, loadMore } = usePages(
    invitationEndpoints.listInvitations,
    { query: {} },
    { topics },
  );
  const withdraw = useAction(withdrawInvitation);
  if (!data?.length) return <Notice tone="error" message={error?.message} />;
  return (
    <Group title="Invited" action={hasMore && <Button look="quiet" label="Show more" onPress={loadMore} />}>
      {data.map((invitation) => {
        const { id, email, role, expired, expiresAt } = invitation;
        return (
          <Row
            key={id}
            title={email}
            detail={`${roleLooks[role].label} · ${expired ? 'expired' : 'expires'} ${formatDay(expiresAt)}`}
            trailing={
              <Inline gap="xs">
                <IconButton
                  label={`Invite ${email} again`}
                  icon={RefreshCw}
                  onPress={() => onRenew(invitation)}
                />
                <IconButton
                  label={`Withdraw the invitation to ${email}`}
                  icon={X}
                  onPress={() => withdraw.run(invitation)}
                />
              </Inline>
            }
          />
        );
      })}
    </Group>
  );
}
