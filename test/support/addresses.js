import { randomInt } from 'node:crypto';
import { computeDestinationPoint } from 'geolib';

// The address index is shared by everyone, so each test builds in a spot, and
// under a town name, of its own.

export const newSpot = () => ({
  lat: -20 - randomInt(300_000) / 1e4,
  lng: -90 - randomInt(600_000) / 1e4,
});

export const newTownName = () =>
  String.fromCharCode(
    81,
    ...Array.from({ length: 10 }, () => randomInt(97, 123)),
  );

export const metresFrom = (spot, metres, bearing = 0) => {
  const { latitude, longitude } = computeDestinationPoint(
    spot,
    metres,
    bearing,
  );
  return { lat: latitude, lng: longitude };
};
