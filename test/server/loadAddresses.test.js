import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addresses, readAddresses } from '../../server/common/addresses.js';
import { newTownName } from '../support/addresses.js';
import { runAdmin } from '../support/admin.js';
import { temporaryFolder } from '../support/temporaryFolder.js';

const HEADER = 'LON,LAT,NUMBER,STREET,CITY';
const CLEAN = `${HEADER}\n-71.1,42.3,18,Łąkowa,TOWN\n`;
let town;

beforeEach(() => {
  town = newTownName();
});

const load = (text, encoding) => {
  const file = join(temporaryFolder(), 'addresses.csv');
  writeFileSync(file, text.replaceAll('TOWN', town), encoding);
  return runAdmin(['load-addresses', file]);
};

const indexed = () =>
  readAddresses(addresses.where(`words.${town.toLowerCase()}`, '==', true));

test.each([
  ['a clean file', CLEAN],
  [
    'semicolons with decimal commas',
    CLEAN.replaceAll(',', ';').replaceAll('.', ','),
  ],
  ['lower-case headers', CLEAN.replace(HEADER, HEADER.toLowerCase())],
  ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', `${HEADER}\r\n\r\n,,,,\n${CLEAN}`],
  ['an exponent', CLEAN.replace('-71.1', '-7.11E+01')],
  ['empty rows', `\n${CLEAN.replaceAll('\n', '\n\n,,,,\n')}`],
  ['a title row', `Addresses; all of them\n${CLEAN}`],
])('%s gives the same index', async (_, text) => {
  await load(text);

  expect(await indexed()).toEqual([
    { address: `18 Łąkowa, ${town}`, lat: 42.3, lng: -71.1 },
  ]);
});

test('loading twice doubles nothing', async () => {
  await load(CLEAN);
  await load(CLEAN);

  expect(await indexed()).toHaveLength(1);
});

test('skipped rows are counted by cause', async () => {
  const { stdout } = await load(
    `${CLEAN},,1,Mill,TOWN\n0,0,2,Mill,TOWN\n-71.1,42.3,3,,TOWN\n`,
  );

  expect(stdout).toBe(
    'Loaded 1 row.\nSkipped 2 rows: no position (first in row 3).\nSkipped 1 row: no STREET (first in row 5).\n',
  );
});

test.each([
  [
    'look projected',
    `${CLEAN}231000,902000,1,Mill,TOWN\n231010,902000,2,Mill,TOWN\n`,
    'utf8',
  ],
  ['has no column LAT and STREET', 'LON,Y,NUMBER,ROAD\n1,2,3,TOWN\n', 'utf8'],
  [
    'is not UTF-8',
    `${HEADER}\n-71.1,42.3,1,Mill,TOWN\n-71.1,42.3,2,Mühle,TOWN\n`,
    'latin1',
  ],
  ['holds no usable address', `${HEADER}\n`, 'utf8'],
])('a file refused with “%s” loads nothing', async (cause, text, encoding) => {
  expect(await load(text, encoding)).toMatchObject({
    failed: true,
    stderr: expect.stringContaining(cause),
  });
  expect(await indexed()).toEqual([]);
});
