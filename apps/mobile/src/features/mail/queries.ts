import type { UseQueryResult } from '@tanstack/react-query';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import type { CcChange, Recipients } from '@desk/core/model/mail';
import type { Ticket } from '@desk/core/model/ticket';
import { change } from '../../data/change';
import { useEndpoint } from '../../data/queries';

export function useRecipients({ id }: Ticket): UseQueryResult<Recipients> {
  return useEndpoint(
    outgoingMailEndpoints.getRecipients,
    { params: { id } },
    { topics: ['tickets', 'mailbox'] },
  );
}

export function changeCc({ id }: Ticket, body: Partial<CcChange>): Promise<Recipients> {
  return change(outgoingMailEndpoints.changeCc, { params: { id }, body }, { topics: ['tickets'] });
}

export function useSignature(): UseQueryResult<{ signature: string }> {
  return useEndpoint(outgoingMailEndpoints.getSignature, {}, { topics: ['signature'] });
}
