import type { ReactNode } from 'react';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import { acknowledgementSchema, type Acknowledgement } from '@desk/core/model/mail';
import { change } from '../../../data/change';
import { useEndpoint } from '../../../data/queries';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { TextField } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { Group } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Submit } from '../../../ui/submit';
import { Toggle } from '../../../ui/toggle';
import { useForm } from '../../../ui/use-form';
import { mailboxTopics, useMailSetup } from './queries';

export default function AcknowledgementPage(): ReactNode {
  const query = useEndpoint(outgoingMailEndpoints.getAcknowledgement, {}, mailboxTopics);
  return <Loaded query={query}>{(stored) => <AcknowledgementForm stored={stored} />}</Loaded>;
}

function AcknowledgementForm({ stored }: { stored: Acknowledgement }): ReactNode {
  const setup = useMailSetup().data;
  const form = useForm({
    schema: acknowledgementSchema,
    initial: stored,
    onSubmit: (body) =>
      change(
        outgoingMailEndpoints.saveAcknowledgement,
        { body },
        { ...mailboxTopics, done: 'Acknowledgement saved' },
      ),
  });
  useLeaveGuard(form);
  return (
    <Body width="form">
      {setup?.sendsAs === null && (
        <Notice tone="warning" message="None is sent until outgoing mail is set up under Mailbox." />
      )}
      <Group>
        <Toggle
          label="Acknowledge new requests"
          detail="Never to automatic mail or mailing lists, and only a few times a day to one sender"
          {...form.field('enabled')}
        />
      </Group>
      <TextField
        multiline
        label="Text"
        hint="{number} stands for the ticket number."
        {...form.field('text')}
      />
      <Submit form={form} label="Save" />
    </Body>
  );
}
