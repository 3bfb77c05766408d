import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { runCommand } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { keyboard } from '../../platform/keys/keyboard';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, target } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { KeyCaps } from './key-caps';

/** In the sidebar, where it also teaches the keys. */
export function PaletteButton(): ReactNode {
  if (!keyboard) return null;
  return (
    <Touchable
      onPress={() => runCommand(shortcuts.palette)}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: target },
        { marginHorizontal: space.s, paddingLeft: space.m, paddingRight: space.s, borderRadius: radius.m },
      ]}
    >
      <Icon of={Search} />
      <Text size="small" color="muted" style={{ flex: 1 }}>
        Jump to…
      </Text>
      <KeyCaps keys={shortcuts.palette.keys[0] ?? ''} />
    </Touchable>
  );
}
