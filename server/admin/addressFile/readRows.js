import { createReadStream } from 'node:fs';
import { Readable, pipeline } from 'node:stream';
import Papa from 'papaparse';
import { Problem } from '../../../domain/Problem.js';
import { listed } from '../../../domain/wording.js';

const NEEDED_COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET'];
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 20;

async function* textOf(file) {
  const bytes = Readable.toWeb(createReadStream(file));
  try {
    for await (const text of bytes.pipeThrough(
      new TextDecoderStream('utf-8', { fatal: true }),
    )) {
      // Papa Parse keeps to the first line end that it sees, and files get joined.
      yield text.replace(/\r\n?/g, '\n');
    }
  } catch (error) {
    throw new Problem(
      'invalid-argument',
      error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? `${file} is not UTF-8 text. Save it as “CSV UTF-8”.`
        : `${file} cannot be read: ${error.message}`,
    );
  }
}

const asColumns = cells => cells.map(cell => cell.trim().toUpperCase());
const missingFrom = cells =>
  NEEDED_COLUMNS.filter(name => !asColumns(cells).includes(name));

// Papa Parse's own guess is misled by a title row and by decimal commas, so
// take the delimiter under which one of the first lines is the header.
const findDelimiter = async file => {
  const [start = ''] = await Readable.from(textOf(file)).take(1).toArray();
  const [best] = DELIMITERS.flatMap(delimiter =>
    Papa.parse(start, { delimiter, preview: HEADER_WITHIN_LINES }).data.map(
      cells => ({ delimiter, missing: missingFrom(cells) }),
    ),
  ).sort((a, b) => a.missing.length - b.missing.length);

  const missing = best?.missing ?? NEEDED_COLUMNS;
  if (missing.length > 0) {
    throw new Problem(
      'invalid-argument',
      `${file} has no column ${listed(missing)}. It needs ${listed(NEEDED_COLUMNS)}.`,
    );
  }
  return best.delimiter;
};

/**
 * Streams the rows below the header, as `{ line, cells, isRagged }` with the
 * cells by column name. Empty rows, and the header if it recurs, are passed over.
 */
export async function* readRows(file) {
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, {
    delimiter: await findDelimiter(file),
  });
  let columns;
  let line = 0;

  // An error in the pipeline ends the loop with that error.
  for await (const raw of pipeline(textOf(file), parser, () => {})) {
    line += 1;
    const cells = raw.map(cell => cell.replace(/\s+/g, ' ').trim().normalize());
    if (missingFrom(cells).length === 0) {
      columns = asColumns(cells);
    } else if (columns && cells.some(Boolean)) {
      yield {
        line,
        cells: Object.fromEntries(
          columns.map((name, at) => [name, cells[at] ?? '']),
        ),
        isRagged: cells.slice(columns.length).some(Boolean),
      };
    }
  }
}
