import JSZip from 'jszip';
import { toCsv } from '../../domain/export/csv.js';
import { exportFileName } from '../../domain/export/fileName.js';
import { loadProject } from '../api/projects.js';
import { loadRecords } from '../api/records.js';

/** Reads a project from the server, and shares it as a ZIP of CSV files. */
export const exportProject = async (
  { firebase, files, shareSheet },
  projectId,
) => {
  const project = await loadProject(firebase, projectId);
  const points = await loadRecords(firebase, { projectId, kind: 'points' });
  const tables = { project: [project], members: project.members, points };

  const zip = new JSZip();
  for (const [table, rows] of Object.entries(tables)) {
    zip.file(`${table}.csv`, toCsv(table, rows));
  }
  const contents = await zip.generateAsync({
    type: 'base64',
    compression: 'DEFLATE',
  });

  const name = exportFileName(project.name, 'zip', new Date());
  await files.clearExports();
  const uri = await files.writeExport(name, contents, 'base64');
  await shareSheet.share({ uri, name, type: 'application/zip' });
};
