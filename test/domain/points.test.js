import { missingFrom, pointSchema } from '../../domain/records/points.js';
import { sampleValues } from '../support/sampleValues.js';

const complete = { ...sampleValues.points, circuitId: 'circuit' };
const parse = changes => pointSchema.safeParse({ ...complete, ...changes });
const messageFor = changes => parse(changes).error.issues[0].message;

test.each(['7,5', ' 7.5 ', '7,50', '7,500', 7.5])(
  'height %j is 7.5',
  heightM => {
    expect(parse({ pole: { heightM } }).data.pole.heightM).toBe(7.5);
  },
);

test.each(['7m5', '7,5,0', '1e1', '0x10', '7 5'])(
  'height %j is no number',
  heightM => {
    expect(messageFor({ pole: { heightM } })).toBe(
      'Height must be a number, such as 7.5',
    );
  },
);

test.each(['70.5', '1,000', '1.000', '70W'])('power %j is refused', powerW => {
  expect(messageFor({ luminaire: { powerW } })).toBe(
    'Power must be a whole number, in digits only',
  );
});

test('an empty field is stored as null', () => {
  expect(parse({ notes: '  ' }).data.notes).toBeNull();
});

test('a point needs a location', () => {
  expect(messageFor({ lat: null, lng: null })).toMatch(/^Set the location/);
});

test('a point on the equator has a location', () => {
  expect(parse({ lat: 0, lng: 0 }).data.status).toBe('complete');
});

test.each([
  ['address', { address: '' }],
  ['height', { pole: {} }],
  ['light source', { luminaire: { powerW: 70 } }],
  ['power', { luminaire: { lightSource: 'LED' } }],
  ['circuit', { circuitId: null }],
])('a point with no %s is a draft that lacks it', (name, changes) => {
  const point = parse(changes).data;

  expect(point.status).toBe('draft');
  expect(missingFrom(point)).toEqual([name]);
});
