import { once } from 'node:events';
import { statSync } from 'node:fs';
import { createServer, request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { afterThisTest } from '../support/cleanUp.js';
import { eventually } from '../support/stored.js';
import { pathsOf } from './scene.js';

// What the relay can do with a request. `open` starts its copy to the server.

const replyTo = async (open, body) =>
  (await once(open().end(body), 'response'))[0];

export const pass = async ({ open, body, response }) => {
  const reply = await replyTo(open, body);
  reply.pipe(response.writeHead(reply.statusCode, reply.headers));
};

export const reset = ({ response }) => response.destroy();

export const loseReply = async ({ open, body, response }) => {
  (await replyTo(open, body)).resume();
  response.destroy();
};

export const answer =
  status =>
  ({ response }) =>
    response.writeHead(status).end();

export const spoilToken = ({ open, ...rest }) =>
  pass({ ...rest, open: () => open({ authorization: 'Bearer expired' }) });

/** Gets so many bytes of a photo onto the server's disk, and then goes silent. */
export const stallAfter =
  (bytes, photo) =>
  async ({ open, body, request, server }) => {
    const copy = open();
    copy.write(body.subarray(0, bytes));
    const size = Number(request.headers['upload-offset'] ?? 0) + bytes;
    await eventually(() =>
      expect(statSync(pathsOf(server, photo)[0]).size).toBe(size),
    );
    return copy;
  };

export const cutAfter = (bytes, photo) => async exchange => {
  (await stallAfter(bytes, photo)(exchange)).destroy();
  exchange.response.destroy();
};

/**
 * Stands between a store and the server. It deals with each request by the next
 * of `faults`, and passes on those that follow. `seen` lists what the store sent.
 */
export const relayTo = async (server, faults = []) => {
  const seen = [];
  const relay = createServer(async (request, response) => {
    const { method, headers } = request;
    const open = changes =>
      httpRequest(server.url + request.url, {
        method,
        headers: { ...headers, ...changes },
      }).on('error', () => response.destroy());
    try {
      const body = await buffer(request);
      const fault = faults[seen.length] ?? pass;
      seen.push([method, body.length]);
      await fault({ open, body, request, response, server });
    } catch {
      response.destroy();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  afterThisTest(() => relay.close().closeAllConnections());
  return { url: `http://127.0.0.1:${relay.address().port}`, seen };
};
