import { isElement, type MailElement, type MailNode } from './mail-tree';

const widestSpan = 50;

/**
 * Mail uses tables both for figures and for arranging the page. Only the first kind stays a table; the
 * second is read from top to bottom, which is what fits a phone.
 */
export function holdsData(table: MailElement): boolean {
  if (table.attributes.role === 'presentation' || holdsTable(table.children)) return false;
  const rows = rowsOf(table.children).map((row) => row.children.filter(isCell));
  const isOneLongRow = rows.length === 1 && (rows[0]?.filter(holdsText).length ?? 0) > 3;
  return isOneLongRow || rows.filter((cells) => cells.filter(holdsText).length > 1).length > 1;
}

/** The table's rows with an empty cell wherever one above spans down, and what stood outside any cell. */
export function gridOf(table: MailElement): { rows: MailElement[]; strays: MailNode[] } {
  const strays: MailNode[] = [];
  const coveredUntil: number[] = [];
  const rows = rowsOf(table.children, strays).map((row, rowIndex) => {
    const cells: MailElement[] = [];
    let column = 0;
    for (const cell of row.children) {
      if (!isCell(cell)) {
        strays.push(cell);
        continue;
      }
      const start = column;
      while (column - start < widestSpan && (coveredUntil[column] ?? 0) > rowIndex) column += 1;
      if (column > start)
        cells.push({ tag: 'td', attributes: { colspan: `${column - start}` }, style: {}, children: [] });
      const until = rowIndex + (Number.parseInt(cell.attributes.rowspan ?? '') || 1);
      for (const end = column + spanOf(cell); column < end; column += 1) coveredUntil[column] = until;
      cells.push(cell);
    }
    return { ...row, children: cells };
  });
  return { rows, strays };
}

export function spanOf({ attributes }: MailElement): number {
  return Math.min(Math.max(Number.parseInt(attributes.colspan ?? '') || 1, 1), widestSpan);
}

function rowsOf(nodes: MailNode[], strays: MailNode[] = []): MailElement[] {
  return nodes.flatMap((node) => {
    if (isElement(node) && node.tag === 'tr') return [node];
    if (isElement(node) && ['thead', 'tbody', 'tfoot'].includes(node.tag))
      return rowsOf(node.children, strays);
    strays.push(node);
    return [];
  });
}

function isCell(node: MailNode): node is MailElement {
  return isElement(node) && (node.tag === 'td' || node.tag === 'th');
}

function holdsTable(nodes: MailNode[]): boolean {
  return nodes.some((node) => isElement(node) && (node.tag === 'table' || holdsTable(node.children)));
}

function holdsText(node: MailNode): boolean {
  return isElement(node) ? node.children.some(holdsText) : /\S/.test(node);
}
