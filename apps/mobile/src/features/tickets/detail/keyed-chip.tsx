import { useState, type ComponentProps, type ReactNode } from 'react';
import { useCommand, type Command } from '../../../extend/commands';
import { ChoiceChip, ChoiceSheet } from '../../../ui/choice';

/** A chip whose choices a key opens too. */
export function KeyedChip<Value>({
  command,
  ...chip
}: ComponentProps<typeof ChoiceChip<Value>> & { command: Command }): ReactNode {
  const [open, setOpen] = useState(false);
  useCommand(command, !chip.readOnly && !chip.disabled && (() => setOpen(true)));
  return (
    <>
      <ChoiceChip {...chip} />
      {open && <ChoiceSheet {...chip} onClose={() => setOpen(false)} />}
    </>
  );
}
