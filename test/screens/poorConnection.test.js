import { getApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { HOST, PORTS } from '../../dev/local.js';
import {
  launchAs,
  openProjectAs,
  restart,
  storageOf,
  walkToRoom,
} from '../support/app.js';
import { droppingPort, silentPort } from '../support/brokenServer.js';
import { officeWithRoom } from '../support/given.js';
import {
  expectButton,
  expectText,
  expectValue,
  tap,
  type,
} from '../support/hands.js';
import { eventually } from '../support/stored.js';
import {
  givenStreet,
  locateByGps,
  openNewPoint,
  savePoint,
} from '../support/street.js';

const sendCallsTo = (phone, port) =>
  connectFunctionsEmulator(getFunctions(getApp(phone.name)), HOST, port);

const leadRenamingBuilding = async () => {
  const { project, lead } = await officeWithRoom();
  const phone = await openProjectAs(lead, project);
  await tap('Edit Main building');
  await type('Name', 'Annex');
  return phone;
};

test('saving stops under the banner, and works again when the connection is back', async () => {
  const phone = await leadRenamingBuilding();

  phone.connection.set(false);
  await expectText('Offline. Saving is paused.');
  await expectButton('Save', { disabled: true });
  phone.connection.set(true);
  await tap('Save');

  await expectButton('Edit Annex');
});

test('a timeout leaves the form whole, with Retry', async () => {
  const phone = await leadRenamingBuilding();
  sendCallsTo(phone, await silentPort());

  await tap('Save');
  await expectButton('Retry');
  await expectValue('Name', 'Annex');
  sendCallsTo(phone, PORTS.functions);
  await tap('Retry');

  await expectButton('Edit Annex');
});

test('leaving a changed form asks first', async () => {
  await leadRenamingBuilding();

  await tap('Back');
  await tap('Keep editing');

  await expectValue('Name', 'Annex');
});

test('input that was discarded does not come back', async () => {
  await leadRenamingBuilding();
  await tap('Back');
  await tap('Discard');

  await tap('Edit Main building');

  await expectValue('Name', 'Main building');
});

test('a project that was opened can be walked through after an offline restart', async () => {
  const scene = await officeWithRoom();
  await scene.add('lamps', { roomId: scene.room.id, type: 'Bulkhead' });
  const phone = await openProjectAs(scene.worker, scene.project);
  for (const name of ['Main building', 'Ground floor', 'Room 1', 'Bulkhead']) {
    await eventually(() => expect(storageOf(phone)).toContain(name));
  }
  phone.connection.set(false);

  await restart(phone);
  await walkToRoom(scene);

  await expectText('1 × Bulkhead');
});

test('a list that was never loaded does not pose as an empty one', async () => {
  const { project, worker } = await officeWithRoom();
  const phone = await launchAs(worker);
  await expectText(project.name);
  phone.connection.set(false);

  await tap(project.name);

  await expectText('Not on this phone yet');
});

test('with the address index out of reach, a typed address is saved', async () => {
  const street = await givenStreet();
  await openNewPoint(street);
  sendCallsTo(street.phone, await droppingPort());

  await locateByGps();
  await expectText('The address could not be looked up. Type it instead.');
  await type('Address', '1 Quay');

  expect(await savePoint(street)).toMatchObject([{ address: '1 Quay' }]);
});
