import '../support/listeners.js';
import { readFileSync } from 'node:fs';
import { handsOn, launchBrowser } from '../../dev/preview/browser.js';
import { startPreview } from '../../dev/preview/startPreview.js';
import { tablesIn } from '../support/exported.js';
import { givenTeam } from '../support/given.js';

const ANY_PORT = 0;
const FIRST_BUILD_MS = 360_000;

let preview, browser;

beforeAll(async () => {
  browser = await launchBrowser();
  preview = await startPreview(ANY_PORT);
}, FIRST_BUILD_MS);

afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

const phoneOf = async person => {
  const page = await browser.newPage();
  page.setDefaultTimeout(60_000);
  await page.goto(preview.url);
  const hands = handsOn(page);
  await hands.signIn(person);
  return hands;
};

const createProject = async (lead, workerEmail) => {
  await lead.tap('Create project');
  await lead.type('Name', 'North Avenue');
  await lead.type('Client', 'Town council');
  await lead.type('Add a member by e-mail', workerEmail);
  await lead.tap('Add member');
  await lead.see('First Worker');
  await lead.tap('Save');
};

const recordPoint = async worker => {
  await worker.tap(/North Avenue/);
  await worker.tap('+ Point');
  await worker.tap('Use GPS');
  await worker.see('±4 m');
  await worker.type('Pole number', 'N-1');
  await worker.type('Height (m)', '7,5');
  await worker.type('Power (W)', '70');
  await worker.tap('LED', 'radio');
  await worker.tap('Save');
  await worker.tap('List', 'tab');
  await worker.see('7.5 m · 70 W LED');
};

const correctPoint = async lead => {
  await lead.tap(/North Avenue/);
  await lead.tap(/Pole N-1/);
  await lead.type('Power (W)', '55');
  await lead.tap('Save');
};

const exportProject = async worker => {
  await worker.tap('Back');
  await worker.tap('Export', 'tab');
  const download = worker.page.waitForEvent('download');
  await worker.tap('Export and share');
  return tablesIn(readFileSync(await (await download).path()));
};

test('a point that a worker records and a lead corrects reaches the export', async () => {
  const team = await givenTeam();
  const lead = await phoneOf(team.lead);
  const worker = await phoneOf(team.worker);

  await createProject(lead, team.worker.email);
  await recordPoint(worker);
  await correctPoint(lead);
  await worker.see('55 W LED');
  const tables = await exportProject(worker);

  expect(tables['points.csv'].rows).toMatchObject([
    {
      poleNumber: 'N-1',
      poleHeightM: '7.5',
      luminairePowerW: '55',
      ownerId: team.worker.id,
      updatedBy: team.lead.id,
    },
  ]);
});
