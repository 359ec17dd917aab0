import { createHash } from 'node:crypto';
import { FieldPath } from 'firebase-admin/firestore';
import { geohashForLocation, geohashQueryBounds } from 'geofire-common';
import { getPreciseDistance } from 'geolib';
import { startsOf, wordsOf } from '../../domain/addresses/words.js';
import { db } from './firebase.js';

const MILLIMETRE = 0.001;

export const addresses = db.collection('addresses');

const asFlags = names => Object.fromEntries(names.map(name => [name, true]));

/**
 * The document for an address. Its id follows from its content, so loading twice
 * doubles nothing, and starts with a geohash, so a range of ids is an area.
 * Words are flags, as Firestore joins any number of equality filters without a
 * composite index, but takes only one `array-contains`.
 */
export const indexEntryFor = ({ address, lat, lng }) => {
  const words = wordsOf(address);
  const digest = createHash('sha256')
    .update(`${address}|${lat}|${lng}`)
    .digest('hex');
  return {
    id: `${geohashForLocation([lat, lng])}-${digest.slice(0, 16)}`,
    fields: {
      address,
      lat,
      lng,
      words: asFlags(words),
      starts: asFlags(words.flatMap(startsOf)),
    },
  };
};

export const readAddresses = async query => {
  const { docs } = await query.select('address', 'lat', 'lng').get();
  return docs.map(doc => doc.data());
};

/** Runs a query over an area that holds the whole circle, and somewhat more. */
export const readAround = async (query, { lat, lng }, radiusM) => {
  const byId = query.orderBy(FieldPath.documentId());
  const ranges = geohashQueryBounds([lat, lng], radiusM);
  return (
    await Promise.all(
      ranges.map(([from, to]) =>
        readAddresses(byId.startAt(from).endBefore(to)),
      ),
    )
  ).flat();
};

export const metresBetween = (a, b) => getPreciseDistance(a, b, MILLIMETRE);
