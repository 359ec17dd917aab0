import { call } from './call.js';

// Save waits for a look-up, and an address can be typed, so give up early.
const LOOK_UP_TIMEOUT_MS = 10_000;

export const addressAt = async (firebase, { lat, lng }) =>
  (await call(firebase, 'reverseGeocode', { lat, lng }, LOOK_UP_TIMEOUT_MS))
    .address;

export const searchAddresses = async (firebase, text, near) =>
  (await call(firebase, 'searchAddresses', { text, near })).matches;
