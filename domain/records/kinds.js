import {
  buildingSchema,
  floorSchema,
  lampSchema,
  roomSchema,
} from './office.js';
import { pointSchema } from './points.js';
import { cabinetSchema, circuitSchema, stationSchema } from './power.js';
import { templateSchema } from './templates.js';

/**
 * The kinds of record that a project holds, by collection name.
 *
 * - `schema`: the fields of its form. Photos have no form.
 * - `projectType`: the only type of project that holds the kind, if just one.
 * - `parent`: the field that names the record it lives in. It never changes.
 * - `links`: fields that may name another record.
 * - `serverFields`: fields that only the server writes, as a new record has them.
 */
export const KINDS = {
  stations: { noun: 'station', schema: stationSchema },
  cabinets: { noun: 'cabinet', schema: cabinetSchema, parent: 'stationId' },
  circuits: { noun: 'circuit', schema: circuitSchema, parent: 'cabinetId' },
  templates: {
    noun: 'template',
    schema: templateSchema,
    projectType: 'street',
  },
  points: {
    noun: 'point',
    schema: pointSchema,
    projectType: 'street',
    links: ['stationId', 'cabinetId', 'circuitId'],
    serverFields: { photoKey: null },
    hasPhotos: true,
  },
  buildings: {
    noun: 'building',
    schema: buildingSchema,
    projectType: 'office',
  },
  floors: {
    noun: 'floor',
    schema: floorSchema,
    projectType: 'office',
    parent: 'buildingId',
  },
  rooms: {
    noun: 'room',
    schema: roomSchema,
    projectType: 'office',
    parent: 'floorId',
    serverFields: { photoCount: 0 },
    hasPhotos: true,
  },
  lamps: {
    noun: 'lamp',
    schema: lampSchema,
    projectType: 'office',
    parent: 'roomId',
    links: ['stationId'],
  },
  photos: { noun: 'photo' },
};

/** `cabinetId` names a record in `cabinets`. */
export const kindNamedBy = field => field.replace(/Id$/, 's');
export const fieldNaming = kind => kind.replace(/s$/, 'Id');

const kindsWhere = test => Object.keys(KINDS).filter(kind => test(KINDS[kind]));

/** The kinds that are deleted along with a record of this kind. */
export const childKindsOf = kind => [
  ...kindsWhere(({ parent }) => parent === fieldNaming(kind)),
  ...(KINDS[kind].hasPhotos ? ['photos'] : []),
];

/** The kinds whose links stop a record of this kind from being deleted. */
export const kindsLinkingTo = kind =>
  kindsWhere(({ links }) => links?.includes(fieldNaming(kind)));

export const kindsInProject = type =>
  kindsWhere(({ projectType = type }) => projectType === type);
