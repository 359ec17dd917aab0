import { rm } from 'node:fs/promises';
import { Argument, program } from 'commander';
import {
  answers,
  startOrShareEmulators,
  withoutTriggers,
} from '../backEnd/emulators.js';
import { startMediaServer } from '../backEnd/mediaServer.js';
import { stopProcesses } from '../backEnd/startProcess.js';
import { PORTS, localUrl } from '../local.js';
import { handsOn, launchBrowser } from '../preview/browser.js';
import { startPreview } from '../preview/startPreview.js';
import * as accessTours from './accessTours.js';
import * as officeTours from './officeTours.js';
import * as reportTours from './reportTours.js';
import { setStage } from './stage.js';
import * as streetTours from './streetTours.js';

const FOLDER = 'build/screenshots';
const SIZES = {
  phone: { width: 360, height: 640 },
  tablet: { width: 1024, height: 768 },
};
const TOURS = {
  ...accessTours,
  ...streetTours,
  ...officeTours,
  ...reportTours,
};
const SETTLE_MS = 400;

const guideFor = (page, prefix) => {
  const hands = handsOn(page);
  let taken = 0;
  return {
    ...hands,
    setOnline: online =>
      page.evaluate(to => window.phone.connection.set(to), online),
    open: async (person, project) => {
      await hands.signIn(person);
      await hands.type('Search by name or client', project);
      await hands.tap(new RegExp(`^${project}`));
    },
    shot: async name => {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: `${prefix}-${++taken}-${name.toLowerCase()}.png`,
      });
    },
  };
};

const takeTours = async (browser, url, { size, colorScheme, team }) => {
  const folder = `${FOLDER}/${size}-${colorScheme}`;
  await rm(folder, { recursive: true, force: true });
  for (const [name, tour] of Object.entries(TOURS)) {
    const page = await browser.newPage({
      viewport: SIZES[size],
      colorScheme,
      deviceScaleFactor: 2,
      hasTouch: true,
    });
    page.setDefaultTimeout(60_000);
    await page.goto(url);
    const guide = guideFor(page, `${folder}/${name}`);
    await tour(guide, team);
    // The emulator would go on serving a closed page's listeners, ever slower.
    await guide.setOnline(false);
    await page.close();
  }
  console.log(`Wrote ${folder}`);
};

const { args } = program
  .name('npm run screenshots --')
  .addArgument(
    new Argument('[size]', 'both, if left out').choices(Object.keys(SIZES)),
  )
  .parse();
const sizes = args.length > 0 ? args : Object.keys(SIZES);

const browser = await launchBrowser();
try {
  const [preview] = await Promise.all([
    startPreview(0),
    startOrShareEmulators(),
  ]);
  if (!(await answers(`${localUrl('media')}/health`))) {
    await startMediaServer({ port: PORTS.media });
  }

  for (const size of sizes) {
    for (const colorScheme of ['light', 'dark']) {
      await takeTours(browser, preview.url, {
        size,
        colorScheme,
        team: await withoutTriggers(setStage),
      });
    }
  }
} finally {
  await browser.close();
  await stopProcesses();
}
