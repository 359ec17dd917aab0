import { launchAs } from '../support/app.js';
import {
  givenProject,
  officeWithRoom,
  projectWithWorker,
} from '../support/given.js';
import { expectText, pick, tapTab } from '../support/hands.js';

test('the filter picks the project', async () => {
  const { organisation, lead, room, add } = await officeWithRoom();
  await add('lamps', { roomId: room.id });
  await givenProject(organisation, lead, {
    type: 'office',
    name: 'Empty depot',
  });
  await launchAs(lead);
  await tapTab('Resources');

  await pick('Project', 'Empty depot');
  await expectText('No lamps yet');
  await pick('Project', 'Head office');

  await expectText('Unassigned');
});

test('street projects are left out', async () => {
  await launchAs((await projectWithWorker()).worker);

  await tapTab('Resources');

  await expectText('No office projects');
});
