import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const COLUMNS = [
  'PoleID',
  'Lon',
  'Lat',
  'Description',
  'NumLamps',
  'LEDchk',
  'StreetName',
  'StreetSuffix',
];

/** Points from a city's list of street lights, with the columns above. */
export const readLights = file => {
  const { data, meta } = Papa.parse(readFileSync(file, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  const missing = COLUMNS.filter(column => !meta.fields.includes(column));
  if (missing.length > 0) {
    throw new Error(`${file} lacks the columns ${missing.join(', ')}.`);
  }
  return data.map((light, index) => ({
    id: `light-${index}`,
    lat: Number(light.Lat || NaN),
    lng: Number(light.Lon || NaN),
    locationSource: 'map',
    address: `${light.StreetName} ${light.StreetSuffix}`,
    pole: { number: light.PoleID },
    luminaire: {
      type: light.Description,
      lightSource: light.LEDchk === 'Yes' ? 'LED' : null,
      count: Number(light.NumLamps) || null,
    },
  }));
};
