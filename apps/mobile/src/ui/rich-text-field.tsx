import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Format } from '../platform/editor-types';
import { boxStyle, Field, type FieldProps } from './field';
import { FormatBar } from './format-bar';
import { Divider, Inline, Stack } from './layout';
import { RichEditor, type Editing } from './rich-editor';
import { useColors } from './tokens';

interface Props extends FieldProps {
  editing: Editing;
  formats: Format[];
  placeholder: string;
  minHeight: number;
  /** Read once. */
  value: string;
  onChange: (html: string) => void;
  onSubmit?: () => void;
}

export function RichTextField({ label, hint, error, formats, value, ...editor }: Props): ReactNode {
  return (
    <Field {...{ label, hint, error }}>
      <View style={[boxStyle(useColors(), { error }), { paddingHorizontal: 0, paddingVertical: 0 }]}>
        <Inline wrap role="toolbar" aria-label="Formatting" style={{ gap: 0 }}>
          <FormatBar editing={editor.editing} formats={formats} />
        </Inline>
        <Divider />
        <Stack pad="m">
          <RichEditor label={label} initialHtml={value} {...editor} />
        </Stack>
      </View>
    </Field>
  );
}
