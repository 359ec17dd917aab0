import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterThisTest } from './cleanUp.js';

const listen = async onRequest => {
  const server = createServer(onRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => server.close().closeAllConnections());
  return server.address().port;
};

/** The port of a local server that drops every request. */
export const droppingPort = () => listen(request => request.destroy());

/** The port of a local server that never answers. */
export const silentPort = () => listen(request => request.resume());
