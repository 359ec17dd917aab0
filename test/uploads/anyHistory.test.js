import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { unreachable } from '../../src/api/problems.js';
import { officeWithRoom } from '../support/given.js';
import { eventually, expectStoredSoon } from '../support/stored.js';
import { openRig } from './rig.js';

const nameOf = ({ files }, { path, picture }) =>
  String(path ? files.kept.get(path) : files.temporary.get(picture.uri));

const onSomePhoto = act => (world, n) => {
  const { photos } = world.rig;
  return photos.length > 0 && act(world, photos[n % photos.length]);
};

// `wanted` maps the name of each photo that must arrive to its room's id.
const EVENTS = {
  add: (world, n) => {
    const room = world.rooms[n % 2];
    const free =
      7 - [...world.wanted.values()].filter(id => id === room.id).length;
    const names = Array.from(
      { length: Math.min(free, 1 + (n % 3)) },
      () => `photo-${world.taken++}`,
    );
    names.forEach(name => world.wanted.set(name, room.id));
    return world.rig.add(names, room);
  },
  remove: onSomePhoto(({ rig, wanted }, photo) => {
    wanted.delete(nameOf(rig, photo));
    rig.queue.remove(photo.id);
  }),
  cancel: onSomePhoto(({ rig }, { id }) => rig.queue.cancel(id)),
  retry: ({ rig }) => rig.queue.retryAll(),
  restart: ({ rig }) => rig.restart(),
  loseSignal: async ({ rig }, n) => {
    rig.queue.setOnline(false);
    await pause(n);
    rig.queue.setOnline(n % 4 > 0);
  },
  breakOrMendStore: ({ rig }, n) => {
    rig.mediaStore.failing = n % 3 === 0;
  },
  loseNextReply: world => {
    world.losesNextReply = true;
  },
};

const openWorld = async () => {
  const scene = await officeWithRoom();
  const rig = await openRig(scene);
  const rooms = [
    scene.room,
    await scene.add('rooms', { floorId: scene.floor.id }),
  ];
  const world = { rig, rooms, wanted: new Map(), taken: 0, mostInFlight: 0 };

  const { put } = rig.mediaStore;
  const inFlight = new Set();
  rig.mediaStore.put = async (key, file, onProgress, signal) => {
    inFlight.add(signal);
    const alive = [...inFlight].filter(({ aborted }) => !aborted);
    world.mostInFlight = Math.max(world.mostInFlight, alive.length);
    await put(key, file, onProgress, signal).finally(() =>
      inFlight.delete(signal),
    );
    if (world.losesNextReply) {
      world.losesNextReply = false;
      throw unreachable();
    }
  };
  return world;
};

const letEverythingArrive = ({ rig }) => {
  rig.mediaStore.failing = false;
  rig.queue.setOnline(true);
  return eventually(() => {
    rig.queue.retryAll();
    expect(rig.storage.values.size).toBe(0);
  });
};

const history = fc.array(
  fc.record({
    event: fc.constantFrom('add', 'add', ...Object.keys(EVENTS)),
    n: fc.nat(23),
    thenMs: fc.constantFrom(0, 5, 40, 120),
  }),
  { minLength: 15, maxLength: 30 },
);

test('whatever happens, each photo that was not removed arrives once, two at a time', async () => {
  const holds = async events => {
    const world = await openWorld();
    for (const { event, n, thenMs } of events) {
      await EVENTS[event](world, n);
      await pause(thenMs);
    }
    await letEverythingArrive(world);

    const arrived = await world.rig.arrived();
    expect(arrived.map(({ name, roomId }) => [name, roomId]).sort()).toEqual(
      [...world.wanted].sort(),
    );
    expect(world.mostInFlight).toBeLessThanOrEqual(2);
    expect(world.rig.files.kept.size).toBe(0);
    for (const room of world.rooms) {
      await expectStoredSoon(room, {
        photoCount: arrived.filter(({ roomId }) => roomId === room.id).length,
      });
    }
  };

  await fc.assert(fc.asyncProperty(history, holds), {
    seed: 2027,
    numRuns: 8,
    endOnFailure: true,
  });
});
