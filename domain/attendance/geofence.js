import { getDistance } from 'geolib';

/** A punch's `inGeofence`. It is null with no `position`, or one too inaccurate to decide. */
export const checkGeofence = ({ lat, lng, geofenceMeters }, position) => {
  if (!position) return null;
  const distanceMeters = getDistance({ lat, lng }, position);
  const boundaryDistanceMeters = Math.abs(distanceMeters - geofenceMeters);
  if (position.accuracyMeters > Math.max(geofenceMeters, boundaryDistanceMeters)) return null;
  return distanceMeters <= geofenceMeters;
};
