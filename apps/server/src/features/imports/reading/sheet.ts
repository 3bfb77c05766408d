import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { contactInRow } from '@desk/core/rules/imported-contact';
import type { Run } from '../run';
import { cellText, csvOptions, isBlank, layoutOf } from './sheet-layout';
import { stageContact } from './stage-contact';
import { bytesOf, textOf, type TextFile } from './text';
import { tooLong, unreadable } from './unreadable';

export async function readSheet(run: Run, file: TextFile): Promise<void> {
  const { delimiter, above, titles, ...layout } = await layoutOf(file);
  const mapping = file.mapping ?? layout.mapping;
  if (!mapping.includes('email'))
    throw unreadable(`No column has email addresses. The columns are ${listed(titles)}.`);
  const unused = titles.filter(
    (_, index) => !mapping[index] && layout.rows.some(({ cells }) => cells[index]),
  );
  if (unused.length > 0) {
    const hasNames = mapping.some((column) => /name/i.test(column ?? ''));
    const advice = hasNames ? '' : '. If one holds the names, title it “Name” and import again';
    const reason = `These columns are left out: ${listed(unused)}${advice}`;
    run.remark({ kind: 'contacts', file: file.name, record: 'all rows', reason });
  }

  let row = 0;
  const take = (cells: string[]): null => {
    const repeatsTitles = cells.every((cell, index) => !mapping[index] || cell.trim() === titles[index]);
    if (++row <= above || isBlank(cells) || (repeatsTitles && cells.length === titles.length)) return null;
    const used = cells.map((cell, index) => (mapping[index] ? cellText(cell) : ''));
    stageContact(run, { file: file.name, record: `row ${row}` }, contactInRow(used, mapping));
    return null;
  };
  try {
    await pipeline(textOf(bytesOf(run, file), file), parse({ ...csvOptions, delimiter }).on('data', take));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (error.code === 'CSV_MAX_RECORD_SIZE') throw tooLong(`Row ${row + 1}`);
    const isOpen = error.code === 'CSV_QUOTE_NOT_CLOSED';
    throw unreadable(isOpen ? `Row ${row + 1} opens a quotation mark that is never closed` : error.message);
  }
}

function listed(titles: string[]): string {
  const shown = titles.slice(0, 30).map((title) => `“${title.slice(0, 60)}”`);
  return shown.join(', ') + (titles.length > shown.length ? ' and more' : '');
}
