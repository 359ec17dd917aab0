import { onDocumentWritten } from 'firebase-functions/firestore';
import { KINDS } from '../../domain/records/kinds.js';
import { recountProject, touchProject } from './refreshProject.js';

export const recordWritten = onDocumentWritten(
  { document: 'projects/{projectId}/{kind}/{id}', retry: true },
  async ({ params: { projectId, kind }, data: { before, after } }) => {
    if (!KINDS[kind] || !after.exists) {
      return;
    }
    await (kind === 'points' && !before.exists
      ? recountProject(projectId, kind)
      : touchProject(projectId));
  },
);
