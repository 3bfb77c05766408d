import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { shortcuts } from '../../extend/shortcuts';
import { Inline, Stack } from '../../ui/layout';
import { Group } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Toggle } from '../../ui/toggle';
import { KeyCaps } from './key-caps';
import { setSingleKeys, useSingleKeys } from './single-keys';

const all = Object.values(shortcuts);
const groups = [...new Set(all.map(({ group }) => group))];
const columns = [groups.slice(0, -2), groups.slice(-2)];

export default function Help({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet wide title={shortcuts.help.label} onClose={onClose}>
      <Group>
        <Toggle
          label="Single-key shortcuts"
          detail="When they are off, the command palette still has every command."
          value={useSingleKeys()}
          onChange={setSingleKeys}
        />
      </Group>
      <Inline
        wrap
        gap="xl"
        role="region"
        aria-label="All shortcuts"
        tabIndex={0}
        style={{ alignItems: 'flex-start' }}
      >
        {columns.map((titles, column) => (
          <Stack key={column} gap="l" style={{ flexBasis: 260, flexGrow: 1, flexShrink: 1 }}>
            {titles.map((title) => (
              <Stack key={title} gap="xs">
                <Text size="small" strong heading={3}>
                  {title}
                </Text>
                <View role="list" style={{ gap: space.xs }}>
                  {all.map(
                    ({ group, label, keys }) => group === title && <Line key={label} {...{ label, keys }} />,
                  )}
                </View>
              </Stack>
            ))}
          </Stack>
        ))}
      </Inline>
    </Sheet>
  );
}

function Line({ label, keys }: { label: string; keys: string[] }): ReactNode {
  return (
    <Inline role="listitem" gap="xs">
      <Text size="small" color="muted" style={{ flex: 1 }}>
        {label}
      </Text>
      {keys.map((one, index) => (
        <Fragment key={one}>
          {index > 0 && (
            <Text size="caption" color="muted">
              or
            </Text>
          )}
          <KeyCaps keys={one} />
        </Fragment>
      ))}
    </Inline>
  );
}
