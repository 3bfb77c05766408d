import Copy from 'lucide-react-native/icons/copy';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { plainText } from '@desk/core/rules/rich-text';
import { useAction } from '../../data/change';
import { keyOf } from '../../data/drafts/draft';
import type { Draft, Outgoing } from '../../data/drafts/format';
import { inOrder } from '../../data/outbox/order';
import { useUnsent } from '../../data/unsent';
import { open } from '../../navigation/navigate';
import { copyText } from '../../platform/clipboard';
import { IconButton } from '../../ui/button';
import { formatMoment } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Group } from '../../ui/row';
import { Body, Screen } from '../../ui/screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { askForComposer, confirmDiscard, messageLooks, sendingLooks, ticketPlace } from '../tickets';

export function DraftsScreen(): ReactNode {
  const unsent = useUnsent();
  const outgoing = inOrder(unsent).filter(({ state }) => state !== 'sent');
  const drafts = Object.values(unsent.drafts).sort((one, other) =>
    other.updatedAt.localeCompare(one.updatedAt),
  );

  return (
    <Screen title="Drafts">
      {outgoing.length + drafts.length === 0 ? (
        <Empty
          icon={FilePen}
          title="Nothing unsent"
          hint="What you start to write is kept here, on this device, until it is sent."
        />
      ) : (
        <Body>
          {outgoing.length > 0 && (
            <Group title="Waiting to go out">
              {outgoing.map((row) => (
                <UnsentRow key={row.id} row={row} onPress={() => open(ticketPlace, { id: row.ticket.id })} />
              ))}
            </Group>
          )}
          {drafts.length > 0 && (
            <Group title="Still being written">
              {drafts.map((draft) => (
                <UnsentRow key={keyOf(draft)} row={draft} onPress={() => resume(draft)} />
              ))}
            </Group>
          )}
        </Body>
      )}
    </Screen>
  );
}

function resume(draft: Draft): void {
  if (draft.kind === 'form') return open(draft.place, draft.params);
  askForComposer(draft.ticket.id, draft.kind);
  open(ticketPlace, { id: draft.ticket.id });
}

async function discard(row: Draft | Outgoing): Promise<void> {
  const { sending } = useUnsent.getState();
  if (!(await confirmDiscard())) return;
  if ('state' in row) await sending?.outbox.discard(row.id);
  else sending?.store.dropDraft(keyOf(row));
}

function textOf(row: Draft | Outgoing): string {
  const { bodyHtml, description }: Record<string, unknown> = row.kind === 'form' ? row.values : { ...row };
  if (typeof bodyHtml === 'string') return plainText(bodyHtml);
  return typeof description === 'string' ? description : '';
}

// Copy and Discard are here too because a ticket or an article can be deleted from under its draft.
function UnsentRow({ row, onPress }: { row: Draft | Outgoing; onPress: () => void }): ReactNode {
  const isForm = row.kind === 'form';
  const excerpt = textOf(row) || row.files.map(({ name }) => name).join(', ');
  const copying = useAction(() => copyText(excerpt));
  const discarding = useAction(discard);
  return (
    <Inline style={{ gap: 0, borderBottomWidth: 1, borderColor: useColors().line }}>
      <Touchable
        onPress={onPress}
        style={{ flex: 1, gap: 2, paddingHorizontal: space.l, paddingVertical: space.m }}
      >
        <Text numberOfLines={1} style={{ fontWeight: '500' }}>
          {isForm ? row.title || 'Untitled' : `#${row.ticket.number} ${row.ticket.subject}`}
        </Text>
        {excerpt !== '' && (
          <Text size="small" color="muted" numberOfLines={2} selectable>
            {excerpt}
          </Text>
        )}
        <Inline gap="m" wrap style={{ rowGap: 0, paddingTop: 2 }}>
          <Mark {...(isForm ? { label: row.label, icon: FilePen } : messageLooks[row.kind])} />
          {'state' in row && <Mark {...sendingLooks[row.state]} />}
          <Mark label={formatMoment(row.updatedAt)} />
        </Inline>
      </Touchable>
      {excerpt !== '' && <IconButton label="Copy the text" icon={Copy} onPress={() => copying.run()} />}
      <IconButton
        label={'state' in row ? 'Discard message' : 'Discard draft'}
        icon={Trash}
        onPress={() => discarding.run(row)}
      />
    </Inline>
  );
}
