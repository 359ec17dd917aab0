import { z } from 'zod';
import { textField } from '../fields.js';
import { luminaireSchema, poleSchema } from './equipment.js';

export const templateSchema = z.object({
  name: textField('Name', 80),
  pole: poleSchema.transform(pole => ({ ...pole, number: null })),
  luminaire: luminaireSchema,
});

/** A point's pole and luminaire once a template is applied. Its number stays. */
export const equipmentFrom = (template, point) => ({
  pole: { ...template.pole, number: point.pole.number },
  luminaire: { ...template.luminaire },
});
