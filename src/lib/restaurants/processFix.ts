import { millisecondsInMinute } from 'date-fns/constants';
import { toLocalDate } from '@/lib/dates';
import type { Coordinates, LocationFix } from '@/services/location/location.types';
import type { NearbyPlace } from '@/services/restaurants/restaurants.types';
import type { AlertContext } from './alertServices.types';
import {
  storedBoundary,
  storedDwellState,
  storedMutedPlaces,
  storedSavedPlaces,
} from './alertStorage';
import { computeDistanceM, selectPlacesWithin } from './distance';
import { DWELL_RADIUS_M, evaluateDwell, listVisitedPlaceIds } from './evaluateDwell';
import { fireAlert } from './fireAlert';
import { releaseUpdates, requestUpdates } from './locationUpdates';
import { planGeofences } from './planGeofences';

const MAX_FIX_AGE_MS = 5 * millisecondsInMinute;
/** Wider than a place's geofence, so that a coarse first fix does not stop updates. */
const APPROACH_RADIUS_M = 300;

function listMutedPlaceIds({ store }: AlertContext): string[] {
  return storedMutedPlaces.readValue(store).map((place) => place.id);
}

function findPlaces(
  { restaurants, store }: AlertContext,
  center: Coordinates,
  radiusM: number,
): NearbyPlace[] {
  const places = [
    ...restaurants.findPlacesWithin(center, radiusM),
    ...storedSavedPlaces.readValue(store),
  ];
  // A saved place replaces the catalog's place of the same id.
  const placesById = new Map(places.map((place) => [place.id, place]));
  return selectPlacesWithin([...placesById.values()], center, radiusM);
}

function findUnmutedPlaces(
  context: AlertContext,
  center: Coordinates,
  radiusM: number,
): NearbyPlace[] {
  const mutedPlaceIds = listMutedPlaceIds(context);
  return findPlaces(context, center, radiusM).filter(({ id }) => !mutedPlaceIds.includes(id));
}

/** True when further fixes near fix could lead to an alert on localDate. */
function isAlertPossible(context: AlertContext, fix: LocationFix, localDate: string): boolean {
  const state = storedDwellState.readValue(context.store);
  if (state.visitedPlace) return false;
  const visitedIds = listVisitedPlaceIds(state, localDate);
  return findUnmutedPlaces(context, fix, APPROACH_RADIUS_M).some(
    ({ id }) => !visitedIds.includes(id),
  );
}

async function updateGeofences(context: AlertContext, center: Coordinates): Promise<void> {
  const boundary = storedBoundary.readValue(context.store);
  if (boundary && computeDistanceM(boundary, center) <= boundary.radiusM) return;

  const plan = planGeofences(center, (radiusM) => findUnmutedPlaces(context, center, radiusM));
  storedBoundary.updateValue(context.store, () => plan.boundary);
  await context.location.setGeofences([plan.boundary, ...plan.placeGeofences]);
}

/** Advances dwell detection by one fix, then adapts updates and geofences to the new position. */
export async function processFix(context: AlertContext, fix: LocationFix): Promise<void> {
  const { clock, store } = context;
  if (clock.now().getTime() - fix.timestampMs > MAX_FIX_AGE_MS) return;

  // Nothing is awaited between this read and its write, so concurrent fixes cannot alert twice.
  const localDate = toLocalDate(clock.now(), clock.getTimeZone());
  const { state, alertPlace } = evaluateDwell(storedDwellState.readValue(store), fix, {
    places: findPlaces(context, fix, DWELL_RADIUS_M),
    mutedPlaceIds: listMutedPlaceIds(context),
    localDate,
  });
  storedDwellState.updateValue(store, () => state);

  if (alertPlace) await fireAlert(context, alertPlace);
  if (isAlertPossible(context, fix, localDate)) await requestUpdates(context);
  else await releaseUpdates(context);
  await updateGeofences(context, fix);
}
