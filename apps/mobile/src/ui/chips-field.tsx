import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Chip } from './chip';
import type { Choice } from './choice';
import { Field, type FieldProps } from './field';
import { Inline } from './layout';

interface Props<Value> extends FieldProps {
  choices: Choice<Value>[];
  value: Value[];
  onChange: (chosen: Value[]) => void;
}

/** Any number of a few choices, all in sight. */
export function ChipsField<Value extends string>({
  choices,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <Inline wrap role="group" aria-label={field.label} style={{ rowGap: 0 }}>
        {choices.map((choice) => {
          const selected = value.includes(choice.value);
          return (
            <Chip
              key={choice.value}
              label={choice.label}
              icon={selected ? Check : undefined}
              selected={selected}
              onPress={() =>
                onChange(selected ? value.filter((it) => it !== choice.value) : [...value, choice.value])
              }
            />
          );
        })}
      </Inline>
    </Field>
  );
}
