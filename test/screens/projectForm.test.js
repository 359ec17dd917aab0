import { launchAs, openProjectAs } from '../support/app.js';
import { callAs } from '../support/clients.js';
import {
  givenPerson,
  givenTeam,
  newEmail,
  projectWithWorker,
} from '../support/given.js';
import {
  choose,
  expectNoText,
  expectText,
  tap,
  type,
} from '../support/hands.js';
import { storedRoles } from '../support/stored.js';

const leadEditingProject = async () => {
  const scene = await projectWithWorker();
  await openProjectAs(scene.lead, scene.project);
  await tap('Edit project');
  await expectText(scene.worker.email);
  return scene;
};

const saveAndReturn = async () => {
  await tap('Save');
  await expectText('Create project');
};

test('a short name and a missing client are named at their fields', async () => {
  await launchAs((await givenTeam()).lead);
  await tap('Create project');

  await type('Name', 'NA');
  await tap('Save');

  await expectText('Name must be 3–80 characters');
  await expectText('Client is required');
});

test('a member is found by e-mail and given a role', async () => {
  const { organisation, project } = await leadEditingProject();
  const colleague = await givenPerson(organisation, 'worker', 'Colleague');

  await type('Add a member by e-mail', ` ${colleague.email.toUpperCase()} `);
  await tap('Add member');
  await expectText('Colleague');
  await choose('Lead');
  await saveAndReturn();

  expect((await storedRoles(project))[colleague.id]).toBe('lead');
});

test('a member can be removed', async () => {
  const { project, lead } = await leadEditingProject();

  await tap('Remove First Worker');
  await saveAndReturn();

  expect(await storedRoles(project)).toEqual({ [lead.id]: 'lead' });
});

test('an unknown address says how to invite the person', async () => {
  await leadEditingProject();

  await type('Add a member by e-mail', newEmail());
  await tap('Add member');

  await expectText(/Nobody in your organisation has that address/);
});

test('an address that was typed but not added stops the save', async () => {
  await leadEditingProject();

  await type('Add a member by e-mail', newEmail());
  await tap('Save');

  await expectText('Tap “Add member”, or clear this field');
});

test('a member removed by another lead meanwhile raises the conflict prompt', async () => {
  const { project, lead, worker } = await leadEditingProject();
  const { id: projectId, name, client } = project;
  const members = [{ userId: lead.id, role: 'lead' }];
  await callAs(lead, 'saveProject', {
    projectId,
    name,
    client,
    type: 'street',
    members,
  });

  await tap('Save');
  await tap('Reload');

  await expectNoText(worker.email);
  expect(await storedRoles(project)).toEqual({ [lead.id]: 'lead' });
});
