// A region is what the map shows: a centre, and its height and width in degrees.

const TILE_SIZE = 256;
const STREET_LEVEL = 0.002;
const MARGIN = 1.25;

export const regionAt = ({ lat, lng }, degrees = STREET_LEVEL) => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: degrees,
  longitudeDelta: degrees,
});

export const WIDE_VIEW = regionAt({ lat: 35, lng: 0 }, 90);

export const centreOf = region => ({
  lat: region.latitude,
  lng: region.longitude,
});

const spanOf = (points, axis) => {
  const low = points.reduce(
    (least, point) => Math.min(least, point[axis]),
    Infinity,
  );
  const high = points.reduce(
    (most, point) => Math.max(most, point[axis]),
    -Infinity,
  );
  return [(low + high) / 2, Math.max(STREET_LEVEL, (high - low) * MARGIN)];
};

export const regionAround = points => {
  const [latitude, height] = spanOf(points, 'lat');
  const [longitude, width] = spanOf(points, 'lng');
  return {
    latitude,
    longitude,
    latitudeDelta: Math.min(height, 170),
    longitudeDelta: Math.min(width, 359),
  };
};

/** `[west, south, east, north]`, with a margin for markers that are half in view. */
export const boundsOf = ({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}) => {
  const [across, up] = [longitudeDelta, latitudeDelta].map(
    delta => (delta * MARGIN) / 2,
  );
  return [longitude - across, latitude - up, longitude + across, latitude + up];
};

/** The map's zoom level when `region` fills a view `width` dp wide. */
export const zoomOf = (region, width) =>
  Math.log2((360 * width) / (TILE_SIZE * region.longitudeDelta));

export const zoomedTo = (region, width, { lat, lng, zoom }) => {
  const scale = 2 ** (zoomOf(region, width) - zoom);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: region.latitudeDelta * scale,
    longitudeDelta: region.longitudeDelta * scale,
  };
};
