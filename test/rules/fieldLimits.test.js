import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { KINDS } from '../../domain/records/kinds.js';
import { givenParentFor, projectWithWorker } from '../support/given.js';
import { sampleValues } from '../support/sampleValues.js';
import { createAs } from './underRules.js';

const text = max => ({
  good: ['ż'.repeat(max)],
  bad: ['x'.repeat(max + 1), 7],
});
const optionalText = max => ({ ...text(max), good: [...text(max).good, null] });

const requiredText = max => ({
  ...text(max),
  bad: [...text(max).bad, '', null],
});

const LIMITS = {
  stations: { name: requiredText(80), code: optionalText(40) },
  cabinets: { name: requiredText(80) },
  circuits: {
    name: requiredText(80),
    phase: { good: ['L1', '3P', null], bad: ['L4'] },
  },
  templates: {
    name: requiredText(80),
    'pole.heightM': { good: [2, null], bad: [45] },
    'luminaire.count': { good: [8, null], bad: [9] },
  },
  buildings: { name: requiredText(80), address: optionalText(200) },
  floors: {
    name: requiredText(80),
    level: { good: [-20, 200], bad: [-21, 201, 1.5, null] },
  },
  rooms: {
    name: requiredText(80),
    areaM2: { good: [0.1, 100_000, null], bad: [0, 100_001] },
  },
  lamps: {
    type: requiredText(80),
    lightSource: { good: ['fluorescent'], bad: ['gas', null] },
    powerW: { good: [1, 2000], bad: [0, 2001, null] },
    quantity: { good: [1, 10_000], bad: [0, 10_001, 1.5, null] },
    mounting: { good: ['wall'], bad: ['floor', null] },
    condition: { good: ['fair'], bad: ['rusty', null] },
  },
  points: {
    lat: { good: [-90, 90], bad: [-90.1, 90.1, null] },
    lng: { good: [-180, 180], bad: [-180.1, 180.1, null] },
    locationSource: { good: ['map', 'address'], bad: ['guess', null] },
    gpsAccuracyM: { good: [null, 250.5], bad: [-1] },
    address: optionalText(200),
    notes: optionalText(2000),
    'pole.number': optionalText(40),
    'pole.material': { good: ['wood', null], bad: ['glass'] },
    'pole.heightM': { good: [2, 7.5, 30, null], bad: [1.9, 30.1] },
    'pole.armLengthM': { good: [0, 20, null], bad: [-0.1, 20.1] },
    'pole.condition': { good: ['poor', null], bad: ['rusty'] },
    'luminaire.type': optionalText(80),
    'luminaire.lightSource': { good: ['HPS', null], bad: ['gas'] },
    'luminaire.powerW': { good: [1, 2000, null], bad: [0, 2001, 70.5] },
    'luminaire.count': { good: [1, 8, null], bad: [0, 9, 1.5] },
  },
};

const withField = (values, path, value) => {
  const [field, inner] = path.split('.');
  return {
    ...values,
    [field]: inner ? { ...values[field], [inner]: value } : value,
  };
};

const cases = (limits, side) =>
  Object.entries(limits).flatMap(([path, sides]) =>
    sides[side].map(value => ({
      path,
      value,
      shown:
        value?.length > 20 ? `${value.length} letters` : JSON.stringify(value),
    })),
  );

describe.each(Object.entries(LIMITS))(
  '%s: schema and rules',
  (kind, limits) => {
    const { schema, projectType = 'street' } = KINDS[kind];
    let project, worker, sample;

    beforeAll(async () => {
      ({ project, worker } = await projectWithWorker({ type: projectType }));
      const parent = await givenParentFor(project, worker, kind);
      sample = { ...sampleValues[kind], ...parent };
    });

    test.each(cases(limits, 'good'))(
      'both take $shown as $path',
      async ({ path, value }) => {
        const values = withField(sample, path, value);

        expect(schema.safeParse(values).success).toBe(true);
        await assertSucceeds(createAs(worker, project, kind, values));
      },
    );

    test.each(cases(limits, 'bad'))(
      'both refuse $shown as $path',
      async ({ path, value }) => {
        const values = withField(sample, path, value);

        expect(schema.safeParse(values).success).toBe(false);
        await assertFails(createAs(worker, project, kind, values));
      },
    );
  },
);
