import type { EditorView } from '@tiptap/pm/view';
import { escapeHtml, textToHtml } from '@desk/core/rules/rich-text';
import { toast } from './toast';

/** The editor has no tables, raised letters or pictures. It would run cells together, and make 103 of 10³. */
export function fitForEditor(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  if (body.querySelector('img')) toast('Pictures in pasted text are left out. Attach them as files', 'error');
  if (!body.querySelector('table, sup')) return html;
  for (const raised of body.querySelectorAll('sup')) if (/\d/.test(raised.textContent)) raised.before('^');
  // The inner ones first.
  for (const table of [...body.querySelectorAll('table')].reverse())
    table.replaceWith(table.caption?.textContent ?? '', ...Array.from(table.rows, lineOf));
  return body.innerHTML;
}

/** Keeps the lines of plain text as they are, where the editor would make a paragraph of each. Only a code block keeps indents. */
export function pasteLines(view: EditorView, { clipboardData }: ClipboardEvent): boolean {
  const text = clipboardData?.getData('text/plain') ?? '';
  const isInCode = view.state.selection.$from.parent.type.spec.code;
  if (isInCode || clipboardData?.getData('text/html') || !text.trim().includes('\n')) return false;
  return view.pasteHTML(/^ {2,}\S|\t/m.test(text) ? `<pre>${escapeHtml(text)}</pre>` : textToHtml(text));
}

function lineOf({ cells, ownerDocument }: HTMLTableRowElement): HTMLElement {
  const line = ownerDocument.createElement('div');
  for (const cell of cells) {
    // Word puts a paragraph into every cell. A row of one cell is mere layout, and keeps them.
    if (cells.length > 1)
      for (const block of cell.querySelectorAll('p, div')) block.replaceWith(...block.childNodes, ' ');
    line.append(cell.cellIndex > 0 ? ' | ' : '', ...cell.childNodes);
  }
  return line;
}
