import { once } from 'node:events';
import { createServer } from 'node:http';
import { build } from 'esbuild';
import { launchBrowser } from '../../dev/preview/browser.js';
import { afterThisTest } from '../support/cleanUp.js';
import { clientOf } from '../support/clients.js';
import { post } from './requests.js';
import {
  expectStored,
  filesOf,
  reservedPhoto,
  serverForThisFile,
} from './scene.js';

// A phone runs the same build of tus as a browser, and Node runs another.

const server = serverForThisFile();

const pageOfAnotherOrigin = async () => {
  const site = createServer((request, response) => response.end('Lampwalk'));
  await once(site.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => site.close());
  const browser = await launchBrowser();
  afterThisTest(() => browser.close());
  const page = await browser.newPage();
  await page.goto(`http://127.0.0.1:${site.address().port}`);
  const { outputFiles } = await build({
    entryPoints: ['src/api/media/createMediaStore.js'],
    bundle: true,
    globalName: 'media',
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
  return page;
};

/** Runs `job({ store, key, blob })` in a page, where Babel’s `async` helper is absent. */
const inBrowser = async ({ owner, key, file }, job) => {
  const page = await pageOfAnotherOrigin();
  const token = await (await clientOf(owner)).auth.currentUser.getIdToken();
  const scene = await page.evaluateHandle(
    given => {
      const currentUser = {
        uid: 'owner',
        getIdToken: () => Promise.resolve(given.token),
      };
      const auth = { currentUser, authStateReady: () => {} };
      return {
        store: globalThis.media.createMediaStore({
          firebase: { auth },
          baseUrl: given.baseUrl,
        }),
        key: given.key,
        blob: new Blob([new Uint8Array(given.bytes)], { type: 'image/jpeg' }),
      };
    },
    { token, key, baseUrl: server.url, bytes: [...file] },
  );
  return scene.evaluate(job);
};

test('a file named by its uri is sent, as on a phone', async () => {
  const photo = await reservedPhoto();

  await inBrowser(photo, ({ store, key, blob }) => {
    Object.defineProperty(navigator, 'product', { value: 'ReactNative' });
    return store.put(key, { uri: URL.createObjectURL(blob) });
  });

  await expectStored(server, photo);
});

test('a page of another origin resumes an upload, and gets its link', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 5000);

  const { url } = await inBrowser(photo, ({ store, key, blob }) =>
    store.put(key, blob).then(() => store.url(key)),
  );

  expect(url).toContain(photo.key);
  await expectStored(server, photo);
});

test('a page of another origin learns why it was refused', async () => {
  const photo = await reservedPhoto();
  await photo.ref.delete();

  const code = await inBrowser(photo, ({ store, key, blob }) =>
    store.put(key, blob).catch(problem => problem.code),
  );

  expect(code).toBe('not-found');
});

test('a page of another origin removes a file', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 5000);
  await photo.ref.delete();

  await inBrowser(photo, ({ store, key }) => store.remove(key));

  expect(filesOf(server, photo)).toEqual([]);
});
