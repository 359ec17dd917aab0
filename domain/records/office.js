import { z } from 'zod';
import { choiceField, idField, optional, textField } from '../fields.js';
import { numberField } from '../numberField.js';
import { conditionField, lightSourceField, powerField } from './equipment.js';

export const MOUNTINGS = ['ceiling', 'wall', 'pendant', 'recessed', 'other'];

export const buildingSchema = z.object({
  name: textField('Name', 80),
  address: optional(textField('Address', 200)),
});

export const floorSchema = z.object({
  buildingId: idField,
  level: numberField({ label: 'Level', min: -20, max: 200, whole: true }),
  name: textField('Name', 80),
});

export const roomSchema = z.object({
  floorId: idField,
  name: textField('Name', 80),
  areaM2: optional(
    numberField({ label: 'Area', min: 0.1, max: 100_000, unit: 'm²' }),
  ),
});

export const lampSchema = z.object({
  roomId: idField,
  type: textField('Type', 80),
  lightSource: lightSourceField,
  powerW: powerField,
  quantity: numberField({
    label: 'Quantity',
    min: 1,
    max: 10_000,
    whole: true,
  }),
  mounting: choiceField('mounting', MOUNTINGS),
  condition: conditionField,
  stationId: optional(idField),
});

export const totalQuantity = lamps =>
  lamps.reduce((total, lamp) => total + lamp.quantity, 0);
