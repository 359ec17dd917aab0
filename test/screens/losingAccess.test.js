import { launchAs, openProjectAs, restart, storageOf } from '../support/app.js';
import {
  addMember,
  deactivate,
  givenRecord,
  givenSignInAccount,
  projectWithWorker,
  removeMember,
  suspend,
} from '../support/given.js';
import {
  expectButton,
  expectNoText,
  expectText,
  tap,
  tapTab,
} from '../support/hands.js';
import { eventually } from '../support/stored.js';

const workerInProject = async () => {
  const scene = await projectWithWorker();
  await givenRecord(scene.project, scene.lead, 'points', {
    address: '9 Secret Lane',
  });
  const phone = await openProjectAs(scene.worker, scene.project);
  await tapTab('List');
  await expectText('9 Secret Lane');
  await eventually(() => expect(storageOf(phone)).toContain('9 Secret Lane'));
  return { ...scene, phone };
};

describe.each([
  {
    loss: 'removal',
    says: 'No access',
    lose: ({ project, worker }) => removeMember(project, worker),
    regain: ({ project, worker }) => addMember(project, worker),
  },
  {
    loss: 'deactivation',
    says: 'Account deactivated',
    lose: ({ worker }) => deactivate(worker),
    regain: ({ worker }) => worker.ref.update({ active: true }),
  },
  {
    loss: 'suspension',
    says: 'Organisation suspended',
    lose: ({ organisation }) => suspend(organisation),
    regain: ({ organisation }) => organisation.ref.update({ status: 'active' }),
  },
])('on $loss', ({ says, lose, regain }) => {
  test(`the open screen gives way to “${says}”`, async () => {
    await lose(await workerInProject());

    await expectText(says);
    await expectNoText('9 Secret Lane');
  });

  test('the project’s lists leave the phone', async () => {
    const scene = await workerInProject();

    await lose(scene);

    await eventually(() =>
      expect(storageOf(scene.phone)).not.toMatch(/Secret Lane|Harbour Road/),
    );
  });

  test('the screen clears by itself when access returns', async () => {
    const scene = await workerInProject();
    await lose(scene);
    await expectText(says);

    await regain(scene);

    await expectText(scene.project.name);
  });
});

test('going offline does not let a deactivated person back in', async () => {
  const { worker, phone } = await workerInProject();
  await deactivate(worker);
  await expectText('Account deactivated');
  phone.connection.set(false);

  await restart(phone);

  await expectText('Account deactivated');
});

test('someone with no organisation sees why, and can sign out', async () => {
  await launchAs(await givenSignInAccount());
  await expectText('No organisation');

  await tap('Sign out');
  await tap('Sign out');

  await expectButton('Sign in');
});
