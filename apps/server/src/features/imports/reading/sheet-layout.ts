import { parse } from 'csv-parse/sync';
import type { Options } from 'csv-parse';
import { importLimits, type Mapping, type Sheet } from '@desk/core/model/import';
import { addressesIn, isAddress } from '@desk/core/rules/imported-contact';
import { withoutFormulaGuard } from '../../../csv/write-csv';
import { columnTitled } from './column-titles';
import { startOf, type TextFile } from './text';
import { unreadable } from './unreadable';

export interface Layout extends Sheet {
  delimiter: string;
  /** How many rows come before the first contact. */
  above: number;
}

const delimiters = [',', ';', '\t', '|'];
const rowsAboveTitles = 30;

export const csvOptions: Options = {
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: importLimits.record,
};

/** Finds the separator and the row of titles: whichever reading of the file's start explains the most columns. */
export async function layoutOf(file: TextFile): Promise<Layout> {
  const start = await startOf(file);
  const [best] = delimiters
    .flatMap((delimiter) => layoutWith(delimiter, start) ?? [])
    .sort((a, b) => explained(b.mapping) - explained(a.mapping) || b.titles.length - a.titles.length);
  if (!best)
    throw unreadable(
      'No column has email addresses. This is not a contact sheet, vCard, mbox or help desk file.',
    );
  if (best.titles.length > importLimits.columns)
    throw unreadable(`The sheet has more than ${importLimits.columns} columns`);
  return best;
}

/** Without what keeps a spreadsheet from running a cell, or from taking a phone number for a quantity. */
export function cellText(cell: string): string {
  return withoutFormulaGuard(cell.replace(/^="([^"]*)"$/, '$1'));
}

export function isBlank(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function layoutWith(delimiter: string, start: string): Layout | undefined {
  const options = {
    ...csvOptions,
    delimiter,
    skip_records_with_error: true,
    to: rowsAboveTitles + importLimits.previewRows,
  };
  const all = parse(start, options).map((cells) => cells.map(cellText));
  const scores = all
    .slice(0, rowsAboveTitles)
    .map((cells) => (cells.some(hasAddress) ? 0 : explained(cells.map(columnTitled))));
  const top = Math.max(0, ...scores);
  const firstAddress = all.findIndex((cells) => cells.some(hasAddress));
  // A lone known word may be part of a title above the sheet, or of a contact.
  const titled = top > 1 ? scores.indexOf(top) : -1;
  if (titled < 0 && firstAddress < 0) return undefined;
  // Unknown titles fill more than one cell. Rows between them and the first address are bad rows.
  const isWide = (cells: string[]): boolean => cells.filter((cell) => cell.trim()).length > 1;
  const untitled = all.slice(0, firstAddress).findIndex(isWide) + 1 || firstAddress;
  const above = titled >= 0 ? titled + 1 : untitled;
  const rows = all
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row > above && !isBlank(cells))
    .slice(0, importLimits.previewRows);
  const given = all.slice(0, above).findLast((cells) => !isBlank(cells)) ?? [];
  const width = Math.max(given.length, ...rows.map(({ cells }) => cells.length));
  const titles = Array.from({ length: width }, (_, index) => given[index]?.trim() || `Column ${index + 1}`);
  return {
    delimiter,
    above,
    titles,
    rows,
    mapping: mappingOf(
      titles,
      rows.map(({ cells }) => cells),
    ),
  };
}

// Where the titles say nothing, the cells may.
function mappingOf(titles: string[], rows: string[][]): Mapping {
  const mapping = titles.map(columnTitled);
  const filled = titles.map((_, index) => rows.flatMap((cells) => cells[index]?.trim() || []));
  const mostly = (test: (cell: string) => boolean): number[] =>
    filled.flatMap((cells, index) =>
      !mapping[index] && cells.filter(test).length > cells.length / 2 ? index : [],
    );
  if (mapping.includes('email')) return mapping;
  const [email] = mostly(hasAddress);
  if (email !== undefined) mapping[email] = 'email';
  const [name, ...rivals] = mostly((cell) => /^[\p{L}\p{M}\s.,'’-]+$/u.test(cell));
  if (name !== undefined && rivals.length === 0 && explained(mapping) === 2) mapping[name] = 'name';
  return mapping;
}

function explained(mapping: Mapping): number {
  const columns = new Set(mapping.filter((column) => column !== null));
  return columns.size + Number(columns.has('email'));
}

function hasAddress(cell: string): boolean {
  return cell.includes('@') && addressesIn(cell).some(isAddress);
}
