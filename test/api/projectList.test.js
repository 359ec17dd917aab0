import '../support/listeners.js';
import { watchProjects } from '../../src/api/projectList.js';
import { afterThisTest } from '../support/cleanUp.js';
import { clientOf } from '../support/clients.js';
import { givenProject, givenTeam } from '../support/given.js';

test.each([11, 200])(
  'a member of %i projects gets them all at once',
  async count => {
    const { organisation, lead } = await givenTeam();
    await Promise.all(
      Array.from({ length: count }, () => givenProject(organisation, lead)),
    );
    const firebase = await clientOf(lead);

    const projects = await new Promise((resolve, reject) =>
      afterThisTest(watchProjects(firebase, lead.id, resolve, reject)),
    );

    expect(projects).toHaveLength(count);
  },
);
