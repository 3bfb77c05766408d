import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { TextInput } from 'react-native';
import { fieldLimits } from '@desk/core/model/fields';
import { IconButton } from './button';
import { literalInput } from './field';
import { Icon } from './icon';
import { Inline } from './layout';
import { fontFamily, radius, space, target, textSizes, useColors } from './tokens';

interface Props {
  label: string;
  value: string;
  /** Called after a pause in typing. */
  onChange: (text: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export const typingPauseMs = 120;

export function SearchField({ label, value, onChange, autoFocus, ref }: Props): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  // What has been typed and not yet reported. Otherwise the field shows `value`.
  const [typed, setTyped] = useState<string>();
  if (typed === value) setTyped(undefined);
  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (typed === undefined) return undefined;
    const timer = setTimeout(() => report(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);

  const text = typed ?? value;
  return (
    <Inline
      style={[
        { paddingLeft: space.m, borderRadius: radius.m, borderWidth: 1, backgroundColor: colors.sunken },
        { borderColor: colors[focused ? 'accent' : 'line'] },
      ]}
    >
      <Icon of={Search} size={18} />
      <TextInput
        {...{ ref, autoFocus, ...literalInput }}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        maxLength={fieldLimits.search}
        value={text}
        onChangeText={setTyped}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          { flex: 1, minWidth: 0, minHeight: target, outlineStyle: 'solid', outlineWidth: 0 },
          { fontFamily, fontSize: textSizes.body.fontSize, color: colors.text },
        ]}
      />
      {text !== '' && <IconButton label="Clear search" icon={X} onPress={() => setTyped('')} />}
    </Inline>
  );
}
