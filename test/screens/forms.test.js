import { fireEvent } from '@testing-library/react-native/pure';
import { serverTime } from '../../server/common/firebase.js';
import { openProjectAs, restart } from '../support/app.js';
import { officeWithRoom } from '../support/given.js';
import {
  expectButton,
  expectText,
  expectValue,
  tap,
  type,
} from '../support/hands.js';
import { expectStoredSoon, stored, storedRecords } from '../support/stored.js';

// Every form runs on the same editor, so a building's stands for them all.

const renamingBuilding = async (who = 'worker') => {
  const scene = await officeWithRoom();
  const phone = await openProjectAs(scene[who], scene.project);
  await tap('Edit Main building');
  await type('Name', 'Mine');
  return { ...scene, phone };
};

const renameMeanwhile = building =>
  building.ref.update({ name: 'Theirs', updatedAt: serverTime() });

describe.each([
  ['one’s own record', 'worker'],
  ['a teammate’s record', 'lead'],
])('editing %s', (_, who) => {
  test('a conflict can be overwritten', async () => {
    const { building } = await renamingBuilding(who);
    await renameMeanwhile(building);

    await tap('Save');
    await tap('Overwrite');

    await expectStoredSoon(building, { name: 'Mine' });
  });

  test('a conflict can be reloaded, after which a save goes through', async () => {
    const { building } = await renamingBuilding(who);
    await renameMeanwhile(building);

    await tap('Save');
    await tap('Reload');
    await expectValue('Name', 'Theirs');
    await type('Name', 'Ours');
    await tap('Save');

    await expectButton('Edit Ours');
  });

  test('a delete meanwhile is told, the input stays, and the record stays gone', async () => {
    const { building } = await renamingBuilding(who);
    await building.ref.delete();

    await tap('Save');

    await expectText('Not saved. This building has been deleted.');
    await expectValue('Name', 'Mine');
    expect(await stored(building)).toBeUndefined();
  });
});

test('Save tapped twice makes one record', async () => {
  const { project, worker } = await officeWithRoom();
  await openProjectAs(worker, project);
  await tap('+ Building');
  await type('Name', 'Annex');
  const save = await expectButton('Save');

  fireEvent.press(save);
  fireEvent.press(save);

  await expectButton('Edit Annex');
  expect(await storedRecords(project, 'buildings')).toHaveLength(2);
});

test('after the app is killed, the form comes back as it was typed', async () => {
  const { phone } = await renamingBuilding();

  await restart(phone);

  await expectValue('Name', 'Mine');
});

test('a form that came back still notices what was saved meanwhile', async () => {
  const { phone, building } = await renamingBuilding();
  await renameMeanwhile(building);
  await restart(phone);

  await tap('Save');

  await expectText('Overwrite or reload?');
});
