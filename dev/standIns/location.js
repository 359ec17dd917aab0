import { TOWN_CENTRE } from '../seed/town.js';
import { createListeners } from './listeners.js';

const FIRST_FIX_MS = 100;

/** Each watch gets `position`, unless that is null. `offer` sends any other fix. */
export const createLocation = () => {
  const watchers = createListeners();
  const location = {
    position: { ...TOWN_CENTRE, accuracyM: 4 },
    offer: fix => watchers.tell({ takenAt: Date.now(), ...fix }),
    watch: onFix => {
      setTimeout(
        () => location.position && location.offer(location.position),
        FIRST_FIX_MS,
      );
      return watchers.add(onFix);
    },
  };
  return location;
};
