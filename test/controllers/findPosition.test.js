import { createLocation } from '../../dev/standIns/location.js';
import { findPosition } from '../../src/controllers/findPosition.js';

let location, found;

beforeEach(() => {
  jest.useFakeTimers();
  location = Object.assign(createLocation(), { position: null });
  found = findPosition(location, new AbortController().signal);
});

test('the fix from the previous pole is ignored', async () => {
  location.offer({ lat: 1, accuracyM: 3, takenAt: Date.now() - 20_000 });
  location.offer({ lat: 2, accuracyM: 9 });

  expect((await found).lat).toBe(2);
});

test('of several poor fixes the best is taken', async () => {
  [80, 45, 60].forEach(accuracyM => location.offer({ accuracyM }));
  jest.advanceTimersByTime(4000);

  expect((await found).accuracyM).toBe(45);
});

test('half a minute with no fix ends in a message', async () => {
  jest.advanceTimersByTime(30_000);

  await expect(found).rejects.toThrow('No GPS fix');
});
