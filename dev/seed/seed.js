import '../backEnd/emulatorEnvironment.js';
import {
  loadAddresses,
  storeAddresses,
} from '../../server/admin/loadAddresses.js';
import { refreshProject } from '../../server/functions/refreshProject.js';
import { withoutTriggers } from '../backEnd/emulators.js';
import { LOGINS } from './logins.js';
import { officeRecords } from './office.js';
import { readLights } from './readLights.js';
import { townPlaces, townRecords } from './town.js';
import {
  addMember,
  addOrganisation,
  addPerson,
  addProject,
  addRecords,
  addSignInAccount,
} from './write.js';

const TOWN_SIZE = 36;
const OFFICE_ROOMS = 9;

const seedPeople = async () => {
  const organisation = await addOrganisation('Alderwick Lighting');
  const lead = await addPerson(organisation, 'lead', LOGINS.lead);
  const worker = await addPerson(organisation, 'worker', LOGINS.worker);
  await addPerson(organisation, 'worker', LOGINS.newcomer);
  const leaver = await addPerson(organisation, 'worker', LOGINS.deactivated);
  await leaver.ref.update({ active: false });
  const lapsed = await addOrganisation('Lapsed Lamps', 'suspended');
  await addPerson(lapsed, 'lead', LOGINS.suspended);
  await addSignInAccount(LOGINS.uninvited);
  return { organisation, lead, worker };
};

/** A project of the team's, with its records and their count. */
export const seedProject = async (
  { organisation, lead, worker },
  fields,
  records,
) => {
  const project = await addProject(organisation, lead, fields);
  await addMember(project, worker);
  await addRecords(project, worker, records);
  await refreshProject(project.id, Object.keys(records));
  return project;
};

/** A street project with its addresses, and an office project. */
export const seedSamples = async team => {
  await seedProject(
    team,
    {
      name: 'Alderwick Old Town',
      client: 'Alderwick Council',
      jobNumber: '27-014',
      type: 'street',
    },
    townRecords(TOWN_SIZE),
  );
  await seedProject(
    team,
    {
      name: 'Foundry House',
      client: 'Foundry Estates',
      jobNumber: '27-021',
      type: 'office',
    },
    officeRecords(OFFICE_ROOMS),
  );
  await storeAddresses(townPlaces(TOWN_SIZE));
};

export const seed = ({ lights, addresses }) =>
  withoutTriggers(async () => {
    const team = await seedPeople();
    await seedSamples(team);
    if (addresses) {
      await loadAddresses(addresses, console.log);
    }
    if (lights) {
      await seedProject(
        team,
        { name: 'City street lights', client: 'Open data', type: 'street' },
        { points: readLights(lights) },
      );
    }
  });
