import { storeAddresses } from '../../server/admin/loadAddresses.js';
import { metresFrom, newSpot, newTownName } from '../support/addresses.js';
import {
  expectButton,
  expectNoText,
  expectText,
  expectValue,
  tap,
  type,
} from '../support/hands.js';
import {
  formMap,
  givenStreet,
  locateByGps,
  openNewPoint,
  savePoint,
} from '../support/street.js';

let street;

beforeEach(async () => {
  street = await givenStreet();
  await openNewPoint(street);
});

test('a fix worse than 30 m gets a warning, and can be kept', async () => {
  street.phone.location.position.accuracyM = 65;

  await tap('Use GPS');

  await expectText(/^This fix may be 65 m out/);
  expect(await savePoint(street)).toMatchObject([{ gpsAccuracyM: 65 }]);
});

test('a fix that arrives after the pin was placed leaves the pin', async () => {
  const { location } = street.phone;
  location.position = null;
  await tap('Use GPS');
  await expectButton('Use GPS', { busy: true });

  formMap(street).tap(street.spot);
  location.offer({ ...newSpot(), accuracyM: 3 });

  expect(await savePoint(street)).toMatchObject([
    { ...street.spot, gpsAccuracyM: null },
  ]);
});

test('an address that arrives after one was typed leaves the typed one', async () => {
  formMap(street).tap(street.spot);
  await type('Address', 'By the bus stop');

  await expectText(/ · Pin$/);
  await expectNoText('Looking up the address…');

  await expectValue('Address', 'By the bus stop');
});

test('a pin moved to where no address is known loses the address of its old spot', async () => {
  await locateByGps();
  await expectValue('Address', '7 Mill Lane');

  formMap(street).pin.onMove(metresFrom(street.spot, 500));

  await expectText('No address is known here. Type it instead.');
  await expectValue('Address', '');
});

test('an address from the search gives the location too', async () => {
  const town = newTownName();
  const match = { address: `5 Quay, ${town}`, ...newSpot() };
  await storeAddresses([match]);

  await tap('Find address');
  await type('Number and street', `${town} qu`);
  await tap(match.address);

  expect(await savePoint(street)).toMatchObject([
    { ...match, locationSource: 'address' },
  ]);
});

test('a point whose pin nobody placed is not saved', async () => {
  await tap('Save');

  await expectText('Set the location by GPS, on the map or by address');
});
