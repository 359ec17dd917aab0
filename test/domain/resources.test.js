import { resourcesOf } from '../../domain/resources.js';

const lamp = values => ({
  type: 'LED panel',
  powerW: 36,
  quantity: 1,
  stationId: null,
  ...values,
});

test.each([
  [435, '0.44'],
  [1005, '1.01'],
  [1004, '1.00'],
])('%i W is %s kW', (powerW, kilowatts) => {
  expect(resourcesOf([], [lamp({ powerW })]).total.kilowatts).toBe(kilowatts);
});

test('a type is one type whatever its case and spaces, in its commonest spelling', () => {
  const lamps = [
    lamp({ type: 'led  panel ' }),
    lamp({ type: 'LED panel', quantity: 4 }),
  ];

  expect(resourcesOf([], lamps).total.types).toEqual([
    { name: 'LED panel', count: 5 },
  ]);
});

test('lamps with no station come last, as “Unassigned”', () => {
  const { stations } = resourcesOf([{ id: 'z', name: 'Zinc works' }], [lamp()]);

  expect(stations).toMatchObject([
    { name: 'Zinc works', lampCount: 0 },
    { name: 'Unassigned', lampCount: 1 },
  ]);
});

test('two stations of one name are kept apart', () => {
  const twins = ['a', 'b'].map(id => ({ id, name: 'Main' }));

  const { stations } = resourcesOf(twins, [lamp({ stationId: 'b' })]);

  expect(stations.map(({ lampCount }) => lampCount)).toEqual([0, 1]);
});

test('the total is rounded once, not summed from rounded parts', () => {
  const lamps = [lamp({ powerW: 5 }), lamp({ powerW: 5, stationId: 'a' })];

  expect(resourcesOf([{ id: 'a', name: 'A' }], lamps).total.kilowatts).toBe(
    '0.01',
  );
});
