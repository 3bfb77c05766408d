import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactNode } from 'react';
import { gates } from '@desk/core/rules/permissions';
import { useAllowed } from '../../data/session/store';
import type { Slots } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import { Group, Row } from '../../ui/row';
import { contactDataPlace } from './places';

export function ContactDataRow({ contact: { id } }: Slots['contactPart']): ReactNode {
  if (!useAllowed(gates.administer)) return null;
  return (
    <Group title="Personal data">
      <Row
        icon={ShieldUser}
        title="Export or erase"
        detail="All that the desk holds about this contact"
        leads
        onPress={() => open(contactDataPlace, { id })}
      />
    </Group>
  );
}
