import { clientOf } from '../support/clients.js';

// The server's routes, asked directly as `photo.owner`.

const DATA = { 'Content-Type': 'application/offset+octet-stream' };

export const ask = async (person, method, url, headers, body) => {
  const token = await (await clientOf(person)).auth.currentUser?.getIdToken();
  const response = await fetch(url, {
    method,
    body,
    headers: {
      'Tus-Resumable': '1.0.0',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  await response.arrayBuffer();
  return response;
};

/** Creates the upload, with its first `bytes` if any. */
export const post = (server, { owner, key, file }, bytes = 0) =>
  ask(
    owner,
    'POST',
    `${server.url}/uploads`,
    {
      'Upload-Length': file.length,
      'Upload-Metadata': `key ${Buffer.from(key).toString('base64')}`,
      ...(bytes > 0 && DATA),
    },
    file.subarray(0, bytes),
  );

export const head = (server, { owner, key }) =>
  ask(owner, 'HEAD', `${server.url}/uploads/${key}`);

export const patch = (server, { owner, key, file }, from, to) =>
  ask(
    owner,
    'PATCH',
    `${server.url}/uploads/${key}`,
    { ...DATA, 'Upload-Offset': from },
    file.subarray(from, to),
  );

export const getLinks = (server, { owner, key }) =>
  ask(owner, 'GET', `${server.url}/links/${key}`);

export const deleteFile = (server, { owner, key }) =>
  ask(owner, 'DELETE', `${server.url}/files/${key}`);

export const offsetOf = async (server, photo) =>
  Number((await head(server, photo)).headers.get('Upload-Offset'));
