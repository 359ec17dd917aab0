export { correctRecord } from './correctRecord.js';
export { findTeammate } from './findTeammate.js';
export { inviteTeammate } from './inviteTeammate.js';
export { recordWritten } from './recordWritten.js';
export { saveProject } from './saveProject.js';
export { updateTeammate } from './updateTeammate.js';
