import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import { Field, type FieldProps } from './field';
import { formatDay, formatTime } from './format';
import { Inline } from './layout';
import { useColors } from './tokens';

export interface MomentFieldProps extends FieldProps {
  /** Which parts can be picked. The others keep their value. */
  parts?: 'date' | 'time' | 'datetime';
  /** An instant, shown in the device's zone. */
  value: string;
  onChange: (instant: string) => void;
}

export function MomentField({ parts = 'datetime', value, onChange, ...field }: MomentFieldProps): ReactNode {
  const { accent } = useColors();
  const picker = {
    value: new Date(value),
    onValueChange: (_: unknown, date: Date) => onChange(date.toISOString()),
  };
  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          mode={parts}
          accentColor={accent}
          aria-label={field.label}
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Inline>
          {parts !== 'time' && (
            <Button
              label={formatDay(value)}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'date' })}
            />
          )}
          {parts !== 'date' && (
            <Button
              label={formatTime(value)}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode: 'time' })}
            />
          )}
        </Inline>
      )}
    </Field>
  );
}
