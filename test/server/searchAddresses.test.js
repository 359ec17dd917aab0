import { storeAddresses } from '../../server/admin/loadAddresses.js';
import { metresFrom, newSpot, newTownName } from '../support/addresses.js';
import { callAs } from '../support/clients.js';
import { givenTeam } from '../support/given.js';

const town = newTownName();
const spot = newSpot();
const house = (name, metres) => ({
  address: `${name}, ${town}`,
  ...metresFrom(spot, metres),
});
let worker;

beforeAll(async () => {
  ({ worker } = await givenTeam());
  await storeAddresses([
    house('3 Żółkiewskiego', 0),
    house('12 Massachusetts Ave', 9000),
    ...Array.from({ length: 100 }, (_, n) =>
      house(`${1200 + n} Massachusetts Ave`, 30 * n),
    ),
  ]);
});

const search = async (text, near) => {
  const { matches } = await callAs(worker, 'searchAddresses', {
    text: `${text} ${town}`,
    near,
  });
  return matches.map(({ address }) => address.split(',')[0]);
};

test.each(['12 mass av', 'massachusetts 12', ' 12, MASSACHUSETTS AVE. '])(
  '“%s” finds 12 Massachusetts Ave first',
  async text => {
    expect((await search(text, spot))[0]).toBe('12 Massachusetts Ave');
  },
);

test('accents make no difference', async () => {
  expect(await search('zolk')).toEqual(['3 Żółkiewskiego']);
});

test('the middle of a word finds nothing', async () => {
  expect(await search('chusetts')).toEqual([]);
});

test('of many matches, the eight nearest are given', async () => {
  const matches = await search('mass', metresFrom(spot, 30 * 99));

  expect(matches.map(name => parseInt(name, 10))).toEqual([
    1299, 1298, 1297, 1296, 1295, 1294, 1293, 1292,
  ]);
});

test('a search of marks alone finds nothing', async () => {
  expect(await callAs(worker, 'searchAddresses', { text: ' ./* ' })).toEqual({
    matches: [],
  });
});
