import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { csvFile, csvLines, withoutFormulaGuard } from './write-csv';

const tricky = fc.string({ unit: fc.constantFrom(...`=+-@＝'";, \t\r\naé1`), maxLength: 8 });
const rows = fc.array(fc.tuple(tricky, tricky), { minLength: 1, maxLength: 3 });

describe('a CSV file', () => {
  it('guards text, and leaves numbers as numbers', () => {
    expect(csvFile([['=1+1', '+49 30 1234', ' @sum', 'Ana-María', -3.5, null]])).toBe(
      "\uFEFF'=1+1,'+49 30 1234,' @sum,Ana-María,-3.5,\r\n",
    );
  });

  it('has no cell that starts a formula, whichever separator the spreadsheet expects', () => {
    const holds = fc.property(rows, (given) => {
      const text = csvLines(given);
      const cells = [...parse(text).flat(), ...text.split(/[;\t\r\n]/)];
      for (const cell of cells) expect(cell).not.toMatch(/^[" ]*[=+\-@＝]/);
    });
    fc.assert(holds, { seed: 7, numRuns: 1000 });
  });

  it('reads back as it was written', () => {
    const holds = fc.property(rows, (given) => {
      const read = parse(csvFile(given), { bom: true });
      expect(read.map((row) => row.map(withoutFormulaGuard))).toEqual(given);
    });
    fc.assert(holds, { seed: 7, numRuns: 1000 });
  });
});
