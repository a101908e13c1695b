import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { LocationFix } from '@/services/location/location.types';
import type { Place } from '@/services/restaurants/restaurants.types';
import { computeDistanceM, selectPlacesWithin } from './distance';

export const DWELL_RADIUS_M = 50;
const DWELL_TIME_MS = 3 * millisecondsInMinute;
const MAX_ACCURACY_M = 50;
const MAX_WALKING_SPEED_MPS = 3;
/** A candidate or a visit is discarded after this long without a fix. */
const CANDIDATE_TIMEOUT_MS = 30 * millisecondsInMinute;
const VISIT_TIMEOUT_MS = 4 * millisecondsInHour;

/** A place that has been within DWELL_RADIUS_M of every accurate fix since firstFixMs. */
interface Candidate {
  place: Place;
  firstFixMs: number;
  fixCount: number;
  totalDistanceM: number;
}

export interface DwellState {
  lastFixMs: number;
  candidates: Candidate[];
  /** Set when a dwell completes. No other dwell starts until the member has left this place. */
  visitedPlace: Place | null;
  /** The places with a completed dwell on localDate. */
  history: { localDate: string; placeIds: string[] };
}

export const INITIAL_DWELL_STATE: DwellState = {
  lastFixMs: 0,
  candidates: [],
  visitedPlace: null,
  history: { localDate: '', placeIds: [] },
};

interface DwellContext {
  /** Must include every place within DWELL_RADIUS_M of the fix, also the muted ones. */
  places: Place[];
  mutedPlaceIds: string[];
  localDate: string;
}

interface DwellResult {
  state: DwellState;
  alertPlace: Place | null;
}

export function isAccurateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURACY_M;
}

export function listVisitedPlaceIds({ history }: DwellState, localDate: string): string[] {
  return history.localDate === localDate ? history.placeIds : [];
}

/** True when even the nearest position that fix allows is outside the dwell radius. */
function hasLeftPlace(fix: LocationFix, place: Place): boolean {
  return computeDistanceM(fix, place) - (fix.accuracyM ?? Infinity) > DWELL_RADIUS_M;
}

function discardEndedStays(state: DwellState, fix: LocationFix): DwellState {
  // The absolute value also covers a phone clock that was set back.
  const gapMs = Math.abs(fix.timestampMs - state.lastFixMs);
  const { visitedPlace } = state;
  const isVisiting = visitedPlace && gapMs <= VISIT_TIMEOUT_MS && !hasLeftPlace(fix, visitedPlace);
  return {
    ...state,
    visitedPlace: isVisiting ? visitedPlace : null,
    candidates: state.candidates.filter(
      ({ place }) => gapMs <= CANDIDATE_TIMEOUT_MS && !hasLeftPlace(fix, place),
    ),
  };
}

/** Returns the candidates after fix, nearest first. */
function advanceCandidates(
  candidates: Candidate[],
  fix: LocationFix,
  places: Place[],
): Candidate[] {
  if ((fix.speedMps ?? 0) > MAX_WALKING_SPEED_MPS) return [];
  return selectPlacesWithin(places, fix, DWELL_RADIUS_M).map(({ distanceM, ...place }) => {
    const previous = candidates.find((candidate) => candidate.place.id === place.id);
    return {
      place,
      firstFixMs: previous?.firstFixMs ?? fix.timestampMs,
      fixCount: (previous?.fixCount ?? 0) + 1,
      totalDistanceM: (previous?.totalDistanceM ?? 0) + distanceM,
    };
  });
}

function computeMeanDistanceM({ totalDistanceM, fixCount }: Candidate): number {
  return totalDistanceM / fixCount;
}

/** The place must be the nearest both now and on average, so one stray fix cannot select it. */
function findDwellPlace(candidates: Candidate[], timestampMs: number): Place | null {
  const [nearest] = candidates;
  if (!nearest || timestampMs - nearest.firstFixMs < DWELL_TIME_MS) return null;
  const minMeanDistanceM = Math.min(...candidates.map(computeMeanDistanceM));
  return computeMeanDistanceM(nearest) === minMeanDistanceM ? nearest.place : null;
}

/** Returns the state after fix, and the place to alert for if fix completes a dwell. */
export function evaluateDwell(
  previousState: DwellState,
  fix: LocationFix,
  { places, mutedPlaceIds, localDate }: DwellContext,
): DwellResult {
  const state = discardEndedStays(previousState, fix);
  if (!isAccurateFix(fix)) return { state, alertPlace: null };

  const lastFixMs = fix.timestampMs;
  const candidates = state.visitedPlace ? [] : advanceCandidates(state.candidates, fix, places);
  const place = findDwellPlace(candidates, fix.timestampMs);
  if (!place) return { state: { ...state, lastFixMs, candidates }, alertPlace: null };

  const visitedPlaceIds = listVisitedPlaceIds(state, localDate);
  const history = { localDate, placeIds: [...new Set([...visitedPlaceIds, place.id])] };
  const isSuppressed = visitedPlaceIds.includes(place.id) || mutedPlaceIds.includes(place.id);
  return {
    state: { lastFixMs, candidates: [], visitedPlace: place, history },
    alertPlace: isSuppressed ? null : place,
  };
}
