import { refuse } from '@windoor/domain';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

export interface Table {
  /** Empty rows are kept, so that each row has the number that a spreadsheet shows for it. */
  rows: string[][];
  /** The row from which cells may have run together. */
  unclosedQuoteRow?: number;
}

const ZIP_SIGNATURE = 'PK\u0003\u0004';
const DELIMITERS = [',', ';', '\t', '|', '，'];

const unreadable = () => refuse('not_a_spreadsheet', { path: 'file' });

/** Each table that the file could mean: a workbook's sheets, or text split at each usual delimiter. */
export async function* tablesIn(file: Buffer): AsyncGenerator<Table> {
  if (file.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE) {
    for (const { data } of await readWorkbook(file).catch(unreadable)) {
      yield { rows: data.map((cells) => cells.map((cell) => String(cell ?? ''))) };
    }
    return;
  }
  const { encoding } = detect(file);
  const text =
    encoding && iconv.encodingExists(encoding) ? iconv.decode(file, encoding) : unreadable();
  const lines = text.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(lines, { delimiter });
    const brokenIndex = errors.find(({ type }) => type === 'Quotes')?.row;
    yield { rows: data, unclosedQuoteRow: brokenIndex === undefined ? undefined : brokenIndex + 1 };
  }
}
