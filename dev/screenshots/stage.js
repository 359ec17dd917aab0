import { randomUUID } from 'node:crypto';
import { officeRecords } from '../seed/office.js';
import { seedSamples, seedProject } from '../seed/seed.js';
import { townRecords } from '../seed/town.js';
import { addOrganisation, addPerson, addSignInAccount } from '../seed/write.js';

const LONG = 'of the Żółkiewskiego Metropolitan Redevelopment District';

const lengthened = records =>
  Object.fromEntries(
    Object.entries(records).map(([kind, rows]) => [
      kind,
      rows.map(row => ({
        ...row,
        name: `${row.name} ${LONG}`,
        type: `${row.type} ${LONG}`,
        address: `${row.address} ${LONG}`,
      })),
    ]),
  );

const login = (name, displayName) => ({
  email: `${name}.${randomUUID().slice(0, 6)}@example.com`,
  password: randomUUID(),
  displayName,
});

/** An organisation with the sample projects, two with long names, and two empty ones. */
export const setStage = async () => {
  const organisation = await addOrganisation('Alderwick Lighting');
  const team = {
    organisation,
    lead: await addPerson(organisation, 'lead', login('lead', 'Test Lead')),
    worker: await addPerson(
      organisation,
      'worker',
      login('worker.with.a.long.address', `Test Worker ${LONG}`),
    ),
    newcomer: await addPerson(
      organisation,
      'worker',
      login('newcomer', 'Test Newcomer'),
    ),
    uninvited: await addSignInAccount(login('uninvited')),
  };
  const add = (name, type, records) =>
    seedProject(
      team,
      {
        name,
        type,
        client: name.endsWith(LONG) ? `Council ${LONG}` : 'Quay Estates',
      },
      records,
    );

  await seedSamples(team);
  const town = townRecords(3);
  const onOneSpot = town.points.map(point => ({
    ...point,
    lat: 52.4,
    lng: 16.9,
  }));
  await add(
    `Long streets ${LONG}`,
    'street',
    lengthened({ ...town, points: onOneSpot }),
  );
  await add(`Long offices ${LONG}`, 'office', lengthened(officeRecords(4)));
  await add('New street', 'street', {});
  await add('New office', 'office', {});
  return team;
};
