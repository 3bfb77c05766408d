import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { sharedViewGate } from '@desk/core/api/queues';
import type { ListParams, SavedView } from '@desk/core/model/queue';
import { useAllowed } from '../../../data/session/store';
import { IconButton } from '../../../ui/button';
import { Divider, Inline, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { Loaded } from '../../../ui/states';
import { space } from '../../../ui/tokens';
import { useSavedViews } from './queries';
import { furtherQueues, isSameFilter, standardQueues, type NamedFilter } from './standard-queues';
import ViewForm from './view-form';

interface Props {
  params: ListParams;
  current: NamedFilter | undefined;
  onChoose: (queue: NamedFilter) => void;
  onClose: () => void;
}

export default function ViewsSheet({ params, current, onChoose, onClose }: Props): ReactNode {
  const views = useSavedViews();
  const mayShare = useAllowed(sharedViewGate);
  const [editing, setEditing] = useState<{ id?: string }>();
  const isCustom = !standardQueues.some(({ filter }) => isSameFilter(filter, params));
  const choosing = (queue: NamedFilter): { title: string; selected: boolean; onPress: () => void } => ({
    title: queue.name,
    selected: queue === current,
    onPress() {
      onClose();
      onChoose(queue);
    },
  });

  function savedRow(view: SavedView): ReactNode {
    return (
      <Inline key={view.id} style={{ gap: 0 }}>
        <Stack grow>
          <Row
            icon={view.shared ? Users : Bookmark}
            detail={view.shared ? 'Shared with the team' : undefined}
            {...choosing(view)}
          />
        </Stack>
        {(mayShare || !view.shared) && (
          <IconButton
            label={`Edit ${view.name}`}
            icon={Pencil}
            style={{ marginHorizontal: space.s }}
            onPress={() => setEditing(view)}
          />
        )}
      </Inline>
    );
  }

  if (editing)
    return <ViewForm view={views.data?.items.find(({ id }) => id === editing.id)} {...{ params, onClose }} />;
  return (
    <Sheet flush title="Views" onClose={onClose}>
      {furtherQueues.map((queue) => (
        <Row key={queue.name} icon={queue.icon} {...choosing(queue)} />
      ))}
      <Divider />
      <Loaded query={views}>{({ items }) => items.map(savedRow)}</Loaded>
      <Row
        icon={BookmarkPlus}
        color={isCustom ? 'accent' : 'muted'}
        title="Save as a view"
        detail={
          isCustom
            ? 'Keeps the search, filters and order that are set now'
            : 'Set a search, a filter or an order first'
        }
        onPress={isCustom ? () => setEditing({}) : undefined}
      />
    </Sheet>
  );
}
