import { confirmPasswordReset } from 'firebase/auth';
import { organisations } from '../../server/common/firebase.js';
import { runAdmin } from '../support/admin.js';
import { callAs, clientOf } from '../support/clients.js';
import {
  givenOrganisation,
  givenTeam,
  newEmail,
  suspend,
} from '../support/given.js';
import { stored } from '../support/stored.js';

const create = (name, email) =>
  runAdmin([
    'create-organisation',
    '--name',
    name,
    '--lead-email',
    email,
    '--lead-name',
    'First Lead',
  ]);

test('the first lead sets a password by the printed link, and can work', async () => {
  const lead = { email: newEmail(), password: 'chosen-by-the-lead' };
  const { stdout } = await create('Brightway', lead.email);
  const link = new URL(stdout.match(/http\S+/)[0]);

  const { auth } = await clientOf({ id: 'nobody' });
  await confirmPasswordReset(
    auth,
    link.searchParams.get('oobCode'),
    lead.password,
  );

  const found = await callAs(lead, 'findTeammate', { email: lead.email });
  expect(found.displayName).toBe('First Lead');
});

test('no organisation is made for a lead who already has one', async () => {
  const { lead } = await givenTeam();

  const { stderr } = await create(`Second of ${lead.id}`, lead.email);

  expect(stderr).toContain('already belongs to another Lampwalk account');
  const made = await organisations
    .where('name', '==', `Second of ${lead.id}`)
    .get();
  expect(made.empty).toBe(true);
});

test('the list gives each organisation’s id, status and name', async () => {
  const organisation = await givenOrganisation();

  const { stdout } = await runAdmin(['list-organisations']);

  expect(stdout).toMatch(new RegExp(`${organisation.id} +active +Brightway`));
});

test('an organisation can be suspended', async () => {
  const organisation = await givenOrganisation();

  await runAdmin(['suspend-organisation', organisation.id]);

  expect((await stored(organisation)).status).toBe('suspended');
});

test('a suspended organisation can be activated', async () => {
  const organisation = await givenOrganisation();
  await suspend(organisation);

  await runAdmin(['activate-organisation', organisation.id]);

  expect((await stored(organisation)).status).toBe('active');
});

test('an unknown organisation is an error', async () => {
  expect(await runAdmin(['suspend-organisation', 'unknown'])).toMatchObject({
    failed: true,
    stderr: 'No organisation has the id unknown.\n',
  });
});

test('a missing project is named', async () => {
  const { stderr } = await runAdmin(['list-organisations'], {
    GCLOUD_PROJECT: '',
  });

  expect(stderr).toContain('Set GCLOUD_PROJECT');
});
