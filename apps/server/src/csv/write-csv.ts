import { stringify } from 'csv-stringify/sync';

export type CsvCell = string | number | null;

export const csvType = 'text/csv; charset=utf-8';

// Where a spreadsheet may take a cell to start: in many countries it splits at semicolons, even inside
// our quotes. Apostrophes that are there already count as part of the formula, so that guarding can be undone.
const cellStart = String.raw`(?<=^|[;\t\r\n])`;
const formula = String.raw`(?=['" ]*[=+\-@＝＋－＠])`;
const unguarded = new RegExp(cellStart + formula, 'g');
const guarded = new RegExp(`${cellStart}'${formula}`, 'g');

/** A whole file. It starts with a byte order mark, without which Excel does not read UTF-8. */
export function csvFile(rows: CsvCell[][]): string {
  return `\uFEFF${csvLines(rows)}`;
}

/** Further rows of a file that is sent in parts. Text that could run as a formula gets an apostrophe in front. */
export function csvLines(rows: CsvCell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: (text) => text.replace(unguarded, "'") },
  });
}

/** A cell's text as it was before `csvLines` guarded it. */
export function withoutFormulaGuard(cell: string): string {
  return cell.replace(guarded, '');
}
