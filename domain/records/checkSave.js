import { needsWriting, wholeMillis } from '../conflicts.js';
import { Problem } from '../Problem.js';
import { KINDS, kindNamedBy } from './kinds.js';

// These checks are the same for the owner's phone and for the server.
// `read(kind, id)` resolves to a record of the project, or to undefined.

/** A record that a cascade has marked is as good as deleted. */
export const isGone = record => !record || record.deleting === true;

export const requireKept = (kind, record) => {
  if (isGone(record)) {
    throw new Problem(
      'not-found',
      `This ${KINDS[kind].noun} has been deleted.`,
    );
  }
  return record;
};

const checkReference = async (field, values, read) => {
  const kind = kindNamedBy(field);
  const { noun, parent } = KINDS[kind];
  const target = await read(kind, values[field]);
  if (isGone(target)) {
    throw new Problem('failed-precondition', `The ${noun} has been deleted.`);
  }
  if (parent in values && target[parent] !== values[parent]) {
    throw new Problem(
      'invalid-argument',
      `The ${noun} is not part of the chosen ${KINDS[kindNamedBy(parent)].noun}.`,
    );
  }
};

/** Throws unless the records that `values` names exist and fit together. */
export const checkReferences = ({ kind, values, read }) => {
  const { parent, links = [] } = KINDS[kind];
  return Promise.all(
    [parent, ...links]
      .filter(field => field && values[field])
      .map(field => checkReference(field, values, read)),
  );
};

/** Resolves to whether an edit has anything left to write. */
export const checkEdit = async ({
  kind,
  values,
  stored,
  seenUpdatedAt,
  read,
}) => {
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
