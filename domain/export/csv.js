import Papa from 'papaparse';
import { columnsOf } from './tables.js';

// Without it Excel reads UTF-8 as the system's own code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA = /^[=+\-@\t\r]/;

export const toCsv = (table, rows) => {
  const columns = columnsOf(table);
  const lines = [
    columns.map(({ name }) => name),
    ...rows.map(row => columns.map(({ read }) => read(row))),
  ];
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(lines, {
      escapeFormulae: FORMULA,
      // All text, as spreadsheets may also split at a semicolon or a tab.
      quotes: value => typeof value === 'string',
    })
  );
};
