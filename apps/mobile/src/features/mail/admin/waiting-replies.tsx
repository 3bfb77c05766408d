import type { ReactNode } from 'react';
import { outgoingMailEndpoints } from '@desk/core/api/outgoing-mail';
import type { MailSetup } from '@desk/core/model/mailbox';
import { change, useAction } from '../../../data/change';
import { Button } from '../../../ui/button';
import { formatNumber } from '../../../ui/format';
import { Inline, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';

export function WaitingReplies({ setup: { waitingReplies, sendsAs } }: { setup: MailSetup }): ReactNode {
  const settle = useAction((send: boolean) =>
    change(
      outgoingMailEndpoints.settleWaitingReplies,
      { body: { send } },
      {
        topics: ['mailbox', 'tickets'],
        done: send ? 'The waiting replies are on their way' : 'The waiting replies stay unmailed',
      },
    ),
  );
  if (waitingReplies === 0) return null;
  const waiting = waitingReplies === 1 ? '1 reply was' : `${formatNumber(waitingReplies)} replies were`;
  const next = sendsAs
    ? 'Mail what is waiting now?'
    : 'Once it can, you choose whether to mail what is waiting.';
  return (
    <Stack gap="s">
      <Notice tone="warning" message={`${waiting} written while no mail could leave. ${next}`} />
      {sendsAs !== null && (
        <Inline wrap>
          <Button look="primary" label="Mail now" disabled={settle.busy} onPress={() => settle.run(true)} />
          <Button label="Do not mail" disabled={settle.busy} onPress={() => settle.run(false)} />
        </Inline>
      )}
    </Stack>
  );
}
