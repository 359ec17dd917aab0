import { needsWriting, wholeMillis } from '../conflicts.js';
import { Problem } from '../Problem.js';
import { KINDS, kindNamedBy } from './kinds.js';

/** A record that a cascade has marked is as good as deleted. */
export const isGone = record => !record || record.deleting === true;

const checkReference = async (field, values, read) => {
  const kind = kindNamedBy(field);
  const { noun, parent } = KINDS[kind];
  const target = await read(kind, values[field]);
  if (isGone(target)) {
    throw new Problem('failed-precondition', `That ${noun} has been deleted.`);
  }
  if (parent in values && target[parent] !== values[parent]) {
    throw new Problem(
      'invalid-argument',
      `That ${noun} is not part of the chosen ${KINDS[kindNamedBy(parent)].noun}.`,
    );
  }
};

/**
 * Throws unless every record that `values` names still exists, and they fit
 * together. `read(kind, id)` resolves to a record of the same project.
 */
export const checkReferences = ({ kind, values, read }) => {
  const { parent, links = [] } = KINDS[kind];
  return Promise.all(
    [parent, ...links]
      .filter(field => field && values[field])
      .map(field => checkReference(field, values, read)),
  );
};

/**
 * The checks on an edit, the same for the owner's phone and for the server.
 * Resolves to whether anything is left to write.
 */
export const checkEdit = async ({
  kind,
  values,
  stored,
  seenUpdatedAt,
  read,
}) => {
  if (isGone(stored)) {
    throw new Problem(
      'not-found',
      `This ${KINDS[kind].noun} has been deleted, so it can’t be saved.`,
    );
  }
  const changed = needsWriting({
    values,
    stored,
    storedAt: wholeMillis(stored.updatedAt),
    seenAt: seenUpdatedAt,
  });
  if (changed) {
    await checkReferences({ kind, values, read });
  }
  return changed;
};
