import { properRegion, regionWithin } from '../../src/device/mapRegion.js';

const region = (longitude, longitudeDelta) => ({
  latitude: -17,
  longitude,
  latitudeDelta: 2,
  longitudeDelta,
});

const bounds = (west, east) => ({
  southWest: { latitude: -18, longitude: west },
  northEast: { latitude: -16, longitude: east },
});

test('an ordinary region is left as it is', () => {
  expect(properRegion(region(-71, 3))).toEqual(region(-71, 3));
});

test.each([
  ['Android', region(-179, -356)],
  ['iOS', region(181, 4)],
])('a region across the antimeridian from %s is mended', (_, reported) => {
  expect(properRegion(reported)).toEqual(region(-179, 4));
});

test.each([
  [10, 14, region(12, 4)],
  [179, -177, region(-179, 4)],
  [-180, 180, region(0, 360)],
])('the bounds from %d° to %d° make a region', (west, east, expected) => {
  expect(regionWithin(bounds(west, east))).toEqual(expected);
});
