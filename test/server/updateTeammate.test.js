import { callAs, expectRefusal } from '../support/clients.js';
import {
  addMember,
  deactivate,
  givenPerson,
  givenTeam,
  projectWithWorker,
} from '../support/given.js';
import { stored, storedRoles } from '../support/stored.js';

const update = (lead, person, change) =>
  callAs(lead, 'updateTeammate', { userId: person.id, ...change });

test('a lead changes a teammate’s role', async () => {
  const { lead, worker } = await givenTeam();

  await update(lead, worker, { role: 'lead' });

  expect((await stored(worker)).role).toBe('lead');
});

test('a lead reactivates a teammate', async () => {
  const { lead, worker } = await givenTeam();
  await deactivate(worker);

  await update(lead, worker, { active: true });

  expect((await stored(worker)).active).toBe(true);
});

test('a teammate cannot be moved to another organisation', async () => {
  const { organisation, lead, worker } = await givenTeam();

  await update(lead, worker, { active: true, organisationId: 'another' });

  expect((await stored(worker)).organisationId).toBe(organisation.id);
});

test.each([{ role: 'worker' }, { active: false }])(
  'the last active lead cannot be set to %j',
  async change => {
    const { organisation, lead } = await givenTeam();
    await deactivate(await givenPerson(organisation, 'lead'));

    await expectRefusal(update(lead, lead, change), 'failed-precondition');
  },
);

test('of two leads who demote each other at once, one stays a lead', async () => {
  const { organisation, lead } = await givenTeam();
  const rival = await givenPerson(organisation, 'lead');

  await Promise.allSettled([
    update(lead, rival, { role: 'worker' }),
    update(rival, lead, { role: 'worker' }),
  ]);

  const roles = [(await stored(lead)).role, (await stored(rival)).role];
  expect(roles.sort()).toEqual(['lead', 'worker']);
});

describe('deactivating a project’s lead', () => {
  test('hands the project to whoever does it, if no active lead is left', async () => {
    const { organisation, project, lead, worker } = await projectWithWorker();
    await addMember(project, worker, 'lead');
    await deactivate(worker);
    const manager = await givenPerson(organisation, 'lead');

    await update(manager, lead, { active: false });

    expect((await storedRoles(project))[manager.id]).toBe('lead');
  });

  test('gives no way into a project that has another active lead', async () => {
    const { organisation, project, lead, worker } = await projectWithWorker();
    await addMember(project, worker, 'lead');
    const manager = await givenPerson(organisation, 'lead');

    await update(manager, lead, { active: false });

    expect(await storedRoles(project)).not.toHaveProperty([manager.id]);
  });

  test('is refused to that lead themselves, as nobody would take over', async () => {
    const { organisation, lead } = await projectWithWorker();
    await givenPerson(organisation, 'lead');

    await expectRefusal(
      update(lead, lead, { active: false }),
      'failed-precondition',
    );
  });
});
