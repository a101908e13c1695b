import { millisecondsInMinute } from 'date-fns/constants';
import type { AlertContext } from './alertServices.types';
import { storedUpdateStartMs } from './alertStorage';

/** After a timeout, updates stay off this long, which limits battery use near restaurants. */
const COOLDOWN_MS = 10 * millisecondsInMinute;

/** Runs updates until their timeout, and not again before the cooldown has passed. */
export async function requestUpdates({
  clock,
  location,
  store,
}: AlertContext): Promise<'started' | 'running' | 'timed_out'> {
  const nowMs = clock.now().getTime();
  const elapsedMs = Math.abs(nowMs - (storedUpdateStartMs.readValue(store) ?? 0));
  if (elapsedMs > location.updateTimeoutMs + COOLDOWN_MS) {
    storedUpdateStartMs.updateValue(store, () => nowMs);
    await location.startUpdates();
    return 'started';
  }
  if (elapsedMs > location.updateTimeoutMs) {
    await location.stopUpdates();
    return 'timed_out';
  }
  await location.startUpdates();
  return 'running';
}

/** Stops updates with no cooldown. */
export async function releaseUpdates({ location, store }: AlertContext): Promise<void> {
  storedUpdateStartMs.updateValue(store, () => null);
  await location.stopUpdates();
}
