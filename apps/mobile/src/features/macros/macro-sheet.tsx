import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import type { Macro } from '@desk/core/model/macro';
import type { Ticket } from '@desk/core/model/ticket';
import type { MessageKind } from '@desk/core/model/timeline';
import { macrosAbout } from '@desk/core/rules/macro-text';
import { useViewer } from '../../data/session/store';
import { open } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Empty, Loaded } from '../../ui/states';
import { Text } from '../../ui/text';
import { space, useIsDesktop } from '../../ui/tokens';
import { MacroRow } from './macro-row';
import { macrosPlace } from './places';
import { useMacros } from './queries';
import { filledIn, fitting } from './use-macro';

interface Props {
  ticket: Ticket;
  /** The composer that is open, if one is. */
  kind: MessageKind | undefined;
  onPick: (macro: Macro) => void;
  onClose: () => void;
}

const mostShown = 50;

export function MacroSheet({ ticket, kind, onPick, onClose }: Props): ReactNode {
  const [q, setQ] = useState('');
  const viewer = useViewer();

  function closeAnd(then: () => void): () => void {
    return () => {
      onClose();
      then();
    };
  }

  function listed(macros: Macro[]): ReactNode {
    const found = macrosAbout(q, fitting(macros, kind));
    if (found.length === 0)
      return (
        <Empty
          icon={Zap}
          title={q ? 'No saved reply matches' : 'Nothing saved for this yet'}
          hint="Add one under Manage. Then type / while you write to find it."
        />
      );
    return (
      <>
        {found.slice(0, mostShown).map((macro) => (
          <MacroRow
            key={macro.id}
            macro={filledIn(macro, ticket, viewer)}
            onPress={closeAnd(() => onPick(macro))}
          />
        ))}
        <Text size="small" color="muted" style={{ padding: space.l }}>
          {found.length > mostShown
            ? `Search to find the other ${found.length - mostShown}.`
            : 'Type / while you write to find these by name.'}
        </Text>
      </>
    );
  }

  return (
    <Sheet flush tall title="Saved replies" onClose={onClose}>
      <Inline style={{ paddingLeft: space.l, paddingRight: space.s, paddingBottom: space.s }}>
        <Stack grow>
          <SearchField autoFocus={useIsDesktop()} label="Search saved replies" value={q} onChange={setQ} />
        </Stack>
        <Button look="quiet" label="Manage" onPress={closeAnd(() => open(macrosPlace))} />
      </Inline>
      <Loaded query={useMacros()}>{listed}</Loaded>
    </Sheet>
  );
}
