export interface TimeOfDay {
  /** HH:mm:ss.SSS */
  clockTime: string;
  /** Z or ±HH:mm. Undefined for a wall-clock time. */
  utcOffset?: string;
}

const TIME_PATTERN = new RegExp(
  [
    String.raw`(?<!\d)(?<hour>\d{1,2})[:h](?<minute>[0-5]\d)`,
    String.raw`(?::(?<second>[0-5]\d)(?:[.,](?<fraction>\d+))?)?`,
    String.raw`(?: ?(?<meridiem>[ap])\.? ?m\b\.?)?`,
    String.raw`(?: ?(?<utc>z|utc|gmt)\b)?`,
    String.raw`(?: ?(?<offsetHours>[+-][01]\d):?(?<offsetMinutes>[0-5]\d)?(?![\d/.-]))?`,
  ].join(''),
  'i',
);

/** A time such as 9.33.45 that follows a complete date. */
const DOTTED_TIME_PATTERN = /(?<=\d[/.-]\d+[/.-]\d+,? )\d{1,2}(\.\d\d){1,2}$/;

function toHourOfDay(hour: number, meridiem: string | undefined): number {
  if (!meridiem || hour > 12) return hour;
  return (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Splits cell into its time of day, if it has a valid one, and the remaining text. */
export function extractTime(cell: string): { time?: TimeOfDay; remainder: string } {
  const text = cell.replace(DOTTED_TIME_PATTERN, (time) => time.replaceAll('.', ':'));
  const match = TIME_PATTERN.exec(text);
  if (!match?.groups) return { remainder: text };

  const { hour, minute, second = '00', fraction = '', meridiem } = match.groups;
  const hourOfDay = toHourOfDay(Number(hour), meridiem);
  if (hourOfDay > 23) return { remainder: text };

  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const clockTime = `${String(hourOfDay).padStart(2, '0')}:${minute}:${second}.${milliseconds}`;
  const { utc, offsetHours, offsetMinutes = '00' } = match.groups;
  const utcOffset = offsetHours ? `${offsetHours}:${offsetMinutes}` : utc && 'Z';
  return { time: { clockTime, utcOffset }, remainder: text.replace(match[0], ' ').trim() };
}
