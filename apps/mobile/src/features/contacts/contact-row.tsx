import type { ReactNode } from 'react';
import type { Contact } from '@desk/core/model/contact';
import { Avatar, Mark } from '../../ui/marks';
import { Row } from '../../ui/row';

export function ContactRow({
  contact,
  selected,
  onPress,
}: {
  contact: Contact;
  selected?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Row
      {...{ selected, onPress }}
      title={contact.name}
      detail={contact.email}
      leading={<Avatar name={contact.name} size={36} />}
      trailing={contact.sample && <Mark label="Sample" />}
    />
  );
}
