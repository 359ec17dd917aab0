const PASSWORD = 'lampwalk';

const login = (name, displayName, about) => ({
  email: `${name}@example.com`,
  password: PASSWORD,
  displayName,
  about,
});

/** These exist only in the local Auth emulator. */
export const LOGINS = {
  lead: login('lead', 'Test Lead', 'a lead'),
  worker: login('worker', 'Test Worker', 'a worker'),
  newcomer: login('newcomer', 'Test Newcomer', 'a worker with no projects'),
  deactivated: login('deactivated', 'Test Leaver', 'deactivated'),
  suspended: login('suspended', 'Test Outsider', 'of a suspended organisation'),
  uninvited: login('uninvited', null, 'of no organisation'),
};
