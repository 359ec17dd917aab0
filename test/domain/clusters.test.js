import { TOWN_CENTRE, townPlaces } from '../../dev/seed/town.js';
import { createClusters } from '../../domain/map/clusters.js';
import { regionAround, regionAt, zoomedTo } from '../../domain/map/regions.js';

const TABLET_WIDTH = 1366;
const town = townPlaces(6000);

test('at most 200 markers are drawn for 6,000 points, at any zoom', () => {
  const markersFor = createClusters();

  for (let degrees = 360; degrees > 0.0001; degrees /= 1.3) {
    expect(
      markersFor(town, regionAt(TOWN_CENTRE, degrees), TABLET_WIDTH).length,
    ).toBeLessThanOrEqual(200);
  }
});

test('the opening view accounts for every point', () => {
  const markers = createClusters()(town, regionAround(town), TABLET_WIDTH);

  expect(markers.reduce((total, { count = 1 }) => total + count, 0)).toBe(6000);
});

test('opening a cluster zooms in far enough to split it', () => {
  const markersFor = createClusters();
  const pair = town.slice(0, 2);
  const far = regionAt(pair[0], 1);
  const [cluster] = markersFor(pair, far, 400);

  const near = zoomedTo(far, 400, { ...cluster, ...cluster.open() });

  expect(markersFor(pair, near, 400).map(({ point }) => point)).toEqual(pair);
});

test('a point that was moved is drawn in its new place', () => {
  const markersFor = createClusters();
  const moved = { lat: 10, lng: 10 };
  markersFor([TOWN_CENTRE], regionAt(moved), 400);

  expect(markersFor([moved], regionAt(moved), 400)).toMatchObject([moved]);
});
