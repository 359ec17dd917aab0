import { fold, matcherFor, sortNaturally } from './text.js';

// Folded and sorted once for a list, and not again for every key typed.
const prepared = new WeakMap();

const searchable = points => {
  if (!prepared.has(points)) {
    const entries = points.map(point => {
      const number = fold(point.pole.number ?? '');
      return {
        point,
        number,
        text: `${number} ${fold(point.address ?? '')}`.trim(),
      };
    });
    prepared.set(
      points,
      sortNaturally(entries, ({ text }) => text),
    );
  }
  return prepared.get(points);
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
  const [exact, others] = [[], []];
  for (const { point, number, text } of searchable(points)) {
    if (matches(text)) {
      (number === wanted ? exact : others).push(point);
    }
  }
  return exact.concat(others);
};

export const pointName = ({ pole }) =>
  pole.number ? `Pole ${pole.number}` : 'Unnumbered pole';

export const coordinatesOf = ({ lat, lng }) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
