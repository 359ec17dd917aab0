import { randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native/pure';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { openLocalFirebase } from '../../dev/localFirebase.js';
import { createPhone } from '../../dev/standIns/createPhone.js';
import { createMap } from '../../dev/standIns/map.js';
import App from '../../src/App.js';
import { afterThisTest } from './cleanUp.js';
import { tap, tapTab, type } from './hands.js';

let running = null;

/** Ends the app as the system would, leaving only what is on the phone. */
const killApp = async () => {
  const app = running;
  running = null;
  if (app) {
    app.unmount();
    await deleteApp(app.firebase.app);
  }
};

/** A test fails if the app sends a crash report that the test has not taken. */
export const newPhone = () => {
  const phone = { ...createPhone(), name: randomUUID() };
  phone.MapView = createMap(phone.location);
  afterThisTest(async () => {
    await killApp();
    expect(phone.crashReporter.reports).toEqual([]);
  });
  return phone;
};

export const launch = (phone = newPhone(), open = openLocalFirebase) => {
  const firebase = open({
    name: phone.name,
    persistence: getReactNativePersistence(phone.storage),
  });
  const { unmount } = render(<App services={{ ...phone, firebase }} />);
  running = { firebase, unmount };
  return phone;
};

export const restart = async phone => {
  await killApp();
  launch(phone);
};

export const signIn = async ({ email, password }) => {
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
};

export const signOut = async () => {
  await tapTab('Settings');
  await tap('Sign out');
  await tap('Sign out');
};

export const launchAs = async (person, phone = newPhone()) => {
  launch(phone);
  await signIn(person);
  return phone;
};

export const openProjectAs = async (person, project, phone = newPhone()) => {
  await launchAs(person, phone);
  await tap(project.name);
  return phone;
};

/** Everything in the phone's storage, as one text. */
export const storageOf = phone => [...phone.storage.values.values()].join();

/** Walks from the project list into the room of `officeWithRoom`. */
export const walkToRoom = async ({ project, building, floor, room }) => {
  for (const { name } of [project, building, floor, room]) {
    await tap(name);
  }
};
