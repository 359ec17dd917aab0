import { capitalised } from '../wording.js';

const STAMP = ['ownerId', 'updatedBy', 'updatedAt'];
const EQUIPMENT = [
  'pole.material',
  'pole.heightM',
  'pole.armLengthM',
  'pole.condition',
  'luminaire.type',
  'luminaire.lightSource',
  'luminaire.powerW',
  'luminaire.count',
];

const record = (...fields) => ['id', 'projectId', ...fields, ...STAMP];

const FIELDS = {
  project: [
    'id',
    'name',
    'client',
    'jobNumber',
    'type',
    'createdBy',
    'updatedAt',
  ],
  members: ['userId', 'projectId', 'displayName', 'role'],
  stations: record('name', 'code'),
  cabinets: record('stationId', 'name'),
  circuits: record('cabinetId', 'name', 'phase'),
  templates: record('name', ...EQUIPMENT),
  buildings: record('name', 'address'),
  floors: record('buildingId', 'level', 'name'),
  rooms: record('floorId', 'name', 'areaM2', 'photoCount'),
  lamps: record(
    'roomId',
    'type',
    'lightSource',
    'powerW',
    'quantity',
    'mounting',
    'condition',
    'stationId',
  ),
  photos: record(
    'roomId',
    'pointId',
    'storageKey',
    'width',
    'height',
    'createdAt',
  ),
  points: record(
    'lat',
    'lng',
    'locationSource',
    'gpsAccuracyM',
    'address',
    'pole.number',
    ...EQUIPMENT,
    'stationId',
    'cabinetId',
    'circuitId',
    'photoKey',
    'notes',
    'status',
  ),
};

const columnFor = path => {
  const [field, inner] = path.split('.');
  if (inner) {
    return { name: field + capitalised(inner), read: row => row[field][inner] };
  }
  if (field.endsWith('At')) {
    return { name: field, read: row => new Date(row[field]).toISOString() };
  }
  return { name: field, read: row => row[field] };
};

/** A table's flat columns: `pole.heightM` becomes `poleHeightM`, and times are UTC. */
export const columnsOf = table => FIELDS[table].map(columnFor);
