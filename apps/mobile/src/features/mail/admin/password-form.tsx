import type { ReactNode } from 'react';
import { z } from 'zod';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import { passwordMailboxSchema, type Mailbox, type MailServer } from '@desk/core/model/mailbox';
import { change } from '../../../data/change';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { Button } from '../../../ui/button';
import { Segmented } from '../../../ui/choice';
import { Field, literalInput, TextField } from '../../../ui/field';
import { Inline, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Group } from '../../../ui/row';
import { Toggle } from '../../../ui/toggle';
import { useForm, type Form } from '../../../ui/use-form';
import { mailboxTopics } from './queries';
import { AddressFields, IntakeFields, sharedValues, type SharedValues } from './shared-fields';

type Protocol = 'imap' | 'smtp';
type Security = MailServer['security'];

// Flat, under the names by which the contract reports what is wrong.
type ServerValues<Name extends Protocol> = Record<
  `${Name}.${'host' | 'port' | 'username' | 'password'}`,
  string
> &
  Record<`${Name}.security`, Security> &
  Record<`${Name}.used`, boolean>;
type Values = SharedValues & ServerValues<Protocol>;

const protocols = {
  imap: { name: 'IMAP', use: 'Fetch mail by IMAP', ports: { tls: 993, starttls: 143 } },
  smtp: { name: 'SMTP', use: 'Send mail by SMTP', ports: { tls: 465, starttls: 587 } },
};

const securities: { value: Security; label: string }[] = [
  { value: 'tls', label: 'TLS' },
  { value: 'starttls', label: 'STARTTLS' },
];

const schema = z.preprocess(
  (values: Values) => ({ ...values, imap: serverOf(values, 'imap'), smtp: serverOf(values, 'smtp') }),
  passwordMailboxSchema,
);

export function PasswordForm({
  mailbox,
  onDone,
}: {
  mailbox: Mailbox | null;
  onDone: () => void;
}): ReactNode {
  const stored = mailbox?.oauth ? null : mailbox;
  const form = useForm({
    schema,
    initial: { ...sharedValues(mailbox), ...serverValues(stored, 'imap'), ...serverValues(stored, 'smtp') },
    onSubmit: (body) =>
      change(mailboxEndpoints.connectMailbox, { body }, { ...mailboxTopics, done: 'Mailbox connected' }).then(
        onDone,
      ),
  });
  useLeaveGuard(form);
  // The form is long, so the field at fault may be out of sight.
  const mistake = Object.keys(form.values)
    .map((name) => form.field(name as keyof Values).error)
    .find(Boolean);
  return (
    <>
      <AddressFields field={form.field} />
      <ServerFields form={form} protocol="imap" isStored={Boolean(stored?.imap)} />
      <ServerFields form={form} protocol="smtp" isStored={Boolean(stored?.smtp)} />
      <IntakeFields field={form.field} fetches={form.values['imap.used']} />
      <Notice tone="error" message={mistake ? `Not connected. ${mistake}` : form.problem} />
      <Button label="Connect" look="primary" busy={form.busy} onPress={form.submit} />
    </>
  );
}

function ServerFields({
  form: { field, values },
  protocol,
  isStored,
}: {
  form: Form<Values>;
  protocol: Protocol;
  isStored: boolean;
}): ReactNode {
  const { name, use, ports } = protocols[protocol];
  return (
    <>
      <Group>
        <Toggle label={use} {...field(`${protocol}.used`)} />
      </Group>
      {values[`${protocol}.used`] && (
        <>
          <TextField
            label={`${name} server`}
            placeholder={`${protocol}.example.com`}
            {...literalInput}
            {...field(`${protocol}.host`)}
          />
          <Inline gap="l" style={{ alignItems: 'flex-start' }}>
            <Stack grow>
              <TextField
                label={`${name} port`}
                inputMode="numeric"
                placeholder={String(ports[values[`${protocol}.security`]])}
                {...field(`${protocol}.port`)}
              />
            </Stack>
            <Field label="Encryption">
              <Segmented
                label={`${name} encryption`}
                choices={securities}
                {...field(`${protocol}.security`)}
              />
            </Field>
          </Inline>
          <TextField
            label={`${name} user name`}
            hint={protocol === 'smtp' ? 'Empty for a server that asks for no sign-in.' : undefined}
            {...literalInput}
            {...field(`${protocol}.username`)}
          />
          <TextField
            secureTextEntry
            autoComplete="new-password"
            label={`${name} password`}
            hint={isStored ? 'Leave it empty to keep the stored one.' : undefined}
            {...literalInput}
            {...field(`${protocol}.password`)}
          />
        </>
      )}
    </>
  );
}

function serverValues<Name extends Protocol>(mailbox: Mailbox | null, protocol: Name): ServerValues<Name> {
  const { host = '', port = '', security = 'tls', username = '' } = mailbox?.[protocol] ?? {};
  const used = !mailbox || mailbox[protocol] !== null;
  const entries = Object.entries({ used, host, port: String(port), security, username, password: '' });
  return Object.fromEntries(
    entries.map(([name, value]) => [`${protocol}.${name}`, value]),
  ) as ServerValues<Name>;
}

function serverOf(values: Values, protocol: Protocol): (MailServer & { password: string }) | null {
  if (!values[`${protocol}.used`]) return null;
  const security = values[`${protocol}.security`];
  return {
    host: values[`${protocol}.host`],
    port: Number(values[`${protocol}.port`].trim() || protocols[protocol].ports[security]),
    security,
    username: values[`${protocol}.username`],
    password: values[`${protocol}.password`],
  };
}
