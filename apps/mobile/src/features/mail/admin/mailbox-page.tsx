import { useState, type ReactNode } from 'react';
import type { Mailbox, MailProvider, MailSetup } from '@desk/core/model/mailbox';
import { Button } from '../../../ui/button';
import { Segmented } from '../../../ui/choice';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Panel } from '../../../ui/panel';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { MailboxStatus } from './mailbox-status';
import { OauthForm } from './oauth-form';
import { PasswordForm } from './password-form';
import { useMailSetup } from './queries';
import { useProviderAnswer } from './use-provider-answer';
import { WaitingReplies } from './waiting-replies';

type Way = 'password' | MailProvider;

const ways: { value: Way; label: string }[] = [
  { value: 'password', label: 'Password' },
  { value: 'google', label: 'Google' },
  { value: 'microsoft', label: 'Microsoft 365' },
];

export default function MailboxPage(): ReactNode {
  const [editing, setEditing] = useState(false);
  const answer = useProviderAnswer();
  return (
    <Loaded query={useMailSetup()}>
      {(setup) => (
        <Body width="form">
          <Notice message={answer.busy ? 'Connecting the mailbox…' : undefined} />
          <Notice tone="error" message={answer.problem} />
          <WaitingReplies setup={setup} />
          {!editing && (
            <MailboxStatus key={setup.mailbox?.address} setup={setup} onEdit={() => setEditing(true)} />
          )}
          {(editing || !setup.mailbox) && <MailboxForms setup={setup} onDone={() => setEditing(false)} />}
          {editing && <Button label="Cancel" onPress={() => setEditing(false)} />}
        </Body>
      )}
    </Loaded>
  );
}

function MailboxForms({ setup, onDone }: { setup: MailSetup; onDone: () => void }): ReactNode {
  const [way, setWay] = useState<Way>(wayOf(setup.mailbox));
  return (
    <>
      <Text strong heading={2}>
        {setup.mailbox ? 'Change the mailbox' : 'Connect a mailbox'}
      </Text>
      <Inline>
        <Segmented label="How the desk signs in" choices={ways} value={way} onChange={setWay} />
      </Inline>
      {ways.map(({ value }) => (
        <Panel key={value} shown={value === way}>
          {value === 'password' ? (
            <PasswordForm mailbox={setup.mailbox} onDone={onDone} />
          ) : (
            <OauthForm setup={setup} provider={value} />
          )}
        </Panel>
      ))}
    </>
  );
}

function wayOf(mailbox: Mailbox | null): Way {
  return mailbox?.oauth?.provider ?? 'password';
}
