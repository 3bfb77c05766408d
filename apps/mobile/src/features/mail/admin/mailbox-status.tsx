import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useState, type ReactNode } from 'react';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import type { MailboxTest, MailSetup } from '@desk/core/model/mailbox';
import { change, useAction } from '../../../data/change';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { formatMoment } from '../../../ui/format';
import { Inline } from '../../../ui/layout';
import { Group, Row } from '../../../ui/row';
import { mailboxTopics } from './queries';

const looks = {
  good: { icon: CircleCheck, color: 'resolved' },
  bad: { icon: CircleAlert, color: 'danger' },
  off: { icon: CircleDashed, color: 'muted' },
} as const;

const stepTitles = { send: ['Sent', 'Not sent'], receive: ['Received', 'Not received'] } as const;

export function MailboxStatus({ setup, onEdit }: { setup: MailSetup; onEdit: () => void }): ReactNode {
  const { mailbox, sendsAs } = setup;
  const [steps, setSteps] = useState<MailboxTest['steps']>();
  const test = useAction(async () => {
    setSteps(undefined);
    setSteps((await change(mailboxEndpoints.testMailbox, {}, mailboxTopics)).steps);
  });
  const disconnect = useAction(async () => {
    const message =
      'The desk stops fetching from it and forgets its password. Tickets, and the mail in the mailbox, stay.';
    if (!(await confirm({ title: 'Disconnect the mailbox?', message, yes: 'Disconnect', danger: true })))
      return;
    setSteps(undefined);
    await change(mailboxEndpoints.disconnectMailbox, {}, { ...mailboxTopics, done: 'Mailbox disconnected' });
  });
  return (
    <>
      <Group title={mailbox?.address ?? 'No mailbox is connected'}>
        <Incoming setup={setup} />
        <Outgoing setup={setup} />
      </Group>
      {sendsAs !== null || mailbox ? (
        <Inline wrap>
          {sendsAs !== null && <Button label="Test" busy={test.busy} onPress={() => test.run()} />}
          {mailbox && <Button label="Edit" onPress={onEdit} />}
          {mailbox && (
            <Button
              label="Disconnect"
              look="danger"
              busy={disconnect.busy}
              onPress={() => disconnect.run()}
            />
          )}
        </Inline>
      ) : null}
      {steps && (
        <Group title="Test mail">
          {steps.map(({ step, passed, detail }) => (
            <Row
              key={step}
              {...looks[passed ? 'good' : 'bad']}
              title={stepTitles[step][passed ? 0 : 1]}
              detail={detail}
            />
          ))}
        </Group>
      )}
    </>
  );
}

function Incoming({ setup: { mailbox, health } }: { setup: MailSetup }): ReactNode {
  const last = health.lastFetchAt ? `Last good fetch: ${formatMoment(health.lastFetchAt)}` : 'No fetch yet';
  if (!mailbox?.imap)
    return (
      <Row
        {...looks.off}
        title="Mail is not fetched"
        detail="It can still be piped in or posted to the API"
      />
    );
  if (health.fetching)
    return <Row {...looks.bad} title="Mail is not coming in" detail={`${health.fetching.reason}\n${last}`} />;
  return (
    <Row
      {...looks.good}
      title="Mail comes in"
      detail={`${mailbox.folder} at ${mailbox.imap.host}\n${last}`}
    />
  );
}

function Outgoing({ setup: { mailbox, health, sendsAs } }: { setup: MailSetup }): ReactNode {
  if (!sendsAs)
    return (
      <Row
        {...looks.off}
        title="Mail is not sent"
        detail="Replies wait until there is a server to send them"
      />
    );
  if (health.sending)
    return <Row {...looks.bad} title="Mail is not going out" detail={health.sending.reason} />;
  return (
    <Row
      {...looks.good}
      title="Mail goes out"
      detail={`From ${sendsAs}, through ${mailbox?.smtp?.host ?? "this server's own relay"}`}
    />
  );
}
