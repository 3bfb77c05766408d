import { useState } from 'react';
import { plainText } from '@desk/core/rules/rich-text';

/** The editors tell only their content, but the caret is where that last changed. */
export function useTextBeforeCaret(html: string): string {
  const text = plainText(html);
  const [last, setLast] = useState({ text, beforeCaret: '' });
  if (text === last.text) return last.beforeCaret;
  const shorter = Math.min(text.length, last.text.length);
  let [start, end] = [0, 0];
  while (start < shorter && text[start] === last.text[start]) start++;
  while (start + end < shorter && text.at(-1 - end) === last.text.at(-1 - end)) end++;
  const beforeCaret = text.slice(0, text.length - end).trimEnd();
  setLast({ text, beforeCaret });
  return beforeCaret;
}
