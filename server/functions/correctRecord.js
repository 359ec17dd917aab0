import { z } from 'zod';
import { idField } from '../../domain/fields.js';
import { Problem } from '../../domain/Problem.js';
import { checkEdit, requireKept } from '../../domain/records/checkSave.js';
import { KINDS } from '../../domain/records/kinds.js';
import { validate } from '../../domain/validate.js';
import { requireProjectAccess } from '../common/access.js';
import { db, recordsOf, serverTime } from '../common/firebase.js';
import { callable } from './callable.js';

const inputSchema = z.object({
  projectId: idField,
  kind: z.enum(Object.keys(KINDS).filter(kind => KINDS[kind].schema)),
  id: idField,
  values: z.looseObject({}),
  seenUpdatedAt: z.number().nullable(),
});

const withParent = (kind, values, stored) => {
  const { noun, parent } = KINDS[kind];
  if (!parent) {
    return values;
  }
  if (parent in values && values[parent] !== stored[parent]) {
    throw new Problem('invalid-argument', `A ${noun} cannot be moved.`);
  }
  return { ...values, [parent]: stored[parent] };
};

/** A member's edit of a teammate's record, which the rules leave to its owner. */
export const correctRecord = callable(inputSchema, async (callerId, input) => {
  const { projectId, kind, id, seenUpdatedAt } = input;
  await requireProjectAccess(db, callerId, projectId);

  await db.runTransaction(async transaction => {
    const read = async (ofKind, withId) =>
      (await transaction.get(recordsOf(projectId, ofKind).doc(withId))).data();

    const stored = requireKept(kind, await read(kind, id));
    const values = validate(
      KINDS[kind].schema,
      withParent(kind, input.values, stored),
    );
    if (await checkEdit({ kind, values, stored, seenUpdatedAt, read })) {
      transaction.update(recordsOf(projectId, kind).doc(id), {
        ...values,
        updatedBy: callerId,
        updatedAt: serverTime(),
      });
    }
  });
});
