import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { resolutionNoteField } from '@desk/core/model/ticket';
import { useFormDraft } from '../../../data/drafts/use-form-draft';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/field';
import { Notice } from '../../../ui/notice';
import { Group, Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { useIsDesktop } from '../../../ui/tokens';
import { useForm } from '../../../ui/use-form';
import { rememberNote, useRecentNotes } from './recent-notes';
import { resolutionDraft, type Resolving } from './resolution-draft';

interface Props {
  title: string;
  /** Whose note it is. Without a ticket it is for a selection. */
  ticket?: Resolving;
  submitLabel?: string;
  /** The sheet closes once this succeeds, and shows why if it fails. False keeps the note as a draft. */
  onResolve: (note: string) => Promise<unknown>;
  onClose: () => void;
  /** A button beside the reason for a failure. */
  remedy?: ReactNode;
  /** Shown above the notes. */
  children?: ReactNode;
}

const schema = z.object({ resolutionNote: resolutionNoteField });

type Values = z.input<typeof schema>;

/** The note is a draft until it is saved, so it outlasts a look at the timeline, another screen or a reload. */
export function ResolutionSheet({
  title,
  ticket,
  submitLabel = 'Save',
  onResolve,
  onClose,
  remedy,
  children,
}: Props): ReactNode {
  const draft = useFormDraft<Values>(resolutionDraft(ticket).id);
  const recent = useRecentNotes();
  const form = useForm({
    schema,
    initial: { resolutionNote: '', ...draft.values },
    onEdit: keep,
    async onSubmit({ resolutionNote }) {
      if ((await onResolve(resolutionNote)) !== false) draft.drop();
      rememberNote(resolutionNote);
      onClose();
    },
  });
  const field = form.field('resolutionNote');
  const typed = field.value.trim();

  function keep(values: Values): void {
    if (values.resolutionNote.trim()) draft.save({ ...resolutionDraft(ticket), values });
    else draft.drop();
  }

  // What was typed is never dropped for a tap: the choice joins it.
  function choose(note: string): void {
    if (typed) return field.onChange(`${typed}\n${note}`);
    form.submitWith({ resolutionNote: note });
  }

  return (
    <Sheet {...{ title, onClose }}>
      {children}
      <Group title={typed ? 'Add a recent note' : 'Resolve with a recent note'}>
        {recent.map((note) => (
          <Row
            key={note}
            icon={Check}
            color="resolved"
            title={note}
            disabled={form.busy}
            onPress={() => choose(note)}
          />
        ))}
      </Group>
      <TextField
        multiline
        // On a phone the keyboard would cover the recent notes.
        autoFocus={useIsDesktop()}
        label="Resolution note"
        hint="Only your team sees this."
        style={{ minHeight: 72 }}
        {...field}
      />
      <Notice tone="error" message={form.problem}>
        {remedy}
      </Notice>
      <Button label={submitLabel} look="primary" busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
