import { useState, type ReactNode } from 'react';
import { minute } from '@desk/core/model/time';
import { Field } from './field';
import type { MomentFieldProps } from './moment-field';
import { fontFamily, radius, space, target, textSizes, useColors } from './tokens';

// Where each kind of input sits in "2027-01-06T10:30".
const inputs = {
  date: { type: 'date', from: 0, to: 10 },
  time: { type: 'time', from: 11, to: 16 },
  datetime: { type: 'datetime-local', from: 0, to: 16 },
};

export function MomentField({ parts = 'datetime', value, onChange, ...field }: MomentFieldProps): ReactNode {
  const colors = useColors();
  // While someone types, the input passes through values that are no date.
  const [typing, setTyping] = useState<string>();
  const { type, from, to } = inputs[parts];
  const local = new Date(Date.parse(value) - new Date(value).getTimezoneOffset() * minute)
    .toISOString()
    .slice(0, 16);

  function change(text: string): void {
    setTyping(text);
    const picked = new Date(local.slice(0, from) + text + local.slice(to));
    if (text.length === to - from && picked.getFullYear() >= 1000) onChange(picked.toISOString());
  }

  return (
    <Field {...field}>
      <input
        type={type}
        aria-label={field.label}
        value={typing ?? local.slice(from, to)}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyping(undefined)}
        style={{
          boxSizing: 'border-box',
          minHeight: target,
          padding: `0 ${space.m}px`,
          borderRadius: radius.m,
          border: `1px solid ${colors[field.error ? 'danger' : 'outline']}`,
          outlineColor: colors.accent,
          fontFamily,
          fontSize: textSizes.body.fontSize,
          color: colors.text,
          background: colors.page,
        }}
      />
    </Field>
  );
}
