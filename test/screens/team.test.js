import { confirmPasswordReset } from 'firebase/auth';
import { launchAs, signIn, signOut } from '../support/app.js';
import { clientOf } from '../support/clients.js';
import { deactivate, givenTeam, newEmail } from '../support/given.js';
import {
  expectButton,
  expectNoText,
  expectText,
  tap,
  tapTab,
  type,
} from '../support/hands.js';
import { passwordMailsTo } from '../support/mailbox.js';
import { stored } from '../support/stored.js';

const leadInTeam = async () => {
  const team = await givenTeam();
  await launchAs(team.lead);
  await tapTab('Settings');
  await tap('Team');
  await expectText('First Worker');
  return team;
};

const invite = async email => {
  await tap('Invite');
  await type('Name', 'New Worker');
  await type('E-mail', email);
  await tap('Send invitation');
};

test('an invited person sets a password from the e-mail, and signs in', async () => {
  const login = { email: newEmail(), password: 'their-own-choice' };
  await leadInTeam();

  await invite(login.email);
  await expectButton('New Worker');
  const [{ oobCode }] = await passwordMailsTo(login.email);
  await confirmPasswordReset(
    (await clientOf({})).auth,
    oobCode,
    login.password,
  );
  await tap('Back');
  await signOut();
  await signIn(login);

  await expectText('Ask your lead for access');
});

test('inviting a deactivated teammate points to reactivating them', async () => {
  const { worker } = await leadInTeam();
  await deactivate(worker);
  await expectText('Deactivated');

  await invite(worker.email);

  await expectText(/is already in the team/);
});

test('the password e-mail can be sent again', async () => {
  const { worker } = await leadInTeam();

  await tap('First Worker');
  await tap('Send password e-mail');

  await expectText(`E-mail sent to ${worker.email}`);
  expect(await passwordMailsTo(worker.email)).toHaveLength(1);
});

test('a worker can be made a lead', async () => {
  const { worker } = await leadInTeam();

  await tap('First Worker');
  await tap('Make a lead');
  await tap('Change role');

  await expectButton('Make a worker');
  expect((await stored(worker)).role).toBe('lead');
});

test('deactivating says who takes over the person’s projects', async () => {
  const { worker } = await leadInTeam();
  await tap('First Worker');

  await tap('Deactivate');
  await expectText(/you become a lead of that project/);
  await tap('Deactivate');

  await expectButton('Reactivate');
  expect((await stored(worker)).active).toBe(false);
});

test('the last lead is told why they cannot step down', async () => {
  await leadInTeam();

  await tap('First Lead');
  await tap('Make a worker');
  await tap('Change role');

  await expectText(/The organisation needs an active lead/);
});

test('a lead who is demoted loses the open Team screen', async () => {
  const { lead } = await leadInTeam();

  await lead.ref.update({ role: 'worker' });

  await expectText('No access');
});

test('a worker is not offered the Team screen', async () => {
  const { worker } = await givenTeam();
  await launchAs(worker);

  await tapTab('Settings');

  await expectText(worker.email);
  await expectNoText('Team');
});
