import { useEffect, useRef, type ReactNode } from 'react';
import type { MessageKind } from '@desk/core/model/timeline';
import { messageDraftIn } from '../../../data/drafts/draft';
import { useUnsent } from '../../../data/unsent';
import type { EditorProps } from '../../../platform/editor-types';
import { RichEditor, type Editing } from '../../../ui/rich-editor';
import { useDraftHtml } from './use-message-draft';

interface Props extends Pick<EditorProps, 'label' | 'placeholder' | 'autoFocus' | 'onKey'> {
  editing: Editing;
  ticketId: string;
  kind: MessageKind;
  save: (html: string) => void;
}

/** An editor that stays on its draft when Undo or another tab changes that, and leaves the cursor alone otherwise. */
export function DraftEditor({ ticketId, kind, save, ...editor }: Props): ReactNode {
  const { handle } = editor.editing;
  // The editor may still be loading, and then starts from the draft as it is by then.
  const initialHtml = useDraftHtml(ticketId, kind);
  const changedBy = useRef<'editor' | 'draft'>(undefined);

  function as(source: 'editor' | 'draft', change: () => void): void {
    // Each side reports the other's change straight back.
    if (changedBy.current) return;
    changedBy.current = source;
    try {
      change();
    } finally {
      changedBy.current = undefined;
    }
  }

  useEffect(
    () =>
      useUnsent.subscribe((now, before) => {
        const html = messageDraftIn(now, kind, ticketId)?.bodyHtml ?? '';
        const previous = messageDraftIn(before, kind, ticketId)?.bodyHtml ?? '';
        if (html !== previous) as('draft', () => handle.current?.setHtml(html));
      }),
    [handle, kind, ticketId],
  );
  return (
    <RichEditor
      {...editor}
      minHeight={88}
      initialHtml={initialHtml}
      onChange={(html) => as('editor', () => save(html))}
    />
  );
}
