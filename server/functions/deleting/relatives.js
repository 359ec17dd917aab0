import { fieldNaming, kindsLinkingTo } from '../../../domain/records/kinds.js';
import { recordsOf } from '../../common/firebase.js';

const MAX_VALUES_OF_IN = 30;

/** The ids of the records of `childKind` that live in any of the `parents`. */
export const childIdsOf = async ({ projectId, kind, ids }, childKind) => {
  if (ids.length === 0) {
    return [];
  }
  const field = fieldNaming(kind);
  const all = recordsOf(projectId, childKind).select(field);
  const { docs } = await (
    ids.length > MAX_VALUES_OF_IN ? all : all.where(field, 'in', ids)
  ).get();
  const parentIds = new Set(ids);
  return docs
    .filter(child => parentIds.has(child.get(field)))
    .map(child => child.id);
};

/** How many records link to this one, by kind. Kinds with none are left out. */
export const countBlockers = async (transaction, { projectId, kind, id }) => {
  const blockers = {};
  for (const linkingKind of kindsLinkingTo(kind)) {
    const linking = recordsOf(projectId, linkingKind).where(
      fieldNaming(kind),
      '==',
      id,
    );
    const { count } = (await transaction.get(linking.count())).data();
    if (count > 0) {
      blockers[linkingKind] = count;
    }
  }
  return blockers;
};
