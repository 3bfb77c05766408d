import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import type { Macro } from '@desk/core/model/macro';
import { plainText } from '@desk/core/rules/rich-text';
import { capitalized } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Mark } from '../../ui/marks';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { messageLooks, useDescribeChanges } from '../tickets';

export function MacroRow({ macro, onPress }: { macro: Macro; onPress: () => void }): ReactNode {
  const colors = useColors();
  const changes = useDescribeChanges()(macro.changes);
  const text = plainText(macro.bodyHtml).replaceAll('\n', ' ');
  return (
    <Touchable
      onPress={onPress}
      style={{
        minHeight: 52,
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: space.l,
        paddingVertical: space.s + 2,
        borderBottomWidth: 1,
        borderColor: colors.line,
      }}
    >
      <Inline>
        <Text numberOfLines={1} style={{ flex: 1, fontWeight: '500' }}>
          {macro.name}
        </Text>
        {text !== '' && macro.kind === 'internal_note' && <Mark {...messageLooks.internal_note} />}
      </Inline>
      {text !== '' && (
        <Text size="small" color="muted" numberOfLines={2}>
          {text}
        </Text>
      )}
      {changes !== '' && <Mark icon={Zap} color="accent" label={capitalized(changes)} />}
    </Touchable>
  );
}
