import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useOffline } from '../../../data/connection';
import { useCommand } from '../../../extend/commands';
import type { ListProps } from '../../../extend/feature';
import { shortcuts } from '../../../extend/shortcuts';
import { Divider, Inline, Stack } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { Bulk } from '../bulk';
import type { TicketListParams } from '../places';
import { QueueTabs } from '../views/queue-tabs';
import { filterIn } from '../views/standard-queues';
import { FilterChips } from './filter-chips';
import { ListScreen } from './list-screen';
import { closeQueue } from './queue';
import { QueueKeys } from './queue-keys';
import { QueueRows } from './queue-rows';
import { SortButton } from './sort-button';

export function TicketList({ params: given, setParams, selectedId }: ListProps<TicketListParams>): ReactNode {
  const params = filterIn(given);
  const search = useRef<TextInput>(null);
  useCommand(shortcuts.search, () => search.current?.focus());
  useEffect(() => closeQueue, []);
  return (
    <ListScreen>
      <Inline gap="xs" style={{ paddingLeft: space.l, paddingRight: space.s }}>
        <Stack grow>
          <SearchField
            ref={search}
            label="Search tickets"
            value={params.q ?? ''}
            onChange={(text) => setParams({ q: text || undefined })}
          />
        </Stack>
        <SortButton {...{ params, setParams }} />
      </Inline>
      <QueueTabs {...{ params, setParams }} />
      <Stack style={{ paddingVertical: 2 }}>
        <FilterChips {...{ params, setParams }} />
        {useOffline() && (
          <Text size="caption" color="muted" style={{ paddingHorizontal: space.l, paddingBottom: space.xs }}>
            Only the tickets saved on this device are listed and searched
          </Text>
        )}
      </Stack>
      <Divider />
      <Stack grow>
        <QueueRows params={params} openId={selectedId} />
      </Stack>
      <QueueKeys hasOpenTicket={selectedId !== undefined} />
      <Bulk />
    </ListScreen>
  );
}
