import { callAs } from '../support/clients.js';
import { givenTeam, newEmail } from '../support/given.js';

const find = (lead, email) => callAs(lead, 'findTeammate', { email });

test('a teammate is found despite spaces and capitals', async () => {
  const { lead, worker } = await givenTeam();

  expect(await find(lead, ` ${worker.email.toUpperCase()} `)).toEqual({
    userId: worker.id,
    displayName: worker.displayName,
    email: worker.email,
  });
});

test('another organisation’s person looks the same as an unknown one', async () => {
  const { lead } = await givenTeam();
  const { worker: outsider } = await givenTeam();
  const answerFor = email =>
    find(lead, email).catch(({ code, message }) => ({ code, message }));

  const unknown = await answerFor(newEmail());

  expect(unknown.code).toBe('functions/not-found');
  expect(await answerFor(outsider.email)).toEqual(unknown);
});
