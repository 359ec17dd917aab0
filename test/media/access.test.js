import { removeMember } from '../support/given.js';
import { MEMBERS, OWNER, sceneWith, verdicts } from '../support/personas.js';
import { ask, deleteFile, getLinks, head, patch, post } from './requests.js';
import {
  expectProblem,
  expectStored,
  filesOf,
  givenSlot,
  put,
  reservedPhoto,
  serverForThisFile,
} from './scene.js';

const server = serverForThisFile();

/** A photo that `prepare` dealt with while its owner had access, as the persona sees it. */
const photoFor = async (who, prepare) => {
  const { project, worker, owner, actor, organisation } = await sceneWith(who);
  const { status } = (await organisation.ref.get()).data();
  const photo = await givenSlot(project, worker);
  await organisation.ref.update({ status: 'active' });
  await prepare?.(server, photo);
  await organisation.ref.update({ status });
  await photo.ref.update({ ownerId: owner.id });
  return { ...photo, owner: actor };
};

const statusFor = (who, verdict, success) => {
  const refusal = who === 'someone signed out' ? 401 : 403;
  return verdict === 'can' ? success : refusal;
};

test.each(verdicts(OWNER))('%s %s start an upload', async (who, verdict) => {
  const photo = await photoFor(who);

  expect((await post(server, photo)).status).toBe(statusFor(who, verdict, 201));
  expect(filesOf(server, photo)).toHaveLength(verdict === 'can' ? 1 : 0);
});

test.each(verdicts(OWNER))(
  '%s %s ask how far an upload is',
  async (who, verdict) => {
    const photo = await photoFor(who, post);

    expect((await head(server, photo)).status).toBe(
      statusFor(who, verdict, 200),
    );
  },
);

test.each(verdicts(OWNER))('%s %s add to an upload', async (who, verdict) => {
  const photo = await photoFor(who, post);

  expect((await patch(server, photo, 0, 100)).status).toBe(
    statusFor(who, verdict, 204),
  );
});

test.each(verdicts(MEMBERS))('%s %s get links', async (who, verdict) => {
  const photo = await photoFor(who, put);

  expect((await getLinks(server, photo)).status).toBe(
    statusFor(who, verdict, 200),
  );
});

test.each(verdicts(MEMBERS))(
  '%s %s remove the files of a deleted photo',
  async (who, verdict) => {
    const photo = await photoFor(who, put);
    await photo.ref.delete();

    expect((await deleteFile(server, photo)).status).toBe(
      statusFor(who, verdict, 204),
    );
    expect(filesOf(server, photo)).toHaveLength(verdict === 'can' ? 0 : 2);
  },
);

test('a file cannot be removed while its record exists', async () => {
  const photo = await reservedPhoto();
  await put(server, photo);

  expect((await deleteFile(server, photo)).status).toBe(409);
  await expectStored(server, photo);
});

test.each(['GET', 'DELETE'])(
  'an upload’s address does not answer %s',
  async method => {
    const photo = await reservedPhoto();
    await put(server, photo);

    const { status } = await ask(
      photo.owner,
      method,
      `${server.url}/uploads/${photo.key}`,
    );

    expect(status).toBe(404);
  },
);

test('a member who is removed halfway cannot finish', async () => {
  const photo = await reservedPhoto();
  await post(server, photo, 1000);

  await removeMember(photo.project, photo.owner);

  await expectProblem(put(server, photo), 'permission-denied');
});

test.each(['GET', 'HEAD'])('anyone can %s the health check', async method => {
  expect((await fetch(`${server.url}/health`, { method })).status).toBe(204);
});

test('a person is slowed down after 1,200 requests in a minute', async () => {
  const photo = { ...(await reservedPhoto()), key: 'no-key' };
  const askOnce = async () => (await getLinks(server, photo)).status;
  const statuses = [];

  while (statuses.length < 1200) {
    statuses.push(...(await Promise.all(Array.from({ length: 20 }, askOnce))));
  }

  expect(statuses).not.toContain(429);
  expect(await askOnce()).toBe(429);
});
