import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import type { MessageKind } from '@desk/core/model/timeline';
import { plainText } from '@desk/core/rules/rich-text';
import { useCommand } from '../../extend/commands';
import type { Composing, Slots } from '../../extend/slots';
import { open } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { Row } from '../../ui/row';
import { useColors, useIsDesktop } from '../../ui/tokens';
import { MacroSheet } from './macro-sheet';
import { macrosPlace } from './places';
import { useMacro } from './use-macro';

const label = 'Saved replies';

/** Beside Reply, so that a saved reply is two taps from an open ticket. */
export function MacroAction(action: Slots['ticketAction']): ReactNode {
  const colors = useColors();
  const desktop = useIsDesktop();
  const [onPress, sheet] = usePicker(action, undefined, () => false);
  const button = { label, icon: Zap, onPress };
  return (
    <>
      {desktop ? (
        <Button {...button} />
      ) : (
        <IconButton {...button} color="text" style={{ borderWidth: 1, borderColor: colors.line }} />
      )}
      {sheet}
    </>
  );
}

export function MacroTool({ ticket, kind, currentHtml, insertHtml, addChanges }: Composing): ReactNode {
  const compose: Slots['ticketAction']['compose'] = (_kind, added, changes) => {
    if (added) insertHtml(added);
    addChanges(changes);
  };
  const [onPress, sheet] = usePicker({ ticket, compose }, kind, () => plainText(currentHtml()) !== '');
  return (
    <>
      <IconButton label={label} icon={Zap} onPress={onPress} />
      {sheet}
    </>
  );
}

export function MacrosRow(): ReactNode {
  return <Row leads icon={Zap} title="Saved replies and macros" onPress={() => open(macrosPlace)} />;
}

function usePicker(
  action: Slots['ticketAction'],
  kind: MessageKind | undefined,
  isComposing: () => boolean,
): [open: () => void, sheet: ReactNode] {
  const [picking, setPicking] = useState(false);
  const onPick = useMacro(action, isComposing);
  const pick = (): void => setPicking(true);
  useCommand({ group: 'Ticket', label: 'Use a saved reply' }, pick);
  return [
    pick,
    picking && (
      <MacroSheet
        key="sheet"
        {...{ kind, onPick }}
        ticket={action.ticket}
        onClose={() => setPicking(false)}
      />
    ),
  ];
}
