import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { mailEndpoints } from '@desk/core/api/mail';
import { blockedSenderField, type BlockedSender } from '@desk/core/model/mail';
import { change, useAction } from '../../../data/change';
import { usePages } from '../../../data/queries';
import { Button } from '../../../ui/button';
import { emailInput, TextField } from '../../../ui/field';
import { formatDay } from '../../../ui/format';
import { Group, Row } from '../../../ui/row';
import { Body } from '../../../ui/screen';
import { Empty, Loaded } from '../../../ui/states';
import { Submit } from '../../../ui/submit';
import { useForm } from '../../../ui/use-form';
import { blockedTopics, blockSender } from './queries';

const schema = z.object({ sender: blockedSenderField });

export default function BlockedSendersPage(): ReactNode {
  const pages = usePages(mailEndpoints.listBlockedSenders, { query: {} }, blockedTopics);
  const form = useForm({ schema, initial: { sender: '' }, onSubmit: ({ sender }) => blockSender(sender) });
  return (
    <Body width="form">
      <TextField
        label="Address or domain"
        hint="Their mail and form requests are set aside under Received mail, and can be recovered. A domain covers its subdomains."
        {...emailInput}
        onSubmitEditing={form.submit}
        {...form.field('sender')}
      />
      <Submit form={form} label="Block" />
      <Loaded query={pages}>
        {(senders) =>
          senders.length === 0 ? (
            <Empty icon={Ban} title="Nobody is blocked" />
          ) : (
            <Group title="Blocked">
              {senders.map((blocked) => (
                <BlockedRow key={blocked.id} blocked={blocked} />
              ))}
            </Group>
          )
        }
      </Loaded>
      {pages.hasMore && <Button label="Show more" onPress={pages.loadMore} />}
    </Body>
  );
}

function BlockedRow({ blocked: { id, sender, blockedAt } }: { blocked: BlockedSender }): ReactNode {
  const unblock = useAction(() =>
    change(
      mailEndpoints.unblockSender,
      { params: { id } },
      { ...blockedTopics, done: `Unblocked ${sender}` },
    ),
  );
  return (
    <Row
      title={sender}
      detail={`Since ${formatDay(blockedAt)}`}
      trailing={
        <Button
          look="quiet"
          label="Unblock"
          aria-label={`Unblock ${sender}`}
          busy={unblock.busy}
          onPress={() => unblock.run()}
        />
      }
    />
  );
}
