import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyTaker } from '../platform/editor-types';
import { Chip, ChipRow } from './chip';
import type { Glyph } from './icon';
import { space, target, useColors, type Color } from './tokens';

export interface Prompt {
  id: string;
  label: string;
  name: string;
  icon: Glyph;
  onPress: () => void;
}

interface Props {
  /** At least one. Give the row a `key` that changes with the typing, so that it starts afresh. */
  prompts: Prompt[];
  ground: Color;
  keys: Ref<KeyTaker>;
}

/** Chips over the composer's top row, chosen by a tap or by the arrows and Enter or Tab. Escape hides them. */
export function PromptRow({ prompts, ground, keys }: Props): ReactNode {
  const backgroundColor = useColors()[ground];
  const [steps, setSteps] = useState(0);
  const [dismissed, setDismissed] = useState(false);
  // The row turns with the arrow keys, so the choice is always first and in sight.
  const index = steps % prompts.length;
  const turned = [...prompts.slice(index), ...prompts.slice(0, index)];
  const actions: Record<string, (() => void) | undefined> = {
    Enter: turned[0]?.onPress,
    Tab: turned[0]?.onPress,
    ArrowDown: () => setSteps(index + 1),
    ArrowUp: () => setSteps(index + prompts.length - 1),
    Escape: () => setDismissed(true),
  };
  useImperativeHandle(dismissed ? null : keys, () => (key) => {
    actions[key]?.();
    return key in actions;
  });
  if (dismissed) return null;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { right: target + space.s, justifyContent: 'center', backgroundColor },
      ]}
    >
      <ChipRow wraps={false}>
        {turned.map(({ id, ...chip }, place) => (
          <Chip key={id} {...chip} selected={place === 0} />
        ))}
      </ChipRow>
    </View>
  );
}
