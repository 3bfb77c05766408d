import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactNode } from 'react';
import type { Ticket } from '@desk/core/model/ticket';
import { isReadOnly } from '@desk/core/rules/ticket-folders';
import { useOffline } from '../../data/connection';
import { useCommand } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { Chip } from '../../ui/chip';
import { editTicket, TagSheet } from '../tickets';

export function TagsChip({ ticket }: { ticket: Ticket }): ReactNode {
  const [editing, setEditing] = useState(false);
  const offline = useOffline();
  const readOnly = isReadOnly(ticket);
  const edit = readOnly ? undefined : (): void => setEditing(true);
  const tags = ticket.tags.join(', ');
  useCommand(shortcuts.tag, !offline && edit);
  if (readOnly && !tags) return null;
  return (
    <>
      <Chip
        icon={Tag}
        label={tags || 'Tag'}
        name={`Tags: ${tags || 'None'}`}
        disabled={offline}
        onPress={edit}
      />
      {editing && (
        <TagSheet
          title={`Tag #${ticket.number}`}
          tickets={[ticket]}
          onSave={(changes) => editTicket(ticket, changes)}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
