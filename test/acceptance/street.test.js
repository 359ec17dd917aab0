import { metresFrom } from '../support/addresses.js';
import { expectButton, expectText, pick, tap, type } from '../support/hands.js';
import { stored, storedRecords } from '../support/stored.js';
import {
  formMap,
  givenStreet,
  locateByGps,
  openNewPoint,
  openStreet,
  savePoint,
} from '../support/street.js';

let street;

beforeEach(async () => {
  street = await givenStreet();
});

test('check 4: a point by GPS, template and circuit is complete, with a marker and an address', async () => {
  await openNewPoint(street);

  await locateByGps();
  await tap('Apply template');
  await tap('Main road');
  await pick('Station', 'Station 1');
  await pick('Cabinet', 'Cabinet 1');
  await pick('Circuit', 'Circuit 1');

  expect(await savePoint(street)).toMatchObject([
    { status: 'complete', address: '7 Mill Lane', locationSource: 'gps' },
  ]);
  await expectButton('Unnumbered pole, complete');
});

test('check 5: with location denied, GPS is off and a dragged pin still saves', async () => {
  street.phone.permissions.status.location = 'denied';
  const draggedTo = metresFrom(street.spot, 10);
  await openNewPoint(street);
  await expectButton('Use GPS', { disabled: true });
  await expectButton('Open settings');

  formMap(street).tap(street.spot);
  await expectText(/ · Pin$/);
  formMap(street).pin.onMove(draggedTo);

  expect(await savePoint(street)).toMatchObject([
    { ...draggedTo, locationSource: 'map' },
  ]);
});

test('check 6: a height of 45 is refused, and nothing is saved', async () => {
  await openNewPoint(street);
  await locateByGps();

  await type('Height (m)', '45');
  await tap('Save');

  await expectText('Height must be 2–30 m');
  expect(await storedRecords(street.project, 'points')).toEqual([]);
});

test('check 12: a cabinet that a point uses cannot be deleted, and the count is given', async () => {
  await street.add('points', street.ids);
  await openStreet(street);

  await tap('Power network');
  await tap('Cabinet 1');
  await tap('Delete cabinet');

  await expectText(/^This cabinet is still used by 1 point\./);
  expect(await stored(street.cabinet)).toBeDefined();
});
