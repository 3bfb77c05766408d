import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Quote from 'lucide-react-native/icons/quote';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { requiredText } from '@desk/core/model/fields';
import type { Format } from '../platform/editor-types';
import { Button, IconButton } from './button';
import { literalInput, TextField } from './field';
import type { Glyph } from './icon';
import type { Editing } from './rich-editor';
import { Sheet } from './sheet';
import { useForm } from './use-form';

const buttons: Record<Format, { label: string; icon: Glyph }> = {
  bold: { label: 'Bold', icon: Bold },
  italic: { label: 'Italic', icon: Italic },
  heading: { label: 'Heading', icon: Heading },
  bullets: { label: 'Bulleted list', icon: List },
  numbers: { label: 'Numbered list', icon: ListOrdered },
  quote: { label: 'Quote', icon: Quote },
  code: { label: 'Code', icon: Code },
};

/** A button for each format and one for links. The caller lays them out. */
export function FormatBar({
  editing: { handle, active },
  formats,
}: {
  editing: Editing;
  formats: Format[];
}): ReactNode {
  const [linking, setLinking] = useState(false);
  return (
    <>
      {formats.map((format) => (
        <IconButton
          key={format}
          {...buttons[format]}
          aria-pressed={active.includes(format)}
          {...(active.includes(format) && { color: 'accent', ground: 'accentSoft' })}
          onPress={() => handle.current?.toggle(format)}
        />
      ))}
      <IconButton label="Link" icon={Link} onPress={() => setLinking(true)} />
      {linking && <LinkSheet onClose={() => setLinking(false)} onLink={(url) => handle.current?.link(url)} />}
    </>
  );
}

const linkSchema = z.object({
  url: requiredText('Address', 2000)
    .regex(/^[^\s"'<>]+$/, 'Address cannot have spaces, quotes or angle brackets')
    .overwrite((url) => (/^(https?|mailto|tel):/i.test(url) ? url : `https://${url}`)),
});

function LinkSheet({ onClose, onLink }: { onClose: () => void; onLink: (url: string) => void }): ReactNode {
  const form = useForm({
    schema: linkSchema,
    initial: { url: '' },
    async onSubmit({ url }) {
      onClose();
      onLink(url);
    },
  });
  return (
    <Sheet title="Add a link" onClose={onClose}>
      <TextField
        label="Address"
        inputMode="url"
        autoFocus
        {...literalInput}
        {...form.field('url')}
        onSubmitEditing={form.submit}
      />
      <Button label="Add link" look="primary" onPress={form.submit} />
    </Sheet>
  );
}
