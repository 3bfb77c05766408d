/** The editor has no tables, and would run the cells of a pasted one together into one word. */
export function withTablesAsLines(html: string): string {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  const tables = [...body.querySelectorAll('table')];
  // The inner ones first.
  for (const table of tables.reverse())
    table.replaceWith(table.caption?.textContent ?? '', ...Array.from(table.rows, lineOf));
  return tables.length > 0 ? body.innerHTML : html;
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
