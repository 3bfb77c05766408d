import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { runCommand } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { Row } from '../../ui/row';
import { useSingleKeys } from './single-keys';

export function ShortcutsRow(): ReactNode {
  return (
    <Row
      leads
      icon={Keyboard}
      title={shortcuts.help.label}
      detail={useSingleKeys() ? undefined : 'Single keys are off'}
      onPress={() => runCommand(shortcuts.help)}
    />
  );
}
