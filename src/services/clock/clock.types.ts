export interface Clock {
  now(): Date;
  /** The phone's IANA time zone. */
  getTimeZone(): string;
}
