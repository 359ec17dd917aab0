import { z } from 'zod';
import { choiceField, idField, optional, textField } from '../fields.js';

export const PHASES = ['L1', 'L2', 'L3', '3P'];

export const stationSchema = z.object({
  name: textField('Name', 80),
  code: optional(textField('Code', 40)),
});

export const cabinetSchema = z.object({
  stationId: idField,
  name: textField('Name', 80),
});

export const circuitSchema = z.object({
  cabinetId: idField,
  name: textField('Name', 80),
  phase: optional(choiceField('phase', PHASES)),
});
