import { startOrShareEmulators } from '../../dev/backEnd/emulators.js';

export default async () => {
  globalThis.emulators = await startOrShareEmulators();
};
