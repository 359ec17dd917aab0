export { correctRecord } from './correctRecord.js';
export { deleteRecord } from './deleting/deleteRecord.js';
export { previewDelete } from './deleting/previewDelete.js';
export { findTeammate } from './findTeammate.js';
export { inviteTeammate } from './inviteTeammate.js';
export { reservePhotos } from './photos/reservePhotos.js';
export { saveProject } from './saveProject.js';
export { recordCreated, recordUpdated } from './triggers.js';
export { updateTeammate } from './updateTeammate.js';
