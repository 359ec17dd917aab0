import { metresFrom } from '../support/addresses.js';
import {
  expectButton,
  expectText,
  expectValue,
  tap,
  type,
} from '../support/hands.js';
import { expectStoredSoon, stored } from '../support/stored.js';
import {
  formMap,
  givenStreet,
  locateByGps,
  openStreet,
  savePoint,
} from '../support/street.js';

let street, point, place;

beforeEach(async () => {
  street = await givenStreet();
  place = metresFrom(street.spot, 1000);
  point = await street.add('points', place);
  await openStreet(street);
  await tap('Pole P-1, draft');
  await type('Notes', 'Changed');
});

const saveWhileWaitingForGps = async () => {
  street.phone.location.position = null;
  await tap('Use GPS');
  await tap('Save');
  await expectButton('Save', { busy: true });
};

test.each([
  [10, '1 Harbour Road'],
  [500, ''],
])(
  'moved by %i m to where no address is known, a point’s address is “%s”',
  async (metres, address) => {
    formMap(street).pin.onMove(metresFrom(place, metres));

    await expectText('No address is known here. Type it instead.');
    await expectValue('Address', address);
  },
);

test('a form discarded while its save waits for GPS is not saved', async () => {
  const { position } = street.phone.location;
  await saveWhileWaitingForGps();

  await tap('Back');
  await tap('Discard');
  street.phone.location.position = position;
  await tap('+ Point');
  await locateByGps();
  await savePoint(street);

  expect((await stored(point)).notes).toBeNull();
});

test('a form that is saved while another screen covers it closes', async () => {
  await saveWhileWaitingForGps();
  street.phone.links.open('lampwalk://projects/other');
  await expectText('No access');

  street.phone.location.offer({ ...place, accuracyM: 3 });
  await expectStoredSoon(point, { notes: 'Changed' });
  await tap('Back');

  await expectButton('+ Point');
});
