import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterThisTest } from './cleanUp.js';

/** The address of a local server that drops every request unanswered. */
export const brokenServerUrl = async () => {
  const server = createServer(socket =>
    socket.once('data', () => socket.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
};
