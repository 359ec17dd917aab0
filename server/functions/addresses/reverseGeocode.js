import { spotSchema } from '../../../domain/records/points.js';
import { requireActivePerson } from '../../common/access.js';
import { db } from '../../common/firebase.js';
import { callable } from '../callable.js';
import { nearestAddress } from './nearestAddress.js';

export const reverseGeocode = callable(spotSchema, async (callerId, spot) => {
  await requireActivePerson(db, callerId);
  const { address } = await nearestAddress(spot);
  return { address };
});
