// An invented town: parallel streets, with a pole every 35 m along each.

export const TOWN_CENTRE = { lat: 52.4, lng: 16.9 };

const BETWEEN_STREETS = 0.00035;
const BETWEEN_POLES = 0.0005;
const NAMES = [
  'Harbour',
  'Mill',
  'Orchard',
  'Foundry',
  'Station',
  'Chapel',
  'Weaver',
  'Quarry',
];
const SUFFIXES = ['Road', 'Lane', 'Street', 'Avenue', 'Way'];

const streetName = street => {
  const round = Math.floor(street / (NAMES.length * SUFFIXES.length));
  const name = `${NAMES[street % NAMES.length]} ${SUFFIXES[street % SUFFIXES.length]}`;
  return round === 0 ? name : `${name} ${round + 1}`;
};

/** `count` places, each with an `address` and a position. */
export const townPlaces = count => {
  const perStreet = Math.ceil(Math.sqrt(count));
  const middle = (perStreet - 1) / 2;
  return Array.from({ length: count }, (_, index) => {
    const street = Math.floor(index / perStreet);
    const along = index % perStreet;
    return {
      address: `${2 * along + 1} ${streetName(street)}, Alderwick`,
      lat: TOWN_CENTRE.lat + (street - middle) * BETWEEN_STREETS,
      lng: TOWN_CENTRE.lng + (along - middle) * BETWEEN_POLES,
    };
  });
};

const TEMPLATES = [
  {
    id: 'main-road',
    name: 'Main road LED',
    pole: { material: 'steel', heightM: 9, armLengthM: 1.5, condition: 'good' },
    luminaire: { type: 'Cobra head', lightSource: 'LED', powerW: 72, count: 1 },
  },
  {
    id: 'side-street',
    name: 'Side street sodium',
    pole: { material: 'concrete', heightM: 6, condition: 'fair' },
    luminaire: { type: 'Post top', lightSource: 'HPS', powerW: 100, count: 1 },
  },
];

/** The records of a street project with `pointCount` points, by kind. */
export const townRecords = pointCount => ({
  templates: TEMPLATES,
  stations: [{ id: 'north', name: 'North substation', code: 'ST-04' }],
  cabinets: [1, 2].map(n => ({
    id: `cabinet-${n}`,
    stationId: 'north',
    name: `Cabinet ${n}`,
  })),
  circuits: [1, 2].map(n => ({
    id: `circuit-${n}`,
    cabinetId: `cabinet-${n}`,
    name: `Circuit ${n}`,
    phase: `L${n}`,
  })),
  points: townPlaces(pointCount).map((place, index) => {
    const feed = (index % 2) + 1;
    const { pole, luminaire } = TEMPLATES[feed - 1];
    return {
      id: `point-${index}`,
      ...place,
      locationSource: 'gps',
      gpsAccuracyM: 4,

      pole: { ...pole, number: `A-${index + 1}` },
      luminaire,
      stationId: 'north',
      cabinetId: `cabinet-${feed}`,
      circuitId: index % 5 === 3 ? null : `circuit-${feed}`,
    };
  }),
});
