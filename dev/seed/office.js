const LAMPS = [
  {
    type: 'LED panel',
    lightSource: 'LED',
    powerW: 36,
    mounting: 'recessed',
    stationId: 'main',
  },
  {
    type: 'T8 batten',
    lightSource: 'fluorescent',
    powerW: 58,
    mounting: 'ceiling',
    stationId: 'annex',
  },
  {
    type: 'Exit sign',
    lightSource: 'LED',
    powerW: 3,
    mounting: 'wall',
    stationId: null,
  },
];

const floorName = level =>
  level < 0 ? 'Cellar' : level === 0 ? 'Ground floor' : `Floor ${level}`;

/** The records of one invented building with `roomCount` rooms, by kind. */
export const officeRecords = roomCount => {
  const perFloor = Math.ceil(Math.sqrt(roomCount));
  const rooms = Array.from({ length: roomCount }, (_, index) => ({
    id: `room-${index}`,
    floorId: `floor-${Math.floor(index / perFloor)}`,
    name: `Room ${index + 1}`,
    areaM2: 14.5 + (index % 7) * 6,
  }));

  return {
    stations: [
      { id: 'main', name: 'Main board', code: 'MDB' },
      { id: 'annex', name: 'Annex board' },
    ],
    buildings: [
      {
        id: 'building',
        name: 'Main building',
        address: '3 Foundry Avenue, Alderwick',
      },
    ],
    floors: Array.from(
      { length: Math.ceil(roomCount / perFloor) },
      (_, index) => ({
        id: `floor-${index}`,
        buildingId: 'building',
        level: index - 1,
        name: floorName(index - 1),
      }),
    ),
    rooms,
    lamps: rooms.flatMap((room, index) =>
      LAMPS.map((lamp, at) => ({
        ...lamp,
        id: `lamp-${index}-${at}`,
        roomId: room.id,
        quantity: 1 + ((index + 3) % 4) * (2 - at),
        condition: 'good',
      })),
    ),
  };
};
