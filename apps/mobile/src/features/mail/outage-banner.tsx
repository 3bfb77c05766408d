import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactNode } from 'react';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import type { MailHealth } from '@desk/core/model/mailbox';
import { gates } from '@desk/core/rules/permissions';
import { useEndpoint } from '../../data/queries';
import { useAllowed } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { formatMoment } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { adminSectionPlace } from '../admin';
import { mailboxSection } from './places';

export function OutageBanner(): ReactNode {
  const { getMailHealth } = mailboxEndpoints;
  const enabled = useAllowed(getMailHealth.access);
  const mayRepair = useAllowed(gates.administer);
  const { data } = useEndpoint(getMailHealth, {}, { topics: ['mailbox'], enabled });
  return (
    <Notice banner tone="error" icon={MailWarning} message={enabled && data ? outageOf(data) : undefined}>
      {mayRepair && (
        <Button look="quiet" label="Repair" onPress={() => open(adminSectionPlace, { id: mailboxSection })} />
      )}
    </Notice>
  );
}

function outageOf({ fetching, sending, lastFetchAt }: MailHealth): string | undefined {
  if (!fetching) return sending ? `No mail has gone out since ${formatMoment(sending.since)}.` : undefined;
  const lastFetch = lastFetchAt
    ? `Last good fetch: ${formatMoment(lastFetchAt)}.`
    : 'No fetch has worked yet.';
  return `Mail is not coming in${sending ? ' or going out' : ''}. ${lastFetch}`;
}
