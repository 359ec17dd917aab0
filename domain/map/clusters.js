import Supercluster from 'supercluster';
import { boundsOf, zoomOf } from './regions.js';

const MAX_MARKERS = 200;

// Lights that still overlap this close up stand on one spot.
const CLOSEST_ZOOM = 20;
const MARKER_SPACING_DP = 44;

const indexOf = points =>
  new Supercluster({
    radius: MARKER_SPACING_DP,
    extent: 256,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    points.map(({ lat, lng }, at) => ({
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: { at },
    })),
  );

const standAlike = (points, others) =>
  points.length === others.length &&
  points.every(
    ({ lat, lng }, at) => lat === others[at].lat && lng === others[at].lng,
  );

const featuresIn = (index, region, width) => {
  let zoom = Math.max(
    0,
    Math.min(CLOSEST_ZOOM, Math.floor(zoomOf(region, width))),
  );
  let features = index.getClusters(boundsOf(region), zoom);
  while (features.length > MAX_MARKERS) {
    features = index.getClusters(boundsOf(region), --zoom);
  }
  return features;
};

const toMarker = (index, points, { geometry, properties }) => {
  const { cluster, cluster_id: id, point_count: count, at } = properties;
  if (!cluster) {
    const point = points[at];
    return { lat: point.lat, lng: point.lng, point };
  }
  const [lng, lat] = geometry.coordinates;
  const open = () => {
    const zoom = index.getClusterExpansionZoom(id);
    return zoom > CLOSEST_ZOOM
      ? {
          points: index
            .getLeaves(id, Infinity)
            .map(leaf => points[leaf.properties.at]),
        }
      : { zoom: zoom + 0.5 };
  };
  return { lat, lng, count, open };
};

/**
 * Returns `markersFor(points, region, width)`. A marker has a `point`, or else a
 * `count` and `open()`, which gives the `zoom` that splits it or, for lights on
 * one spot, their `points`. The index is rebuilt only when a position changes.
 */
export const createClusters = () => {
  let indexed = [];
  let index = indexOf(indexed);

  return (points, region, width) => {
    if (points !== indexed && !standAlike(points, indexed)) {
      index = indexOf(points);
    }
    indexed = points;
    return featuresIn(index, region, width).map(feature =>
      toMarker(index, points, feature),
    );
  };
};
