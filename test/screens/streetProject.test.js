import { regionAt } from '../../domain/map/regions.js';
import { metresFrom } from '../support/addresses.js';
import {
  choose,
  expectButton,
  expectInOrder,
  expectText,
  expectValue,
  tap,
  tapTab,
  type,
} from '../support/hands.js';
import { sampleValues } from '../support/sampleValues.js';
import { eventually, storedRecords } from '../support/stored.js';
import {
  givenStreet,
  locateByGps,
  openStreet,
  savePoint,
} from '../support/street.js';

let street;

beforeEach(async () => {
  street = await givenStreet();
});

const addPole = (number, values) =>
  street.add('points', {
    pole: { ...sampleValues.points.pole, number },
    ...values,
  });
const projectMap = () => street.phone.MapView.open[0];

test('two lights on one spot can both be opened', async () => {
  await addPole('A');
  await addPole('B');
  await openStreet(street);

  await tap('2 points');
  await expectButton('Pole A');
  await tap('Pole B');

  await expectValue('Pole number', 'B');
});

test('an empty project opens at the worker', async () => {
  await openStreet(street);

  await eventually(() =>
    expect(projectMap().region).toEqual(regionAt(street.spot)),
  );
});

test('the map stays where the worker left it after a save', async () => {
  await addPole('A');
  await openStreet(street);
  await expectButton('Pole A, draft');
  const leftAt = regionAt(metresFrom(street.spot, 900));
  projectMap().moveTo(leftAt);

  await tap('+ Point');
  await locateByGps();
  await savePoint(street);
  await expectText(/^2 points · /);

  expect(projectMap().region).toEqual(leftAt);
});

test('the list finds points by number or address, the exact number first', async () => {
  await addPole('112', { address: 'Quay' });
  await addPole('12', { address: 'Quay' });
  await addPole('7', { address: '12 Mill Lane' });
  await addPole('8', { address: 'Quay' });
  await openStreet(street);

  await tapTab('List');
  await type('Pole number or address', '12');

  await expectInOrder(/^Pole \d/, ['Pole 12', 'Pole 7', 'Pole 112']);
});

test('a build with no maps key shows the list and a message', async () => {
  street.phone.MapView = null;
  await addPole('A');

  await openStreet(street);

  await expectText('This build has no maps key, so there is no map.');
  await tap('Pole A');
  await expectText('Edit point');
});

test('a point is deleted after a confirmation', async () => {
  await addPole('A');
  await openStreet(street);

  await tap('Pole A, draft');
  await tap('Delete point');
  await tap('Delete');

  await expectText(/^0 points · /);
});

test('a template is created from its form', async () => {
  await openStreet(street);
  await tap('Templates');

  await tap('+ Template');
  await type('Name', 'Park path');
  await type('Height (m)', '4,5');
  await choose('Wood');
  await tap('Save');

  await expectText('4.5 m wood');
});

test('a circuit is added to its cabinet in the power network', async () => {
  await openStreet(street);
  await tap('Power network');

  await tap('Add a circuit to Cabinet 1');
  await type('Name', 'Park side');
  await choose('L2');
  await tap('Save');

  await expectText('Circuit · L2');
  expect(await storedRecords(street.project, 'circuits')).toContainEqual(
    expect.objectContaining({
      name: 'Park side',
      cabinetId: street.cabinet.id,
    }),
  );
});
