import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import type { IssuedLink } from '@desk/core/model/account';
import { useAction } from '../../../data/change';
import { copyText } from '../../../platform/clipboard';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/field';
import { formatMoment } from '../../../ui/format';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';

export interface ShownLink extends IssuedLink {
  title: string;
  email: string;
}

export function LinkSheet({
  title,
  email,
  link,
  mailed,
  expiresAt,
  onClose,
}: ShownLink & { onClose: () => void }): ReactNode {
  const copy = useAction(() => copyText(link));
  return (
    <Sheet title={title} onClose={onClose}>
      <Notice
        tone={mailed ? 'info' : 'warning'}
        message={
          mailed
            ? `It is on its way to ${email}. You can also pass the link on yourself.`
            : `No outgoing mail is set up, so pass this link on to ${email} yourself.`
        }
      />
      <TextField
        readOnly
        selectTextOnFocus
        label="Link"
        hint={`Shown only now. It works once, until ${formatMoment(expiresAt)}.`}
        value={link}
        onChange={() => undefined}
      />
      <Button label="Copy link" icon={Copy} look="primary" onPress={() => copy.run()} />
    </Sheet>
  );
}
