import { launchAs, newPhone } from '../support/app.js';
import {
  givenProject,
  givenTeam,
  projectWithWorker,
} from '../support/given.js';
import {
  choose,
  expectButton,
  expectNoText,
  expectText,
  tap,
  type,
} from '../support/hands.js';

test('check 1: signing in without a connection says so, and stays on Sign-in', async () => {
  const { worker } = await givenTeam();
  const phone = newPhone();
  phone.connection.set(false);

  await launchAs(worker, phone);

  await expectText('No connection. Sign-in needs internet.');
  await expectButton('Sign in');
});

test('check 2: a worker sees only their project, and a link to another shows “No access”', async () => {
  const { organisation, lead, worker } = await projectWithWorker({
    name: 'Project P1',
  });
  const other = await givenProject(organisation, lead, { name: 'Project P2' });

  const phone = await launchAs(worker);
  await expectText('Project P1');
  await expectNoText('Project P2');

  phone.links.open(`lampwalk://projects/${other.id}`);
  await expectText('No access');
});

test('check 3: a lead’s new street project is listed with 0 points', async () => {
  const { lead } = await givenTeam();
  await launchAs(lead);
  await expectText('No projects yet');

  await tap('Create project');
  await type('Name', 'North Avenue');
  await type('Client', 'Town council');
  await choose('Street');
  await tap('Save');

  await expectButton('North Avenue');
  await expectText('Street · 0 points');
});
