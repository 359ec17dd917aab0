export const signingIn = async (
  { tap, see, shot, signIn, setOnline },
  team,
) => {
  await see('Forgot password');
  await shot('form');
  await tap('Sign in');
  await shot('fields-missing');
  await signIn({ ...team.lead, password: 'wrong' });
  await see('auth/');
  await shot('refused');
  await setOnline(false);
  await tap('Sign in');
  await shot('offline');
  await setOnline(true);
  await signIn(team.uninvited);
  await see('No organisation');
  await shot('no-organisation');
};

export const newcomer = async ({ page, tap, see, shot, signIn }, team) => {
  await signIn(team.newcomer);
  await see('No projects yet');
  await shot('projects');
  await tap('Resources', 'tab');
  await shot('resources');
  await tap('Export', 'tab');
  await shot('export');
  await page.evaluate(() =>
    window.phone.links.open('lampwalk://projects/other'),
  );
  await shot('no-access');
  await team.newcomer.ref.update({ active: false });
  await see('Account deactivated');
  await shot('deactivated');
};

export const leading = async ({ tap, type, see, shot, signIn }, team) => {
  await signIn(team.lead);
  await see('Foundry House');
  await shot('projects');
  await tap('Create project');
  await tap('Save');
  await shot('new-project-errors');
  await tap('Back');
  await tap(/^Long streets/);
  await tap('Edit project');
  await type('Add a member by e-mail', 'nobody@example.com');
  await tap('Add member');
  await see('Nobody in your organisation');
  await shot('members');
  await tap('Back');
  await shot('discard');
  await tap('Discard');
  await tap('Back');
  await tap('Settings', 'tab');
  await shot('settings');
  await tap(/^Team/);
  await see('Test Newcomer');
  await shot('team');
  await tap('Invite');
  await shot('invite');
  await tap('Back');
  await tap(/^Test Worker/);
  await shot('teammate');
  await tap('Deactivate');
  await shot('deactivate');
};
