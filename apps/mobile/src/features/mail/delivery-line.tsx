import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { mailRefusals } from '@desk/core/model/mail';
import type { Delivery } from '@desk/core/model/timeline';
import { change, useAction } from '../../data/change';
import { useOffline } from '../../data/connection';
import type { Slots } from '../../extend/slots';
import { Button } from '../../ui/button';
import { confirm } from '../../ui/confirm';
import type { Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Text } from '../../ui/text';
import { space, type Color } from '../../ui/tokens';
import { usePortal } from '../portal';
import { useRecipients } from './queries';

const looks: Record<Delivery['state'], { label: string; icon: Glyph; color?: Color }> = {
  waiting: { label: 'Waiting to be mailed', icon: Clock },
  handed_over: { label: 'Handed to the mail server', icon: CheckCheck },
  not_mailed: { label: 'Not mailed', icon: MailX },
  unknown: { label: 'May not have been delivered', icon: CircleAlert, color: 'danger' },
  failed: { label: 'Not delivered', icon: CircleAlert, color: 'danger' },
  bounced: { label: 'Not delivered: it bounced', icon: CircleAlert, color: 'danger' },
};

const onLink = { label: "On the customer's private link", icon: Globe };

export function DeliveryLine({
  ticket,
  item,
  delivery,
}: Slots['itemFooter'] & { delivery: Delivery }): ReactNode {
  const offline = useOffline();
  const resend = useAction(async () => {
    const message = 'The customer may have it already, and would then get it twice.';
    if (
      delivery.state === 'unknown' &&
      !(await confirm({ title: 'Send it again?', message, yes: 'Send again' }))
    )
      return;
    const params = { id: item.ticketId, itemId: item.id };
    await change(outgoingMailEndpoints.resendReply, { params }, { topics: ['tickets'] });
  });
  // On a desk without mail, the link is how a reply arrives, so it must not look stuck.
  const hasLinks = usePortal().data?.ticketPages;
  const isParked = delivery.reason === mailRefusals.notSetUp.message;
  const isOnLink = hasLinks && isParked && !item.envelope?.withoutContact;
  // A newer server may know more states.
  const look = (looks[delivery.state] as (typeof looks)['waiting'] | undefined) ?? {
    label: delivery.state,
    icon: Clock,
  };
  const addressees = item.envelope ? [...item.envelope.to, ...item.envelope.cc] : [];
  const canResend = addressees.length > 0 && delivery.state !== 'waiting' && delivery.state !== 'handed_over';
  const detail = delivery.reason ?? (addressees.length > 0 ? `To ${addressees.join(', ')}` : undefined);
  return (
    <Inline>
      <Stack grow>
        <Mark {...(isOnLink ? onLink : look)} />
        {detail !== undefined && (
          <Text size="caption" color="muted" selectable>
            {isParked ? <WhyParked ticket={ticket} /> : detail}
          </Text>
        )}
      </Stack>
      {canResend && (
        <Button
          look="quiet"
          label={delivery.state === 'not_mailed' ? 'Mail it' : 'Send again'}
          disabled={offline}
          busy={resend.busy}
          onPress={() => resend.run()}
          style={{ marginRight: -space.m }}
        />
      )}
    </Inline>
  );
}

function WhyParked({ ticket }: Pick<Slots['itemFooter'], 'ticket'>): ReactNode {
  return useRecipients(ticket).data?.mailed === 'yes'
    ? 'Written before mail was set up. An administrator chooses whether it is mailed'
    : mailRefusals.notSetUp.message;
}
