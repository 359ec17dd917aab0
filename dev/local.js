export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-lampwalk';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  metro: 8081,
  preview: 8082,
  media: 8083,
};

export const localUrl = service => `http://${HOST}:${PORTS[service]}`;
