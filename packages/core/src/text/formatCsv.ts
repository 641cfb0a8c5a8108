import { stringify } from 'csv-stringify/browser/esm/sync';

/** A cell that starts like a formula stays text, and the byte order mark makes Excel read UTF-8. */
export function formatCsv(rows: (string | number)[][]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_string: true,
  });
}
