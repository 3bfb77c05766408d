import type { ReactNode } from 'react';
import { ticketChangesSchema, type Ticket } from '@desk/core/model/ticket';
import { hasEditableDescription } from '@desk/core/rules/ticket-changes';
import { goBack } from '../../../navigation/navigate';
import type { ScreenProps } from '../../../navigation/place';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { Body, Screen } from '../../../ui/screen';
import { Loaded } from '../../../ui/states';
import { Submit } from '../../../ui/submit';
import { editedPart, useForm } from '../../../ui/use-form';
import { editTicket } from '../edit-ticket';
import { useTicket } from '../queries';
import { RequestFields } from './request-fields';

export function EditTicketScreen({ params }: ScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit ticket">
      <Loaded query={useTicket(params.id)}>{(ticket) => <EditForm ticket={ticket} />}</Loaded>
    </Screen>
  );
}

function EditForm({ ticket }: { ticket: Ticket }): ReactNode {
  const { type, subject, description, contactId } = ticket;
  const form = useForm({
    schema: ticketChangesSchema,
    initial: { type, subject, description, contactId },
    version: ticket.version,
    async onSubmit(valid, { typed, version }) {
      await editTicket({ id: ticket.id, version }, editedPart(valid, typed), 'Ticket saved');
      goBack();
    },
  });
  useLeaveGuard(form);
  return (
    <Body width="form">
      <RequestFields field={form.field} withDescription={hasEditableDescription(ticket)} />
      <Submit form={form} label="Save" />
    </Body>
  );
}
