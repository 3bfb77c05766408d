import type { UseQueryResult } from '@tanstack/react-query';
import { mailEndpoints } from '@desk/core/api/mail';
import { mailboxEndpoints } from '@desk/core/api/mailbox';
import type { BlockedSender } from '@desk/core/model/mail';
import type { MailSetup } from '@desk/core/model/mailbox';
import { change } from '../../../data/change';
import { useEndpoint } from '../../../data/queries';

export const mailboxTopics = { topics: ['mailbox'] };
export const blockedTopics = { topics: ['blocked-senders'] };

export function useMailSetup(): UseQueryResult<MailSetup> {
  return useEndpoint(mailboxEndpoints.getMailSetup, {}, mailboxTopics);
}

export function blockSender(sender: string): Promise<BlockedSender> {
  return change(
    mailEndpoints.blockSender,
    { body: { sender } },
    { ...blockedTopics, done: `Blocked ${sender}` },
  );
}
