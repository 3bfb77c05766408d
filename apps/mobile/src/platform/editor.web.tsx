import { BulletList, OrderedList } from '@tiptap/extension-list';
import { Placeholder } from '@tiptap/extensions';
import { Selection } from '@tiptap/pm/state';
import {
  EditorContent,
  useEditor,
  wrappingInputRule,
  type ChainedCommands,
  type Editor as Tiptap,
  type UseEditorOptions,
} from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { useEffect, useImperativeHandle, useState, type KeyboardEvent, type ReactNode } from 'react';
import type { EditorProps, Format } from './editor-types';
import { focusReturned } from './keys/focus.web';
import { fitForEditor, pasteLines } from './pasting.web';

const formats: Record<Format, { node: string; toggle: (chain: ChainedCommands) => ChainedCommands }> = {
  bold: { node: 'bold', toggle: (chain) => chain.toggleBold() },
  italic: { node: 'italic', toggle: (chain) => chain.toggleItalic() },
  heading: { node: 'heading', toggle: (chain) => chain.toggleHeading({ level: 2 }) },
  bullets: { node: 'bulletList', toggle: (chain) => chain.toggleBulletList() },
  numbers: { node: 'orderedList', toggle: (chain) => chain.toggleOrderedList() },
  quote: { node: 'blockquote', toggle: (chain) => chain.toggleBlockquote() },
  code: { node: 'codeBlock', toggle: (chain) => chain.toggleCodeBlock() },
};

// "run.sh" and "setup.py" are valid domains too.
const plainlyAnAddress = /^(https?:\/\/|www\.)|^[^\s@:/]+@/i;

// Tiptap's own focus waits for the next frame, by when keys have gone elsewhere or a sheet has opened.
function focused(editor: Tiptap): ChainedCommands {
  editor.view.focus();
  return editor.chain().scrollIntoView();
}

export default function Editor({
  ref,
  label,
  placeholder,
  initialHtml,
  autoFocus,
  onSubmit,
  ...props
}: EditorProps): ReactNode {
  // New options would set the editor up again at every key.
  const [options] = useState((): UseEditorOptions => ({
    extensions: [
      StarterKit.configure({
        heading: { levels: [1, 2, 3] },
        link: { openOnClick: false, shouldAutoLink: (text) => plainlyAnAddress.test(text) },
        trailingNode: false,
        bulletList: false,
        orderedList: false,
      }),
      // A plus may begin a phone number, and a star a footnote.
      BulletList.extend({
        addInputRules() {
          return [wrappingInputRule({ find: /^-\s$/, type: this.type })];
        },
      }),
      // Its plugin makes a list of pasted lines such as "15. Januar", and gives them other numbers.
      OrderedList.extend({ addProseMirrorPlugins: () => [] }),
      Placeholder.configure({ placeholder }),
    ],
    // Markdown's rules would take the underscores out of a password and the stars out of a sum.
    enableInputRules: ['bulletList'],
    enablePasteRules: ['link'],
    content: initialHtml,
    editorProps: {
      transformPastedHTML: fitForEditor,
      handlePaste: pasteLines,
      handleDOMEvents: { [focusReturned]: (view) => view.focus() },
      attributes: {
        class: 'editor',
        role: 'textbox',
        'aria-label': label,
        'aria-multiline': 'true',
        dir: 'auto',
      },
    },
  }));
  const editor = useEditor({
    ...options,
    onUpdate: (event) => props.onChange(event.editor.isEmpty ? '' : event.editor.getHTML()),
    onTransaction: (event) =>
      props.onFormats(
        (Object.keys(formats) as Format[]).filter((format) => event.editor.isActive(formats[format].node)),
      ),
  });

  // Tiptap's own autofocus runs on a timer, which on a busy device can fire before the editor is in the page.
  const [takesFocus] = useState(autoFocus);
  useEffect(() => {
    if (!takesFocus || editor.isDestroyed) return;
    editor.commands.setTextSelection(Selection.atEnd(editor.state.doc));
    focused(editor).run();
  }, [editor, takesFocus]);

  useImperativeHandle(ref, () => ({
    toggle: (format) => void formats[format].toggle(focused(editor)).run(),
    link(href) {
      const chain = focused(editor);
      const linked = { type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] };
      (editor.state.selection.empty ? chain.insertContent(linked) : chain.setLink({ href })).run();
    },
    insertHtml: (html) => void focused(editor).insertContent(html).run(),
    completeMention: (text) => void withoutTyped('@').insertContent({ type: 'text', text }).run(),
    completeCommand(html) {
      withoutTyped('/').run();
      if (html) editor.commands.insertContent(html);
    },
    setHtml: (html) => void editor.commands.setContent(html),
    focus: () => void focused(editor).run(),
  }));

  function withoutTyped(sign: string): ChainedCommands {
    const { $from, to } = editor.state.selection;
    const before = $from.nodeBefore?.text ?? '';
    const typed = before.includes(sign) ? before.length - before.lastIndexOf(sign) : 0;
    return focused(editor).deleteRange({ from: $from.pos - typed, to });
  }

  function takeKey(event: KeyboardEvent): void {
    const isPlain = !(
      event.metaKey ||
      event.ctrlKey ||
      event.altKey ||
      event.shiftKey ||
      event.nativeEvent.isComposing
    );
    if (isPlain && props.onKey?.(event.key)) {
      event.preventDefault();
      event.stopPropagation();
    }
    // Also with nothing to send, or a second Ctrl+Enter would begin a new draft with a line break.
    if (event.key !== 'Enter' || !(event.metaKey || event.ctrlKey)) return;
    event.preventDefault();
    onSubmit?.();
  }

  return (
    <>
      <style>{`${props.css}
        .editor { min-height: ${props.minHeight}px }
        .editor p.is-editor-empty:first-child::before {
          content: attr(data-placeholder); color: ${props.placeholderColor}; float: left; height: 0; pointer-events: none }`}</style>
      <EditorContent editor={editor} onKeyDownCapture={takeKey} />
    </>
  );
}
