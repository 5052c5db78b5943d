import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

export type Row<Column extends string> = Record<Column, string>;

const readRecords = (path: string): string[][] => {
  try {
    return parse(
      new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
      {
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        skip_records_with_empty_values: true,
        trim: true,
      },
    );
  } catch (error) {
    const detail = error instanceof Error ? error.message : String(error);
    throw new Error(
      `${path} cannot be read as comma-separated UTF-8: ${detail.replace(/\s+/g, ' ')}`,
    );
  }
};

const headings = (record: string[]): string[] =>
  record.map(cell => cell.trim().toLowerCase());

/**
 * The rows under a file's header. A row with too many or too few cells is null,
 * since its values may sit under the wrong columns.
 */
export const readTable = <Column extends string>(
  path: string,
  columns: readonly Column[],
): (Row<Column> | null)[] => {
  const records = readRecords(path);
  // A spreadsheet may have a title above its header.
  const headerAt = records.findIndex(
    record =>
      columns.filter(column => headings(record).includes(column)).length > 1,
  );
  const header = headings(records[headerAt] ?? []);

  const missing = columns.filter(column => !header.includes(column));
  if (missing.length > 0) {
    throw new Error(
      `${path} lacks these comma-separated columns: ${missing.join(', ')}.`,
    );
  }
  const doubled = columns.find(
    column => header.indexOf(column) !== header.lastIndexOf(column),
  );
  if (doubled) {
    throw new Error(`${path} has two columns named ${doubled}.`);
  }

  return records
    .slice(headerAt + 1)
    .map(record =>
      record.length === header.length
        ? (Object.fromEntries(
            columns.map(column => [
              column,
              record[header.indexOf(column)]
                ?.replace(/[\s\p{Cc}]+/gu, ' ')
                .trim(),
            ]),
          ) as Row<Column>)
        : null,
    );
};
