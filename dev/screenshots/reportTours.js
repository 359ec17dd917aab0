import { localUrl } from '../local.js';

const FIRESTORE = `${localUrl('firestore')}/**`;

export const reports = async ({ tap, see, shot, signIn }, team) => {
  await signIn(team.worker);
  await tap('Resources', 'tab');
  await tap(/^Project: /);
  await shot('pick-project');
  await tap(/^Foundry House/);
  await see('Annex board');
  await shot('resources');
  await tap(/^Project: /);
  await tap(/^Long offices/);
  await see('Exit sign of');
  await shot('resources-long');
  await tap('Export', 'tab');
  await tap(/^Project: /);
  await tap(/^Alderwick/);
  await shot('export');
};

export const trouble = async (
  { page, tap, type, see, shot, signIn, setOnline },
  team,
) => {
  await signIn(team.worker);
  await see('Foundry House');
  await page.route(FIRESTORE, route => route.abort());
  await tap(/^Foundry House/);
  await shot('loading');
  await setOnline(false);
  await shot('never-loaded');
  await tap('+ Building');
  await type('Name', 'Annex');
  await shot('form-offline');
  await setOnline(true);
  await tap('Save');
  await see('Retry');
  await shot('save-failed');
  await tap('Back');
  await tap('Discard');
  await tap('Back');
  await tap('Export', 'tab');
  await tap('Export and share');
  await see('Nothing was exported');
  await shot('export-failed');
};
