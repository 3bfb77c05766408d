import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './chip';
import { PickerField, type FieldProps } from './field';
import { Icon, type Glyph } from './icon';
import { Row } from './row';
import { Sheet } from './sheet';
import { Text } from './text';
import { radius, space, target, useColors, type Color } from './tokens';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
  color?: Color;
}

export interface Choosing<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: Choosing<Value> & { onClose: () => void }): ReactNode {
  return (
    <Sheet flush title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {choices.map(({ value: own, label: title, ...look }) => (
          <Row
            key={String(own)}
            {...{ title, ...look }}
            role="radio"
            aria-checked={own === value}
            trailing={own === value && <Icon of={Check} color="accent" />}
            onPress={() => {
              onClose();
              if (own !== value) onChange(own);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function ChoiceField<Value>({ hint, error, ...choosing }: Choosing<Value> & FieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { label, choices, value } = choosing;
  const shown = choices.find((choice) => choice.value === value)?.label;
  return (
    <>
      <PickerField {...{ label, hint, error, shown }} placeholder="Choose" onPress={() => setOpen(true)} />
      {open && <ChoiceSheet {...choosing} onClose={() => setOpen(false)} />}
    </>
  );
}

interface ChipProps<Value> extends Choosing<Value> {
  /** What the chip shows, where that is not the chosen choice. */
  shown?: Omit<Choice<Value>, 'value'>;
  selected?: boolean;
  readOnly?: boolean;
  disabled?: boolean;
}

export function ChoiceChip<Value>({
  shown,
  selected,
  readOnly,
  disabled,
  ...choosing
}: ChipProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = choosing.choices.find((choice) => choice.value === choosing.value);
  const { label = choosing.label, icon, color } = shown ?? chosen ?? {};
  return (
    <>
      <Chip
        opens
        {...{ label, icon, color, selected, disabled }}
        name={`${choosing.label}: ${chosen?.label ?? label}`}
        onPress={readOnly ? undefined : () => setOpen(true)}
      />
      {open && <ChoiceSheet {...choosing} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Two to four short choices, all in view. */
export function Segmented<Value>({ label, choices, value, onChange }: Choosing<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={{ flexDirection: 'row', borderRadius: radius.m, backgroundColor: colors.pressed }}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        const ink = chosen ? (choice.color ?? 'text') : 'muted';
        return (
          <Touchable
            key={String(choice.value)}
            dims
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={{ flexGrow: 1, flexShrink: 1, minHeight: target, padding: 3, borderRadius: radius.m }}
          >
            <View
              style={[
                {
                  flex: 1,
                  flexDirection: 'row',
                  alignItems: 'center',
                  justifyContent: 'center',
                  gap: space.xs,
                },
                { paddingHorizontal: space.s, borderRadius: radius.m - 3 },
                chosen && { backgroundColor: colors.page, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.12)' },
              ]}
            >
              {choice.icon && <Icon of={choice.icon} size={15} color={ink} />}
              <Text size="small" strong color={ink}>
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
