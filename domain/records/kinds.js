import { pointSchema } from './points.js';
import { cabinetSchema, circuitSchema, stationSchema } from './power.js';

/**
 * The kinds of record that a project holds, by collection name.
 *
 * - `projectType`: the only type of project that holds the kind, if just one.
 * - `parent`: the field that names the record it lives in. It never changes.
 * - `links`: fields that may name another record.
 * - `serverFields`: fields that only the server writes, as a new record has them.
 */
export const KINDS = {
  stations: { noun: 'station', schema: stationSchema },
  cabinets: { noun: 'cabinet', schema: cabinetSchema, parent: 'stationId' },
  circuits: { noun: 'circuit', schema: circuitSchema, parent: 'cabinetId' },
  points: {
    noun: 'point',
    schema: pointSchema,
    projectType: 'street',
    links: ['stationId', 'cabinetId', 'circuitId'],
    serverFields: { photoKey: null },
  },
};

/** `cabinetId` names a record in `cabinets`. */
export const kindNamedBy = field => field.replace(/Id$/, 's');
