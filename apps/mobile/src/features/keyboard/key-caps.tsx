import { Fragment, type ReactNode } from 'react';
import { keyboard } from '../../platform/keys/keyboard';
import { capitalized } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/tokens';

const names: Partial<Record<string, string>> = keyboard?.isApple
  ? { $mod: '⌘', Alt: '⌥', Shift: '⇧', Escape: 'Esc' }
  : { $mod: 'Ctrl', Escape: 'Esc' };

/** A shortcut as the keys that make it. */
export function KeyCaps({ keys }: { keys: string }): ReactNode {
  const colors = useColors();
  return (
    <Inline gap="xs">
      {keys.split(' ').map((press, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text size="caption" color="muted">
              then
            </Text>
          )}
          {press.split('+').map((key) => (
            <Text
              key={key}
              size="caption"
              color="muted"
              style={[
                {
                  minWidth: 22,
                  paddingHorizontal: space.xs,
                  paddingVertical: 2,
                  textAlign: 'center',
                  flexShrink: 0,
                },
                {
                  borderWidth: 1,
                  borderRadius: radius.s,
                  borderColor: colors.line,
                  backgroundColor: colors.page,
                },
              ]}
            >
              {names[key] ?? capitalized(key)}
            </Text>
          ))}
        </Fragment>
      ))}
    </Inline>
  );
}
