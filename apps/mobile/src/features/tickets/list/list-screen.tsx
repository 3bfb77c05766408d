import { NavigationContext } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useAction } from '../../../data/change';
import { useCommand } from '../../../extend/commands';
import { shortcuts } from '../../../extend/shortcuts';
import { replace } from '../../../navigation/navigate';
import { onBackButton } from '../../../platform/back-button';
import { Button, IconButton } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { newTicketPlace } from '../places';
import { useQueue } from './queue';
import { beginSelecting, clearSelection, selectAll, selectedTickets } from './selection';

/** The list's header, which counts the selection while there is one. */
export function ListScreen({ children }: { children: ReactNode }): ReactNode {
  const selecting = useQueue((queue) => queue.selecting);
  const count = useQueue((queue) => selectedTickets(queue).length);
  const all = useAction(selectAll);
  const screen = use(NavigationContext);
  useCommand(shortcuts.dismiss, selecting && clearSelection, { outranks: true });
  useEffect(
    () =>
      onBackButton(() => {
        const leavesSelection = selecting && (screen?.isFocused() ?? true);
        if (leavesSelection) clearSelection();
        return leavesSelection;
      }),
    [selecting, screen],
  );
  return (
    <Screen
      title={selecting ? `${count} selected` : 'Tickets'}
      actions={
        selecting ? (
          <>
            <Button look="quiet" label="Select all" busy={all.busy} onPress={() => all.run()} />
            <IconButton label="Clear the selection" icon={X} onPress={clearSelection} />
          </>
        ) : (
          <>
            <IconButton label="Select tickets" icon={ListChecks} onPress={beginSelecting} />
            <IconButton
              label="New ticket"
              icon={Plus}
              color="accent"
              onPress={() => replace(newTicketPlace)}
            />
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
