import { doc, getDoc } from 'firebase/firestore';
import { auth, db, serverTime, users } from '../../server/common/firebase.js';
import { callAs, clientOf, expectRefusal } from '../support/clients.js';
import { givenSignInAccount, givenTeam, newEmail } from '../support/given.js';
import { stored } from '../support/stored.js';

const invite = (lead, email, role = 'worker') =>
  callAs(lead, 'inviteTeammate', { email, displayName: 'New Worker', role });

test('an invitation makes an active person in the lead’s organisation', async () => {
  const { organisation, lead } = await givenTeam();
  const email = newEmail();

  const { userId } = await invite(lead, email);

  expect(await stored({ ref: users.doc(userId) })).toMatchObject({
    email,
    displayName: 'New Worker',
    role: 'worker',
    active: true,
    organisationId: organisation.id,
  });
});

test('spaces and capitals in the address make no difference', async () => {
  const { lead } = await givenTeam();
  const email = newEmail();

  const { userId } = await invite(lead, ` ${email.toUpperCase()} `);

  expect((await auth.getUser(userId)).email).toBe(email);
});

test('two invitations at once make one person who can sign in', async () => {
  const { lead } = await givenTeam();
  const email = newEmail();

  const [first, second] = await Promise.all([
    invite(lead, email),
    invite(lead, email),
  ]);

  expect(second).toEqual(first);
  expect((await auth.getUserByEmail(email)).uid).toBe(first.userId);
});

test('inviting a teammate again does not change their role', async () => {
  const { lead, worker } = await givenTeam();

  await invite(lead, worker.email, 'lead');

  expect((await stored(worker)).role).toBe('worker');
});

test('another organisation’s person is refused, and stays untouched', async () => {
  const { lead } = await givenTeam();
  const { worker: outsider } = await givenTeam();
  const before = await stored(outsider);

  await expectRefusal(invite(lead, outsider.email), 'already-exists');

  expect(await stored(outsider)).toEqual(before);
  expect((await auth.getUserByEmail(outsider.email)).uid).toBe(outsider.id);
});

test('a worker who renames their account to the invited address gains nothing', async () => {
  const { lead, worker } = await givenTeam();
  const email = newEmail();
  await auth.updateUser(worker.id, { email });

  await expectRefusal(invite(lead, email, 'lead'), 'already-exists');
});

describe('when a stranger registered the address beforehand', () => {
  test('their password opens nothing', async () => {
    const { lead } = await givenTeam();
    const stranger = await givenSignInAccount();

    await invite(lead, stranger.email);

    await expect(clientOf(stranger)).rejects.toMatchObject({
      code: 'auth/wrong-password',
    });
  });

  test('their token opens nothing', async () => {
    const { organisation, lead } = await givenTeam();
    const stranger = await givenSignInAccount();
    const client = await clientOf(stranger);

    await invite(lead, stranger.email, 'lead');

    await expectRefusal(invite(stranger, newEmail()), 'permission-denied');
    await expect(
      getDoc(doc(client.db, organisation.ref.path)),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

test('the 301st invitation in an hour is refused', async () => {
  const { organisation, lead } = await givenTeam();
  const batch = db.batch();
  for (let invited = 0; invited < 300; invited++) {
    batch.create(users.doc(), {
      organisationId: organisation.id,
      createdAt: serverTime(),
    });
  }
  await batch.commit();

  await expectRefusal(invite(lead, newEmail()), 'resource-exhausted');
});

test('text that is no address is refused', async () => {
  const { lead } = await givenTeam();

  await expectRefusal(invite(lead, 'worker at example'), 'invalid-argument');
});
