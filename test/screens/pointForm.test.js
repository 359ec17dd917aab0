import { restart } from '../support/app.js';
import { givenCircuit } from '../support/given.js';
import {
  expectButton,
  expectText,
  expectValue,
  pick,
  tap,
  type,
} from '../support/hands.js';
import { eventually, storedRecords } from '../support/stored.js';
import {
  givenStreet,
  locateByGps,
  openNewPoint,
  savePoint,
} from '../support/street.js';

let street;

beforeEach(async () => {
  street = await givenStreet();
  await openNewPoint(street);
  await locateByGps();
});

const pickFirstCircuit = async () => {
  await pick('Station', 'Station 1');
  await pick('Cabinet', 'Cabinet 1');
  await pick('Circuit', 'Circuit 1');
};

test('the next pole on a circuit takes six taps and no typing', async () => {
  await pickFirstCircuit();
  await savePoint(street);

  await tap('+ Point');
  await tap('Use GPS');
  await tap('Apply template');
  await tap('Main road');
  await tap('Last circuit');
  await tap('Save');

  await expectButton('+ Point');
  expect(await storedRecords(street.project, 'points')).toContainEqual(
    expect.objectContaining({ ...street.ids, status: 'complete' }),
  );
});

test('a template replaces the equipment, and leaves the number and the notes', async () => {
  await type('Pole number', 'N-9');
  await type('Height (m)', '12');
  await type('Notes', 'Leaning');

  await tap('Apply template');
  await tap('Main road');

  await expectValue('Height (m)', '8');
  await expectValue('Pole number', 'N-9');
  await expectValue('Notes', 'Leaning');
});

test('a draft says what it still lacks', async () => {
  await type('Height (m)', '8');

  await expectText('Draft: lacks light source, power and circuit');
});

test('a teammate’s new station can be picked, which clears the cabinet and circuit', async () => {
  await pickFirstCircuit();
  await givenCircuit(street.project, street.lead, 2);

  await pick('Station', 'Station 2');

  expect(await savePoint(street)).toMatchObject([
    { cabinetId: null, circuitId: null },
  ]);
});

test('a circuit that a teammate deletes is marked, and cannot be saved', async () => {
  await pickFirstCircuit();

  await street.circuit.ref.delete();
  await expectText('This circuit was deleted. Choose another.');
  await tap('Save');

  await expectText('Not saved. The circuit has been deleted.');
});

describe('a point’s photo', () => {
  beforeEach(async () => {
    street.phone.photoPicker.selection = [Buffer.from('pole')];
    await tap('Camera');
    await expectText('Sent when you save');
  });

  test('outlives a restart, and is sent once the point is saved', async () => {
    await restart(street.phone);

    await savePoint(street);

    await eventually(async () => {
      const [{ photoKey }] = await storedRecords(street.project, 'points');
      expect(String(street.phone.mediaStore.files.get(photoKey))).toBe('pole');
    });
  });

  test('that fails shows on its point, which is kept and names no file', async () => {
    street.phone.mediaStore.failing = true;

    await savePoint(street);
    await tap('Unnumbered pole, draft');

    await expectText(/^Failed\./);
    expect(await storedRecords(street.project, 'points')).toMatchObject([
      { photoKey: null },
    ]);
  });

  test('leaves the phone when its form is discarded', async () => {
    await tap('Back');
    await tap('Discard');

    await eventually(() => expect(street.phone.files.kept.size).toBe(0));
  });
});
