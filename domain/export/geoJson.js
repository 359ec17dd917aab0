import { kindNamedBy } from '../records/kinds.js';
import { columnsOf } from './tables.js';

// The file stands alone, so the power network's names come along with its ids.
const nameColumn = (tables, field) => {
  const names = new Map(
    tables[kindNamedBy(field)].map(({ id, name }) => [id, name]),
  );
  return {
    name: field.replace(/Id$/, 'Name'),
    read: point => names.get(point[field]) ?? null,
  };
};

export const toGeoJson = tables => {
  const columns = [
    ...columnsOf('points'),
    ...['stationId', 'cabinetId', 'circuitId'].map(field =>
      nameColumn(tables, field),
    ),
  ];
  const features = tables.points.map(point => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: Object.fromEntries(
      columns.map(({ name, read }) => [name, read(point)]),
    ),
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
};
