import type { Ref } from 'react';

export type Format = 'bold' | 'italic' | 'heading' | 'bullets' | 'numbers' | 'quote' | 'code';

/** Returns whether it has used the key. */
export type KeyTaker = (key: string) => boolean;

export interface EditorHandle {
  toggle(format: Format): void;
  /** Links the selection, or inserts the address when nothing is selected. */
  link(url: string): void;
  insertHtml(html: string): void;
  /** Replaces what was typed from the last @ up to the caret. */
  completeMention(text: string): void;
  /** Replaces what was typed from the last / up to the caret. */
  completeCommand(html: string): void;
  setHtml(html: string): void;
  focus(): void;
}

export interface EditorProps {
  ref: Ref<EditorHandle>;
  label: string;
  placeholder: string;
  /** Read once. It must be sanitized HTML or the editor's own, never a customer's mail. */
  initialHtml: string;
  autoFocus?: boolean;
  minHeight: number;
  /** Styles for the content, under the selector `.editor`. */
  css: string;
  placeholderColor: string;
  onChange: (html: string) => void;
  onFormats: (active: Format[]) => void;
  /** Is asked first about each key without a modifier, where there is a keyboard. */
  onKey?: KeyTaker;
  /** Ctrl or Cmd with Enter, where there is a keyboard. */
  onSubmit?: () => void;
}
