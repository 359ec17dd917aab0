import { groupBy } from './groupBy.js';
import { totalQuantity } from './records/office.js';
import { sortNaturally } from './text.js';

// Rounded in whole watts, as 1.005 has no exact binary form and would go down.
const toKilowatts = watts => (Math.round(watts / 10) / 100).toFixed(2);

const tidy = type => type.trim().replace(/\s+/g, ' ');

const commonestSpelling = lamps =>
  [...groupBy(lamps, lamp => tidy(lamp.type))].sort(
    ([, a], [, b]) => totalQuantity(b) - totalQuantity(a),
  )[0][0];

const totalsOf = lamps => ({
  lampCount: totalQuantity(lamps),
  kilowatts: toKilowatts(
    lamps.reduce((watts, lamp) => watts + lamp.powerW * lamp.quantity, 0),
  ),
  types: sortNaturally(
    [...groupBy(lamps, lamp => tidy(lamp.type).toLowerCase()).values()].map(
      ofType => ({
        name: commonestSpelling(ofType),
        count: totalQuantity(ofType),
      }),
    ),
  ),
});

/** The totals of the project, and of each station, with "Unassigned" last. */
export const resourcesOf = (stations, lamps) => {
  const stationIds = new Set(stations.map(({ id }) => id));
  const byStation = groupBy(lamps, ({ stationId }) =>
    stationIds.has(stationId) ? stationId : null,
  );
  const groups = sortNaturally(stations);
  if (byStation.has(null)) {
    groups.push({ id: null, name: 'Unassigned' });
  }
  return {
    total: totalsOf(lamps),
    stations: groups.map(({ id, name, code }) => ({
      id,
      name,
      code,
      ...totalsOf(byStation.get(id) ?? []),
    })),
  };
};
