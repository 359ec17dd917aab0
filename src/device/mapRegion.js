const eastward = degrees => (degrees < 0 ? degrees + 360 : degrees);

/**
 * Across the antimeridian, Android reports a negative width, and iOS a centre
 * beyond 180°.
 */
export const properRegion = region => ({
  ...region,
  longitude: region.longitude > 180 ? region.longitude - 360 : region.longitude,
  longitudeDelta: eastward(region.longitudeDelta),
});

export const regionWithin = ({ southWest, northEast }) => {
  const latitudeDelta = northEast.latitude - southWest.latitude;
  const longitudeDelta = eastward(northEast.longitude - southWest.longitude);
  return properRegion({
    latitude: southWest.latitude + latitudeDelta / 2,
    longitude: southWest.longitude + longitudeDelta / 2,
    latitudeDelta,
    longitudeDelta,
  });
};
