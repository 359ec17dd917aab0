import { randomUUID } from 'node:crypto';
import { createPhone } from '../../dev/standIns/createPhone.js';
import { photoApi } from '../../src/api/photos.js';
import { createShelf } from '../../src/controllers/shelf.js';
import { openUploadQueue } from '../../src/controllers/uploads/openUploadQueue.js';
import { afterThisTest } from '../support/cleanUp.js';
import { clientOf } from '../support/clients.js';
import { eventually, storedRecords } from '../support/stored.js';

/**
 * The worker's real queue over the emulators, with the fake MediaStore. Each
 * photo's contents are its name.
 */
export const openRig = async ({ project, worker, room }) => {
  const phone = createPhone();
  const { files, resizer, mediaStore, photoPicker, crashReporter } = phone;

  const rig = {
    ...phone,
    api: photoApi(await clientOf(worker)),
    photos: [],

    restart: async (online = true) => {
      rig.queue?.stop();
      rig.queue = await openUploadQueue({
        api: rig.api,
        mediaStore,
        files,
        resizer,
        shelf: createShelf(phone.storage),
        folder: 'photos',
        newId: randomUUID,
        onChange: view => Object.assign(rig, view),
        onError: crashReporter.report,
      });
      rig.queue.setOnline(online);
    },

    picturesOf: names => {
      photoPicker.selection = names.map(name => name && Buffer.from(name));
      return photoPicker.pickFromLibrary();
    },

    add: async (names, { id: roomId } = room) =>
      rig.queue.add(
        { projectId: project.id, roomId, name: 'Room' },
        await rig.picturesOf(names),
      ),

    expectQueue: photos =>
      eventually(() => expect(rig.photos).toMatchObject(photos)),

    /** The Photo records, oldest first, each with its stored file's contents as `name`. */
    arrived: async () =>
      (await storedRecords(project, 'photos'))
        .sort((a, b) => a.createdAt.toMillis() - b.createdAt.toMillis())
        .map(photo => ({
          ...photo,
          name: mediaStore.files.get(photo.storageKey)?.toString(),
        })),
  };

  afterThisTest(() => {
    rig.queue.stop();
    expect(crashReporter.reports).toEqual([]);
  });
  await rig.restart();
  return rig;
};
