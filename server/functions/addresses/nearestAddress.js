import {
  addresses,
  metresBetween,
  readAround,
} from '../../common/addresses.js';

// Most lights stand by a house, so a small circle usually settles it cheaply.
const RADII_M = [18, 60, 150];

/** The nearest address within 150 m, or null, and how many documents that took. */
export const nearestAddress = async spot => {
  let reads = 0;
  for (const radiusM of RADII_M) {
    const found = await readAround(addresses, spot, radiusM);
    reads += found.length;
    const [nearest] = found
      .map(({ address, ...place }) => ({
        address,
        metres: metresBetween(spot, place),
      }))
      .sort((a, b) => a.metres - b.metres);
    // Outside the circle, a nearer one may lie in an area that was not read.
    if (nearest?.metres <= radiusM) {
      return { address: nearest.address, reads };
    }
  }
  return { address: null, reads };
};
