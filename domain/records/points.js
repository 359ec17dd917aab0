import { z } from 'zod';
import { choiceField, idField, optional, textField } from '../fields.js';
import { listed } from '../wording.js';
import { luminaireSchema, poleSchema } from './equipment.js';

/** A GPS fix worse than this gets a warning, but can still be saved. */
export const GOOD_ACCURACY_M = 30;

const NO_LOCATION = 'Set the location by GPS, on the map or by address';

const latitudeField = z
  .number(NO_LOCATION)
  .min(-90, 'Latitude must be −90 to 90')
  .max(90, 'Latitude must be −90 to 90');

const longitudeField = z
  .number(NO_LOCATION)
  .min(-180, 'Longitude must be −180 to 180')
  .max(180, 'Longitude must be −180 to 180');

export const spotSchema = z.object({ lat: latitudeField, lng: longitudeField });

const isEmpty = value => String(value ?? '').trim() === '';

/** What a point, stored or as typed so far, lacks to be complete. */
export const missingFrom = point =>
  Object.entries({
    location: point.lat,
    address: point.address,
    height: point.pole.heightM,
    'light source': point.luminaire.lightSource,
    power: point.luminaire.powerW,
    circuit: point.circuitId,
  })
    .filter(([, value]) => isEmpty(value))
    .map(([name]) => name);

export const describeStatus = point => {
  const missing = missingFrom(point);
  return missing.length === 0 ? 'Complete' : `Draft: lacks ${listed(missing)}`;
};

export const pointSchema = spotSchema
  .extend({
    locationSource: choiceField('location source', ['gps', 'map', 'address']),
    gpsAccuracyM: optional(z.number().min(0).max(1_000_000)),
    address: optional(textField('Address', 200)),
    pole: poleSchema,
    luminaire: luminaireSchema,
    stationId: optional(idField),
    cabinetId: optional(idField),
    circuitId: optional(idField),
    notes: optional(textField('Notes', 2000)),
  })
  .transform(point => ({
    ...point,
    status: missingFrom(point).length === 0 ? 'complete' : 'draft',
  }));
