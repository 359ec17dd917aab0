import JSZip from 'jszip';
import Papa from 'papaparse';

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
