import type { ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { open } from '../../../navigation/navigate';
import { Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { space, target } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { contactPlace } from '../../contacts';

/** What the ticket is about, and who it is from. */
export function Heading({ ticket, brief }: { ticket: Ticket; brief: boolean }): ReactNode {
  const { subject, contact, contactId, sample } = ticket;
  return (
    <Stack style={{ paddingHorizontal: space.l }}>
      <Text size="title" heading={2} numberOfLines={brief ? 1 : 3} selectable>
        {subject}
      </Text>
      <Touchable
        dims
        aria-label={`Contact: ${contact.name}`}
        onPress={() => open(contactPlace, { id: contactId })}
        style={{
          minHeight: target,
          marginVertical: -space.s,
          justifyContent: 'center',
          alignSelf: 'flex-start',
          maxWidth: '100%',
        }}
      >
        <Text size="small" color="muted" numberOfLines={1}>
          <Text size="small" strong color="accent">
            {contact.name}
          </Text>
          {` · ${sample ? 'Sample · ' : ''}${contact.email}`}
        </Text>
      </Touchable>
    </Stack>
  );
}
