import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { portalEndpoints } from '@desk/core/api/portal';
import type { Ticket } from '@desk/core/model/ticket';
import { useEndpoint } from '../../data/queries';
import { IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { LinkBox } from './link-box';
import { portalTopics, usePortal } from './queries';

const title = "Customer's link";

/** Lets an agent hand over the private link by any means, such as a text message after a call. */
export function CustomerLinkTool({ ticket }: { ticket: Ticket }): ReactNode {
  const [open, setOpen] = useState(false);
  if (!usePortal().data?.ticketPages) return null;
  return (
    <>
      <IconButton label={title} icon={Globe} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text color="muted">
            Whoever has it can read the replies on this ticket and answer as {ticket.contact.name}. It never
            shows internal notes.
          </Text>
          <CustomerLink ticket={ticket} />
        </Sheet>
      )}
    </>
  );
}

function CustomerLink({ ticket: { id } }: { ticket: Ticket }): ReactNode {
  const side = useEndpoint(
    portalEndpoints.getCustomerSide,
    { params: { id } },
    { topics: ['tickets', ...portalTopics] },
  );
  return <Loaded query={side}>{({ link }) => link && <LinkBox url={link} />}</Loaded>;
}
