import JSZip from 'jszip';
import Papa from 'papaparse';
import { eventually } from './stored.js';

/** The rows of each CSV file in a ZIP, by file name, as objects. */
export const tablesIn = async zipBytes => {
  const zip = await JSZip.loadAsync(zipBytes);
  const tables = {};
  for (const file of Object.values(zip.files)) {
    const text = await file.async('string');
    const { data, meta } = Papa.parse(text, {
      header: true,
      delimiter: ',',
      newline: '\r\n',
    });
    tables[file.name] = { columns: meta.fields, rows: data };
  }
  return tables;
};

/** The file that reached the share sheet, with its `bytes`. */
export const sharedFile = async ({ shareSheet }) => {
  await eventually(() => expect(shareSheet.shared).toHaveLength(1));
  const file = shareSheet.shared.pop();
  return { ...file, bytes: Buffer.from(file.contents, file.encoding) };
};
