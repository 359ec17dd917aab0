import { finished } from 'node:stream/promises';
import { DataStore, ERRORS, MemoryLocker, Upload } from '@tus/server';
import { requireRecord } from './access.js';
import { thumbnailOf } from './thumbnail.js';

/**
 * Where tus puts uploads, whose ids are storage keys. tus holds a key's lock
 * around each call. Unlike its own file store, this one keeps what it has when a
 * POST is repeated, and reports the last byte only once the photo is checked and
 * safely on disk.
 */
export class PhotoStore extends DataStore {
  extensions = ['creation', 'creation-with-upload'];
  locker = new MemoryLocker();

  constructor(disk) {
    super();
    this.disk = disk;
  }

  async create(upload) {
    const { id: key, size } = upload;
    const state = await this.disk.stateOf(key);
    if (state?.length === size) {
      return upload;
    }
    if (state?.isStored) {
      throw ERRORS.INVALID_OFFSET;
    }
    // Read again under the lock: a delete that was worked off since the access
    // check would never come back for this file.
    await requireRecord(key);
    await this.disk.requireSpace();
    await this.disk.startPart(key, size);
    return upload;
  }

  async write(stream, key, offset) {
    const { length, isStored } = await this.disk.stateOf(key);
    await (isStored
      ? finished(stream.resume())
      : this.disk.writePart(key, length, stream, offset));
    return (await this.getUpload(key)).offset;
  }

  async getUpload(key) {
    const state = await this.disk.stateOf(key);
    if (!state?.isStored) {
      // Here too, since a phone that is still sending may miss a refusal.
      await this.disk.requireSpace();
    }
    if (!state) {
      throw ERRORS.FILE_NOT_FOUND;
    }
    const { length, received, isStored } = state;
    if (received === length && !isStored) {
      await this.checkAndKeep(key, length);
    }
    return new Upload({
      id: key,
      size: length,
      offset: received,
      metadata: { key },
    });
  }

  async checkAndKeep(key, length) {
    const bytes = await this.disk.readPart(key, length);
    // Side by side, as the phone's link idles meanwhile. All of them end before
    // the lock is given back.
    const outcomes = await Promise.allSettled([
      // A photo deleted on its way is no success. Its note removes the files.
      requireRecord(key),
      thumbnailOf(bytes).then(
        thumbnail => this.disk.writeThumbnail(key, thumbnail),
        async refusal => {
          await this.disk.remove(key);
          throw refusal;
        },
      ),
      this.disk.flushPart(key, length),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    await this.disk.keepPart(key, length);
  }

  /** Removes all that is held for a key, and cuts off an upload in progress. */
  async erase(key) {
    const lock = this.locker.newLock(key);
    await lock.lock(new AbortController().signal, () => {});
    try {
      await this.disk.remove(key);
    } finally {
      await lock.unlock();
    }
  }
}
