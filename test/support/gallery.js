import { launchAs, newPhone, walkToRoom } from './app.js';
import { givenPhoto, officeWithRoom } from './given.js';
import { expectText, tap } from './hands.js';

/** The worker, in the gallery of a room that has `photoCount` photos. */
export const workerInGallery = async (photoCount = 0) => {
  const scene = await officeWithRoom();
  const phone = newPhone();
  for (let made = 0; made < photoCount; made++) {
    const { storageKey } = await givenPhoto(scene.project, scene.worker, {
      roomId: scene.room.id,
    });
    phone.mediaStore.files.set(storageKey, Buffer.from('old'));
  }
  await launchAs(scene.worker, phone);
  await walkToRoom(scene);
  await tap('Photos');
  await expectText('Gallery');
  return { ...scene, phone };
};

export const addFromGallery = (phone, ...names) => {
  phone.photoPicker.selection = names.map(name => Buffer.from(name));
  return tap('Add from gallery');
};
