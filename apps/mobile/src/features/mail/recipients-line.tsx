import { lazy, Suspense, useState, type ReactNode } from 'react';
import type { Recipients } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import { useOffline } from '../../data/connection';
import type { Composing } from '../../extend/slots';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useRecipients } from './queries';

const CcSheet = lazy(() => import('./cc-sheet'));

const caveats: Record<Recipients['mailed'], string | undefined> = {
  yes: undefined,
  not_set_up: 'Outgoing mail is not set up, so no email leaves yet',
  sample: 'Sample data is never mailed',
};

/** Every address is spelled out, however many there are: this is the last look before a reply leaves. */
export function RecipientsLine({ ticket, kind }: Composing): ReactNode {
  const { data } = useRecipients(ticket);
  const offline = useOffline();
  const [editing, setEditing] = useState(false);
  if (kind !== 'agent_reply') return null;
  const cc = data ? data.cc.join(', ') : 'anyone who was copied';
  const caveat = data && caveats[data.mailed];
  return (
    <Inline>
      <Stack grow>
        <Addresses label="To" text={ticket.contact.email} />
        {cc !== '' && <Addresses label="CC" text={cc} />}
        {caveat && (
          <Text size="caption" color="note">
            {caveat}
          </Text>
        )}
      </Stack>
      <Button
        look="quiet"
        label={data?.cc.length ? 'Edit CC' : 'Add CC'}
        disabled={!data || offline}
        onPress={() => setEditing(true)}
        style={{ marginRight: -space.m }}
      />
      {editing && data && (
        <Suspense>
          <CcSheet ticket={ticket} recipients={data} onClose={() => setEditing(false)} />
        </Suspense>
      )}
    </Inline>
  );
}

/** Reads the recipients with the ticket, so that they are there when the composer opens, also offline. */
export function RecipientsPreload({ ticket }: { ticket: Ticket }): ReactNode {
  useRecipients(ticket);
  return null;
}

function Addresses({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Text size="caption" color="muted">
      {label} <Text size="caption">{text}</Text>
    </Text>
  );
}
