import {
  addMember,
  deactivate,
  givenPerson,
  givenSignInAccount,
  projectWithWorker,
  removeMember,
  suspend,
} from './given.js';

// Those who have lost access were leads and owners, so that nothing but the
// loss itself can be what stops them.
const formerLead = lose => async scene => {
  await lose(scene);
  return { actor: scene.lead, owner: scene.lead };
};

const ARRANGE = {
  'someone signed out': async () => ({ actor: { id: 'nobody' } }),
  'someone with no organisation': async () => ({
    actor: await givenSignInAccount(),
  }),
  'another organisation’s lead': async () => ({
    actor: (await projectWithWorker()).lead,
  }),
  'a colleague who is no member': async ({ organisation }) => ({
    actor: await givenPerson(organisation, 'worker'),
  }),
  'a lead who is no member': async ({ organisation }) => ({
    actor: await givenPerson(organisation, 'lead'),
  }),
  'a member': async ({ organisation, project }) => {
    const actor = await givenPerson(organisation, 'worker');
    await addMember(project, actor, 'worker');
    return { actor };
  },
  'the owner': async ({ worker }) => ({ actor: worker }),
  'a project lead': async ({ organisation, project }) => {
    const actor = await givenPerson(organisation, 'worker');
    await addMember(project, actor, 'lead');
    return { actor };
  },
  'a removed member': formerLead(({ project, lead }) =>
    removeMember(project, lead),
  ),
  'a deactivated member': formerLead(({ lead }) => deactivate(lead)),
  'a suspended member': formerLead(({ organisation }) => suspend(organisation)),
};

const EVERYONE = Object.keys(ARRANGE);
export const SIGNED_IN = EVERYONE.filter(who => who !== 'someone signed out');
export const COLLEAGUES = EVERYONE.slice(
  EVERYONE.indexOf('a colleague who is no member'),
);
export const ACTIVE_PEOPLE = [
  'another organisation’s lead',
  ...COLLEAGUES.slice(0, COLLEAGUES.indexOf('a deactivated member')),
];
export const ORGANISATION_LEADS = [
  'a lead who is no member',
  'a removed member',
];
export const MEMBERS = ['a member', 'the owner', 'a project lead'];
export const OWNER = ['the owner'];
export const NOBODY = [];

/** A project, the `owner` of its records, and an `actor` who is that persona. */
export const sceneWith = async (persona, projectFields) => {
  const scene = await projectWithWorker(projectFields);
  return { ...scene, owner: scene.worker, ...(await ARRANGE[persona](scene)) };
};

/** The rows of an access table: each persona, with `can` or `cannot`. */
export const verdicts = allowed =>
  EVERYONE.map(who => [who, allowed.includes(who) ? 'can' : 'cannot']);
