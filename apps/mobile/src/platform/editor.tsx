import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { actions, RichEditor } from 'react-native-pell-rich-editor';
import { escapeHtml } from '@desk/core/rules/rich-text';
import type { EditorProps, Format } from './editor-types';

const commands: Record<Format, string> = {
  bold: actions.setBold,
  italic: actions.setItalic,
  heading: actions.heading2,
  bullets: actions.insertBulletsList,
  numbers: actions.insertOrderedList,
  quote: actions.blockquote,
  code: actions.code,
};

// Runs inside pell's web view.
const selectFromLast = (sign: '@' | '/'): string => `
  var selection = getSelection(), node = selection.focusNode;
  var at = node && node.data ? node.data.lastIndexOf('${sign}', selection.focusOffset - 1) : -1;
  if (at >= 0) selection.setBaseAndExtent(node, at, node, selection.focusOffset);`;

export default function Editor({
  ref,
  label,
  initialHtml,
  autoFocus,
  minHeight,
  css,
  onFormats,
  ...props
}: EditorProps): ReactNode {
  const pell = useRef<RichEditor>(null);
  const active = useRef<Format[]>([]);

  useImperativeHandle(ref, () => ({
    toggle(format) {
      // pell only sets a block's format, so leaving one means setting a paragraph.
      const leavesBlock = (format === 'heading' || format === 'quote') && active.current.includes(format);
      pell.current?.sendAction(leavesBlock ? actions.setParagraph : commands[format], 'result');
    },
    link: (url) => pell.current?.insertLink('', escapeHtml(url)),
    insertHtml: (html) => pell.current?.insertHTML(html),
    completeMention(text) {
      pell.current?.commandDOM(selectFromLast('@'));
      pell.current?.insertText(text);
    },
    completeCommand(html) {
      pell.current?.commandDOM(`${selectFromLast('/')} if (at >= 0) document.execCommand('delete');`);
      if (html) pell.current?.insertHTML(html);
    },
    setHtml(html) {
      pell.current?.setContentHTML(html);
      props.onChange(html);
    },
    focus: () => pell.current?.focusContentEditor(),
  }));

  function followSelection(): void {
    pell.current?.registerToolbar((items) => {
      active.current = (Object.keys(commands) as Format[]).filter((format) =>
        items.includes(commands[format]),
      );
      onFormats(active.current);
    });
  }

  return (
    <RichEditor
      ref={pell}
      aria-label={label}
      placeholder={props.placeholder}
      initialContentHTML={initialHtml}
      initialFocus={autoFocus}
      initialHeight={minHeight}
      pasteAsPlainText
      defaultParagraphSeparator="p"
      autoCapitalize="sentences"
      autoCorrect
      editorInitializedCallback={followSelection}
      onChange={props.onChange}
      editorStyle={{
        backgroundColor: 'transparent',
        placeholderColor: props.placeholderColor,
        contentCSSText: 'padding: 0',
        cssText: css.replaceAll('.editor', '#content'),
      }}
    />
  );
}
