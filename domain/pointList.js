import { fold, matcherFor, sortNaturally } from './text.js';

// A point that has not changed stays the same object, so its text is prepared
// once and not again for every key typed or every teammate's edit.
const prepared = new WeakMap();

const searchable = point => {
  if (!prepared.has(point)) {
    const number = fold(point.pole.number ?? '');
    const text = `${number} ${fold(point.address ?? '')}`.trim();
    prepared.set(point, { point, number, text });
  }
  return prepared.get(point);
};

/**
 * With no query, the latest work comes first. A search looks at pole numbers and
 * addresses, and puts the pole with exactly that number on top.
 */
export const findPoints = (points, query) => {
  if (query === '') {
    return [...points].sort((a, b) => b.updatedAt - a.updatedAt);
  }
  const matches = matcherFor(query);
  const wanted = fold(query);
  const found = points.map(searchable).filter(({ text }) => matches(text));
  return sortNaturally(found, ({ number, text }) =>
    number === wanted ? '' : text,
  ).map(({ point }) => point);
};

export const pointName = ({ pole }) =>
  pole.number ? `Pole ${pole.number}` : 'Unnumbered pole';

export const coordinatesOf = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
