import { randomUUID } from 'node:crypto';
import { callAs, clientOf, expectRefusal } from '../support/clients.js';
import {
  deactivate,
  givenRecord,
  newEmail,
  projectWithWorker,
  removeMember,
  suspend,
} from '../support/given.js';
import {
  ACTIVE_PEOPLE,
  MEMBERS,
  ORGANISATION_LEADS,
  sceneWith,
  verdicts,
} from '../support/personas.js';
import { sampleValues } from '../support/sampleValues.js';

const ANY_LEAD = [...ORGANISATION_LEADS, 'another organisation’s lead'];

const projectInput = (projectId, actor) => ({
  projectId,
  name: 'North Avenue',
  client: 'Town council',
  jobNumber: null,
  type: 'street',
  members: [{ userId: actor.id, role: 'lead' }],
  seenEditedAt: null,
});

const pointInput = async ({ project, owner }) => ({
  projectId: project.id,
  kind: 'points',
  id: (await givenRecord(project, owner, 'points')).id,
});

const correction = async scene => ({
  ...(await pointInput(scene)),
  values: { ...sampleValues.points, notes: 'Corrected' },
  seenUpdatedAt: null,
});

const CALLS = [
  {
    name: 'inviteTeammate',
    allowed: ANY_LEAD,
    input: () => ({ email: newEmail(), displayName: 'New', role: 'worker' }),
  },
  {
    name: 'updateTeammate',
    allowed: ORGANISATION_LEADS,
    input: ({ worker }) => ({ userId: worker.id, role: 'lead' }),
  },
  {
    name: 'findTeammate',
    allowed: [...ANY_LEAD, 'a project lead'],
    input: ({ actor, worker }) => ({ email: actor.email ?? worker.email }),
  },
  {
    name: 'saveProject',
    purpose: 'to create a project',
    allowed: ANY_LEAD,
    input: ({ actor }) => projectInput(randomUUID(), actor),
  },
  {
    name: 'saveProject',
    purpose: 'to change the project',
    allowed: ['a project lead'],
    input: ({ project, actor }) => projectInput(project.id, actor),
  },
  { name: 'correctRecord', allowed: MEMBERS, input: correction },
  {
    name: 'reverseGeocode',
    allowed: ACTIVE_PEOPLE,
    input: () => ({ lat: 1, lng: 1 }),
  },
  {
    name: 'searchAddresses',
    allowed: ACTIVE_PEOPLE,
    input: () => ({ text: 'mill' }),
  },
  { name: 'previewDelete', allowed: MEMBERS, input: pointInput },
  { name: 'deleteRecord', allowed: MEMBERS, input: pointInput },
  {
    name: 'reservePhotos',
    allowed: MEMBERS,
    input: async scene => ({
      projectId: scene.project.id,
      pointId: (await pointInput(scene)).id,
      photos: [{ id: 'photo', width: 4, height: 3 }],
    }),
  },
];

describe.each(CALLS)('$name', ({ name, purpose = '', allowed, input }) => {
  test.each(verdicts(allowed))(
    `%s %s call it ${purpose}`,
    async (persona, verdict) => {
      const scene = await sceneWith(persona);

      const outcome = await callAs(scene.actor, name, await input(scene)).then(
        () => 'done',
        error => error.code,
      );

      expect(outcome).toBe(
        verdict === 'can' ? 'done' : 'functions/permission-denied',
      );
    },
  );
});

test.each([
  ['removal', ({ project, worker }) => removeMember(project, worker)],
  ['deactivation', ({ worker }) => deactivate(worker)],
  ['suspension', ({ organisation }) => suspend(organisation)],
])('after %s the next call with the old token is refused', async (_, lose) => {
  const scene = await projectWithWorker();
  const input = await correction({ ...scene, owner: scene.lead });
  await clientOf(scene.worker);

  await lose(scene);

  await expectRefusal(
    callAs(scene.worker, 'correctRecord', input),
    'permission-denied',
  );
});
