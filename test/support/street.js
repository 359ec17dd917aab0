import { storeAddresses } from '../../server/admin/loadAddresses.js';
import { newSpot } from './addresses.js';
import { newPhone, openProjectAs } from './app.js';
import { givenCircuit, givenRecord, projectWithWorker } from './given.js';
import { expectButton, expectText, tap } from './hands.js';
import { storedRecords } from './stored.js';

/** A street project with a circuit and a template, and a phone at 7 Mill Lane. */
export const givenStreet = async () => {
  const scene = await projectWithWorker();
  const add = (kind, values) =>
    givenRecord(scene.project, scene.worker, kind, values);
  const network = await givenCircuit(scene.project, scene.worker);
  const template = await add('templates');
  const spot = newSpot();
  await storeAddresses([{ address: '7 Mill Lane', ...spot }]);
  const phone = newPhone();
  phone.location.position = { ...spot, accuracyM: 4 };
  return { ...scene, ...network, template, spot, phone, add };
};

export const openStreet = (street, person = street.worker) =>
  openProjectAs(person, street.project, street.phone);

export const openNewPoint = async street => {
  await openStreet(street);
  await expectText(/^\d+ points? · /);
  await tap('+ Point');
  await expectText('New point');
};

export const locateByGps = async () => {
  await tap('Use GPS');
  await expectText(/GPS ±/);
};

export const formMap = ({ phone }) => phone.MapView.open.at(-1);

/** Taps Save, waits for the project's screen, and resolves to the stored points. */
export const savePoint = async ({ project }) => {
  await tap('Save');
  await expectButton('+ Point');
  return storedRecords(project, 'points');
};
