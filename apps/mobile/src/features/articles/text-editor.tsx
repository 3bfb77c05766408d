import type { ReactNode } from 'react';
import type { Format } from '../../platform/editor-types';
import { useEditing } from '../../ui/rich-editor';
import { RichTextField } from '../../ui/rich-text-field';
import type { FieldState } from '../../ui/use-form';

const formats: Format[] = ['heading', 'bold', 'italic', 'bullets', 'numbers', 'code'];

export function TextEditor(field: FieldState<string> & { onSubmit: () => void }): ReactNode {
  return (
    <RichTextField
      editing={useEditing()}
      formats={formats}
      label="Text"
      placeholder="Write the answer or the steps"
      minHeight={200}
      {...field}
    />
  );
}
