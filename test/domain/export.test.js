import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import Papa from 'papaparse';
import { toCsv } from '../../domain/export/csv.js';
import { exportFileName } from '../../domain/export/fileName.js';
import { requireWhole } from '../../domain/export/requireWhole.js';
import { sampleValues } from '../support/sampleValues.js';

const rowsIn = csv =>
  Papa.parse(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
const row = (table, values) => ({
  ...sampleValues[table],
  updatedAt: 0,
  ...values,
});

const TEXT_COLUMNS = {
  project: ['name', 'client', 'jobNumber'],
  members: ['displayName'],
  stations: ['name', 'code'],
  cabinets: ['name'],
  circuits: ['name'],
  templates: ['name', 'luminaireType'],
  points: ['address', 'notes', 'poleNumber', 'luminaireType'],
  buildings: ['name', 'address'],
  floors: ['name'],
  rooms: ['name'],
  lamps: ['type'],
};

const anyText = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.constantFrom(...'=+-@"\',;\t\r\n '),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

test.each(Object.entries(TEXT_COLUMNS))(
  'any text in %s comes back in its cell, marked if a spreadsheet would run it',
  (table, columns) => {
    const anyCells = fc.record(
      Object.fromEntries(columns.map(column => [column, anyText])),
    );
    const asRecord = cells =>
      row(table, {
        ...cells,
        pole: { number: cells.poleNumber },
        luminaire: { type: cells.luminaireType },
      });
    const marked = text => ('=+-@\t\r'.includes(text[0]) ? `'${text}` : text);

    const comesBack = typed => {
      const exported = rowsIn(toCsv(table, typed.map(asRecord)));

      expect(
        exported.map(cells => columns.map(column => cells[column])),
      ).toEqual(
        typed.map(cells => columns.map(column => marked(cells[column]))),
      );
    };

    fc.assert(fc.property(fc.array(anyCells), comesBack), { seed: 2027 });
  },
);

test('a negative longitude stays a number', () => {
  expect(toCsv('points', [row('points', { lng: -71.1 })])).toContain(',-71.1,');
});

test.each([
  ['A/B: "North" 2027', 'A B North 2027'],
  ['Łódź', 'Łódź'],
  ['../../up', 'up'],
  ['???', 'project'],
  ['💡'.repeat(80), '💡'.repeat(58)],
])('the project %s exports as %s', (name, safe) => {
  expect(exportFileName(name, 'zip', new Date(2027, 0, 7, 12))).toBe(
    `${safe}_2027-01-07.zip`,
  );
});

test('an export at 00:30 carries the local date', () => {
  const script = `
    import { exportFileName } from './domain/export/fileName.js';
    console.log(exportFileName('Town', 'zip', new Date('2027-01-07T23:30Z')));`;

  const name = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', script],
    { env: { TZ: 'Europe/Warsaw' } },
  );

  expect(String(name).trim()).toBe('Town_2027-01-08.zip');
});

test('tables in which a lamp’s room is missing are refused', () => {
  expect(() =>
    requireWhole({ rooms: [], lamps: [{ id: 'lamp', roomId: 'gone' }] }),
  ).toThrow('changed the project');
});
