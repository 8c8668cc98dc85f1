import { setImmediate as yieldToOtherRequests } from 'node:timers/promises';
import { type ImportedRow, leadInput, text, wordedBy } from '@windoor/contract';
import { LIMITS, normalisePhone, refuse } from '@windoor/domain';
import type { Translate } from '@windoor/locales';
import type { z } from 'zod';
import { type Cells, cellsUnder, type Column, isHeadingRow } from './columns';
import { tablesIn } from './tables';

const fileLead = leadInput.omit({ source: true, assigneeId: true, baseRevision: true });

export interface LeadRowInFile extends ImportedRow {
  /** Present when the row has no error. */
  lead?: z.output<typeof fileLead>;
}

const ROWS_SEARCHED_FOR_HEADINGS = 50;
const ROWS_BETWEEN_PAUSES = 500;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d+$/i;
/** What spreadsheets put around a phone: a text marker, a text formula, or a number's decimals. */
const SPREADSHEET_WRAPPING = /^(?:'|=")|"$|(?<=\d{11})[.,]0+$/g;

/** The rows under the first headings in the file that name both a customer and a phone. */
export async function readLeadFile(file: Buffer, t: Translate<object>): Promise<LeadRowInFile[]> {
  for await (const { rows, unclosedQuoteRow } of tablesIn(file)) {
    const headings = rows.slice(0, ROWS_SEARCHED_FOR_HEADINGS).find(isHeadingRow);
    if (!headings) continue;
    if (unclosedQuoteRow) refuse('unclosed_quote', { params: { row: unclosedQuoteRow } });
    return checkRows(rows, headings, t);
  }
  return refuse('headings_not_found', { path: 'file' });
}

async function checkRows(rows: string[][], headings: string[], t: Translate<object>) {
  const cellsOf = cellsUnder(headings);
  const firstIndex = rows.indexOf(headings) + 1;
  const filled = rows.flatMap((cells, index) =>
    index >= firstIndex && cells.some((cell) => cell.trim()) ? { row: index + 1, cells } : [],
  );
  if (filled.length > LIMITS.importRows)
    refuse('too_many_rows', { params: { max: LIMITS.importRows } });

  const checked: LeadRowInFile[] = [];
  for (const { row, cells } of filled) {
    checked.push({ row, ...checkCells(cellsOf(cells), t) });
    if (checked.length % ROWS_BETWEEN_PAUSES === 0) await yieldToOtherRequests();
  }
  return checked;
}

function checkCells(cells: Cells, t: Translate<object>): Omit<LeadRowInFile, 'row'> {
  const written = cells.phone.replace(SPREADSHEET_WRAPPING, '');
  const { data: lead, error } = fileLead.safeParse(
    { ...cells, phone: written },
    wordedBy(t.explain),
  );
  if (lead) return { name: lead.name, phone: lead.phone, lead };

  const faults = error.issues.map(({ path: [column], message }) =>
    column === 'phone' && SCIENTIFIC_NOTATION.test(written)
      ? t('leadFiles.digitsLost')
      : t('leadFiles.fault', { column: t(`leadFiles.column.${column as Column}`), message }),
  );
  return {
    name: echo(cells.name),
    phone: normalisePhone(written) ?? echo(cells.phone),
    error: faults.join(' '),
  };
}

const ECHO_LENGTH = 100;
const echoed = text(ECHO_LENGTH);

/** Enough of a refused cell to recognise it. */
const echo = (cell: string) => echoed.parse(cell.slice(0, ECHO_LENGTH));
