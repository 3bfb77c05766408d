import type { ReactNode } from 'react';
import { Sheet } from '../../ui/sheet';
import { OriginalMail } from './original-mail';

export default function OriginalSheet({
  mailId,
  onClose,
}: {
  mailId: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet tall title="Original mail" onClose={onClose}>
      <OriginalMail mailId={mailId} />
    </Sheet>
  );
}
