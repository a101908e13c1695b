import { Clock } from '../src/time/clock.js';

/** Runs at normal speed from whatever time it was last set to. */
export class AdjustableClock extends Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - Date.now();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
