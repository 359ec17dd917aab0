import { z } from 'zod';
import { idField } from '../../../domain/fields.js';
import { KINDS } from '../../../domain/records/kinds.js';

export const targetSchema = z.object({
  projectId: idField,
  kind: z.enum(Object.keys(KINDS)),
  id: idField,
});
