const pole = {
  number: 'P-1',
  material: 'steel',
  heightM: 8,
  armLengthM: 1.5,
  condition: 'good',
};
const luminaire = { type: 'Cobra', lightSource: 'LED', powerW: 70, count: 1 };

/** Valid values for each kind of record, but for its parent's id. */
export const sampleValues = {
  stations: { name: 'Station 1', code: null },
  cabinets: { name: 'Cabinet 1' },
  circuits: { name: 'Circuit 1', phase: null },
  buildings: { name: 'Main building', address: null },
  floors: { level: 0, name: 'Ground floor' },
  rooms: { name: 'Room 1', areaM2: 20 },
  lamps: {
    type: 'LED panel',
    lightSource: 'LED',
    powerW: 36,
    quantity: 1,
    mounting: 'ceiling',
    condition: 'good',
    stationId: null,
  },
  photos: {
    roomId: null,
    pointId: null,
    width: 1600,
    height: 1200,
    uploadState: 'uploaded',
    progress: 1,
  },
  templates: { name: 'Main road', pole: { ...pole, number: null }, luminaire },
  points: {
    lat: 52.1,
    lng: 21.2,
    locationSource: 'gps',
    gpsAccuracyM: 5,
    address: '1 Harbour Road',
    pole,
    luminaire,
    stationId: null,
    cabinetId: null,
    circuitId: null,
    notes: null,
    status: 'draft',
  },
};
