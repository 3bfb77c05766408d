import { memo, useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import type { ItemKind, TimelineItem } from '@desk/core/model/timeline';
import { Slot } from '../../../extend/slots';
import { Button } from '../../../ui/button';
import { formatMoment } from '../../../ui/format';
import { Inline, Stack } from '../../../ui/layout';
import { Avatar, Mark } from '../../../ui/marks';
import { Text } from '../../../ui/text';
import { radius, space, useColors, type Color } from '../../../ui/tokens';
import { MailText, MessageFiles } from '../../attachments';
import { messageLooks } from '../composer/looks';

const customerVoice = { role: 'Customer', ground: 'page', edge: 'line' } as const;

const voices: Partial<Record<ItemKind, { role: string; ground: Color; edge: Color }>> = {
  customer_message: customerVoice,
  agent_reply: { role: messageLooks.agent_reply.label, ground: 'accentSoft', edge: 'accentSoft' },
  internal_note: { role: messageLooks.internal_note.label, ground: 'noteSoft', edge: 'noteLine' },
};

interface Props {
  ticket: Ticket;
  item: TimelineItem;
  /** Shown last, such as how far sending has come. */
  children?: ReactNode;
}

export const Message = memo(function Message({ ticket, item, children }: Props): ReactNode {
  const colors = useColors();
  const { ground, edge, ...voice } = voices[item.kind] ?? { ...customerVoice, role: 'Message' };
  const isOutsider = item.kind === 'customer_message' && item.envelope?.withoutContact;
  const role = isOutsider ? 'Participant' : voice.role;
  return (
    <Stack
      role="article"
      aria-label={`${role} by ${item.authorName}`}
      gap="s"
      pad="m"
      style={{
        borderRadius: radius.m,
        borderWidth: 1,
        borderColor: colors[edge],
        backgroundColor: colors[ground],
      }}
    >
      <Inline>
        {item.kind === 'customer_message' && <Avatar name={item.authorName} size={26} />}
        <Text size="small" strong numberOfLines={1}>
          {item.authorName}
        </Text>
        <Stack style={{ flexGrow: 1 }}>
          {item.kind === 'internal_note' ? <Mark {...messageLooks.internal_note} /> : <Mark label={role} />}
        </Stack>
        <Text size="caption" color="muted" style={{ flexShrink: 0 }}>
          {formatMoment(item.createdAt)}
        </Text>
      </Inline>
      <MessageText item={item} />
      <MessageFiles item={item} />
      <Slot name="itemFooter" with={{ ticket, item }} />
      {children}
    </Stack>
  );
});

function MessageText({ item }: { item: TimelineItem }): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      <MailText item={item} html={item.bodyHtml} />
      {item.quotedHtml && (
        <Button
          look="quiet"
          label={unfolded ? 'Hide quoted text' : 'Show quoted text'}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={{ alignSelf: 'flex-start', marginLeft: -space.m, marginVertical: -space.s }}
        />
      )}
      {unfolded && item.quotedHtml && <MailText item={item} html={item.quotedHtml} />}
    </>
  );
}
