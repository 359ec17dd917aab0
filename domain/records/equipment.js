import { z } from 'zod';
import { choiceField, optional, textField } from '../fields.js';
import { numberField } from '../numberField.js';
import { dotted } from '../wording.js';

export const MATERIALS = [
  'steel',
  'concrete',
  'aluminium',
  'wood',
  'composite',
  'other',
];
export const CONDITIONS = ['good', 'fair', 'poor'];
export const LIGHT_SOURCES = ['LED', 'HPS', 'MH', 'fluorescent', 'other'];

export const conditionField = choiceField('condition', CONDITIONS);
export const lightSourceField = choiceField('light source', LIGHT_SOURCES);
export const powerField = numberField({
  label: 'Power',
  min: 1,
  max: 2000,
  unit: 'W',
  whole: true,
});

export const poleSchema = z.object({
  number: optional(textField('Pole number', 40)),
  material: optional(choiceField('material', MATERIALS)),
  heightM: optional(
    numberField({ label: 'Height', min: 2, max: 30, unit: 'm' }),
  ),
  armLengthM: optional(
    numberField({ label: 'Arm length', min: 0, max: 20, unit: 'm' }),
  ),
  condition: optional(conditionField),
});

export const luminaireSchema = z.object({
  type: optional(textField('Luminaire type', 80)),
  lightSource: optional(lightSourceField),
  powerW: optional(powerField),
  count: optional(numberField({ label: 'Count', min: 1, max: 8, whole: true })),
});

/** A pole and a luminaire of which nothing is known yet. */
export const BLANK_EQUIPMENT = {
  pole: poleSchema.parse({}),
  luminaire: luminaireSchema.parse({}),
};

/** `8 m steel · 2 × 70 W LED` */
export const describeEquipment = ({ pole, luminaire }) => {
  const spaced = (...words) => words.filter(Boolean).join(' ');
  const light =
    spaced(
      luminaire.powerW && `${luminaire.powerW} W`,
      luminaire.lightSource,
    ) || luminaire.type;
  return dotted(
    spaced(pole.heightM && `${pole.heightM} m`, pole.material),
    light && spaced(luminaire.count > 1 && `${luminaire.count} ×`, light),
  );
};
