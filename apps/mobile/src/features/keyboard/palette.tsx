import { useEffect, useEffectEvent, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import { fieldLimits } from '@desk/core/model/fields';
import type { Offer } from '../../extend/commands';
import { shortcuts } from '../../extend/shortcuts';
import { keyboard } from '../../platform/keys/keyboard';
import { boxStyle, literalInput } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { fontFamily, radius, space, target, textSizes, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { KeyCaps } from './key-caps';
import { usePaletteEntries } from './palette-entries';

const steps: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };
const prompt = 'A command, a place or a ticket';
const rowsInView = 8;

export function Palette({ onClose }: { onClose: () => void }): ReactNode {
  const colors = useColors();
  const id = useId();
  const taken = useRef<Offer>(undefined);
  const list = useRef<ScrollView>(null);
  const [text, setText] = useState('');
  const [wanted, setWanted] = useState(0);
  // Enter may come before the ticket that it is meant for.
  const [entered, setEntered] = useState(false);
  const { entries, searching, problem } = usePaletteEntries(text.trim());
  const active = Math.max(0, Math.min(wanted, entries.length - 1));
  const chosen = entered ? entries[active] : undefined;

  function choose(offer: Offer): void {
    taken.current = offer;
    onClose();
  }

  const chooseEntered = useEffectEvent(() => chosen && choose(chosen));
  const isChosen = chosen !== undefined;
  useLayoutEffect(() => void (isChosen && chooseEntered()), [isChosen]);
  useEffect(
    () => list.current?.scrollTo({ y: (active - rowsInView / 2) * target, animated: false }),
    [active],
  );

  function move(event: TextInputKeyPressEvent): void {
    const step = steps[event.nativeEvent.key];
    if (!step || entries.length === 0) return;
    event.preventDefault();
    setWanted((active + step + entries.length) % entries.length);
  }

  return (
    <Sheet
      title={shortcuts.palette.label}
      onClose={onClose}
      onDismiss={() => taken.current && keyboard?.run(taken.current)}
    >
      <TextInput
        {...literalInput}
        {...{ 'aria-controls': id, 'aria-activedescendant': entries[active] && `${id}-${active}` }}
        autoFocus
        role="combobox"
        aria-expanded
        aria-label={prompt}
        placeholder={prompt}
        placeholderTextColor={colors.muted}
        maxLength={fieldLimits.search}
        blurOnSubmit={false}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setWanted(0);
          setEntered(false);
        }}
        onKeyPress={move}
        onSubmitEditing={() => setEntered(true)}
        style={[
          boxStyle(colors, { focused: true }),
          { fontFamily, fontSize: textSizes.body.fontSize, color: colors.text },
        ]}
      />
      <Notice tone="error" message={problem} />
      <ScrollView
        {...{ role: 'listbox' as 'list', id }}
        ref={list}
        aria-label="Results"
        aria-busy={searching}
        keyboardShouldPersistTaps="handled"
        style={{ height: rowsInView * target, flexGrow: 0 }}
      >
        {entries.map((entry, index) => (
          <Entry
            key={index}
            id={`${id}-${index}`}
            entry={entry}
            active={index === active}
            onPress={() => choose(entry)}
          />
        ))}
        {searching && entries.length === 0 && (
          <View aria-hidden style={{ padding: space.m }}>
            <Text size="small" color="muted">
              Searching…
            </Text>
          </View>
        )}
      </ScrollView>
    </Sheet>
  );
}

interface EntryProps {
  id: string;
  entry: Offer;
  active: boolean;
  onPress: () => void;
}

function Entry({ id, entry: { command }, active, onPress }: EntryProps): ReactNode {
  return (
    <Touchable
      {...{ id, onPress }}
      role="option"
      aria-selected={active}
      tabIndex={-1}
      ground={active ? 'accentSoft' : undefined}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space.s, height: target },
        { paddingHorizontal: space.m, borderRadius: radius.m },
      ]}
    >
      <Text size="small" strong={active} numberOfLines={1}>
        {command.label}
      </Text>
      <Text size="caption" color="muted" numberOfLines={1} style={{ flex: 1, minWidth: 64 }}>
        {command.group}
      </Text>
      {command.keys?.[0] && <KeyCaps keys={command.keys[0]} />}
    </Touchable>
  );
}
