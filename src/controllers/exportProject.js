import JSZip from 'jszip';
import { toCsv } from '../../domain/export/csv.js';
import { exportFileName } from '../../domain/export/fileName.js';
import { toGeoJson } from '../../domain/export/geoJson.js';
import { requireWhole } from '../../domain/export/requireWhole.js';
import { kindsInProject } from '../../domain/records/kinds.js';
import { countRecords, loadProject, loadRecords } from '../api/serverReads.js';

// The rest of the bar is for making the file.
const ALL_READ = 0.9;

const toZip = tables => {
  const zip = new JSZip();
  for (const [table, rows] of Object.entries(tables)) {
    zip.file(`${table}.csv`, toCsv(table, rows));
  }
  return zip.generateAsync({ type: 'base64', compression: 'DEFLATE' });
};

const FORMATS = {
  CSV: {
    make: toZip,
    encoding: 'base64',
    extension: 'zip',
    type: 'application/zip',
  },
  GeoJSON: {
    make: toGeoJson,
    encoding: 'utf8',
    extension: 'geojson',
    type: 'application/geo+json',
  },
};

const readTables = async (firebase, projectId, onProgress) => {
  const project = await loadProject(firebase, projectId);
  // Children first, so that whatever a record added meanwhile refers to is read after it.
  const lists = kindsInProject(project.type)
    .reverse()
    .map(kind => ({ projectId, kind }));
  const counts = await Promise.all(
    lists.map(list => countRecords(firebase, list)),
  );
  const expected = counts.reduce((sum, count) => sum + count, 1);

  const records = {};
  let read = 0;
  const onPage = count => {
    read += count;
    onProgress(Math.min(1, read / expected) * ALL_READ);
  };
  for (const list of lists) {
    records[list.kind] = await loadRecords(firebase, list, { onPage });
  }
  requireWhole(records);

  const photos = records.photos.filter(
    ({ uploadState }) => uploadState === 'uploaded',
  );
  return { project: [project], members: project.members, ...records, photos };
};

/** Reads the whole project from the server, or fails, and opens the share sheet. */
export const exportProject = async (
  { firebase, files, shareSheet },
  { projectId, format, onProgress },
) => {
  const { make, encoding, extension, type } = FORMATS[format];
  const tables = await readTables(firebase, projectId, onProgress);
  const contents = await make(tables);
  const name = exportFileName(tables.project[0].name, extension, new Date());

  // Only now: a mail program may read a file long after the sheet has closed.
  await files.clearExports();
  const uri = await files.writeExport(name, contents, encoding);
  onProgress(1);
  await shareSheet.share({ uri, name, type });
};
