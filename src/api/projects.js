import { call } from './call.js';

/** `base` is the project as the form first saw it. */
export const saveProject = (firebase, { base, values, overwrite }) =>
  call(firebase, 'saveProject', {
    ...values,
    projectId: base.id,
    seenEditedAt: overwrite ? null : base.editedAt,
  });
