import { createFakeMediaStore } from '../../dev/standIns/mediaStore.js';
import { newJpeg } from './pictures.js';
import {
  download,
  expectProblem,
  reservedPhoto,
  serverForThisFile,
  storeOf,
} from './scene.js';

const server = serverForThisFile();

const inMemory = async () => {
  const store = createFakeMediaStore();
  const key = 'project/photo.jpg';
  return {
    store,
    key,
    file: await newJpeg(),
    contents: async () => store.files.get(key),
    deleteRecord: async () => {},
  };
};

const real = async () => {
  const { owner, key, file, ref } = await reservedPhoto();
  const store = await storeOf(owner, server);
  return {
    store,
    key,
    file,
    contents: async () => download((await store.url(key)).url),
    deleteRecord: () => ref.delete(),
  };
};

describe.each([
  ['the MediaStore in memory', inMemory],
  ['the real MediaStore', real],
])('%s', (name, arrange) => {
  test('holds the very bytes that were put', async () => {
    const { store, key, file, contents } = await arrange();

    await store.put(key, file);

    expect((await contents()).equals(file)).toBe(true);
  });

  test('reports progress that rises from 0, and reaches 1 only at the end', async () => {
    const { store, key, file } = await arrange();
    const steps = [];

    await store.put(key, file, step => steps.push(step));

    expect(steps).toEqual(steps.toSorted((a, b) => a - b));
    expect([steps[0], steps.indexOf(1)]).toEqual([0, steps.length - 1]);
    expect(new Set(steps).size).toBeGreaterThan(2);
  });

  test('never replaces a finished file', async () => {
    const { store, key, file, contents } = await arrange();
    await store.put(key, file);

    await store.put(key, await newJpeg(), null, null, { isFirstTry: true });

    expect((await contents()).equals(file)).toBe(true);
  });

  test('takes two puts of one photo at once', async () => {
    const { store, key, file, contents } = await arrange();

    await Promise.all([store.put(key, file), store.put(key, file)]);

    expect((await contents()).equals(file)).toBe(true);
  });

  test('gives one address for a photo and another for its thumbnail', async () => {
    const { store, key, file } = await arrange();
    await store.put(key, file);

    const links = await store.url(key);

    expect(links).toEqual({
      url: expect.any(String),
      thumbnailUrl: expect.any(String),
    });
    expect(links.url).not.toBe(links.thumbnailUrl);
  });

  test('has no address for a photo until it is put', async () => {
    const { store, key, file } = await arrange();
    await expectProblem(store.url(key), 'not-found');

    await store.put(key, file);

    await expect(store.url(key)).resolves.toHaveProperty('url');
  });

  test('has no address for a removed photo', async () => {
    const { store, key, file, deleteRecord } = await arrange();
    await store.put(key, file);
    await store.url(key);
    await deleteRecord();

    await store.remove(key);

    await expectProblem(store.url(key), 'not-found');
  });

  test('removes a photo that it never had without complaint', async () => {
    const { store, key, deleteRecord } = await arrange();
    await deleteRecord();

    await expect(store.remove(key)).resolves.toBeUndefined();
  });

  test('stores nothing for a put that was cancelled before it began', async () => {
    const { store, key, file } = await arrange();

    await expectProblem(
      store.put(key, file, null, AbortSignal.abort()),
      'cancelled',
    );

    await expectProblem(store.url(key), 'not-found');
  });

  test('finishes a put that was cancelled on its way when it is made again', async () => {
    const { store, key, file, contents } = await arrange();
    const controller = new AbortController();
    const cancel = progress => progress > 0 && controller.abort();
    await expectProblem(
      store.put(key, file, cancel, controller.signal),
      'cancelled',
    );

    await store.put(key, file);

    expect((await contents()).equals(file)).toBe(true);
  });
});

test('the MediaStore in memory fails a put on its way once it is set to', async () => {
  const { store, key, file } = await inMemory();

  const putting = store.put(key, file, progress => {
    store.failing = progress > 0.5;
  });

  await expectProblem(putting, 'unavailable');
  expect(store.files.size).toBe(0);
});
