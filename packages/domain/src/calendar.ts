import type { CalendarDay, Timestamp } from './records/types';

export const DAY_MS = 86_400_000;
/** Every time zone's offset is a multiple of this. */
const ZONE_STEP_MS = 15 * 60_000;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** Hermes takes only the names that its phone lists, and a phone may list a renamed zone by either name. */
const RENAMED_ZONES = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['Etc/UTC', 'UTC'],
];

function newClock(timeZone: string): Intl.DateTimeFormat {
  const two = '2-digit';
  const digits = { year: 'numeric', month: two, day: two, hour: two, minute: two, hourCycle: 'h23' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...digits, timeZone });
  } catch (error) {
    const otherName = RENAMED_ZONES.find((names) => names.includes(timeZone))?.find(
      (name) => name !== timeZone,
    );
    if (!otherName) throw error;
    return new Intl.DateTimeFormat('en-US', { ...digits, timeZone: otherName });
  }
}

function clockOf(timeZone: string): Intl.DateTimeFormat {
  let clock = clocks.get(timeZone.toLowerCase());
  if (!clock) clocks.set(timeZone.toLowerCase(), (clock = newClock(timeZone)));
  return clock;
}

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(clockOf(name));
  } catch {
    return false;
  }
}

/** What a calendar and a clock in that zone showed at that instant. `time` is `HH:mm`. */
export function wallClock(at: Timestamp | number, timeZone: string): { day: CalendarDay; time: string } {
  const [month, day, year = '', hour, minute] = clockOf(timeZone).format(new Date(at)).match(/\d+/g) ?? [];
  // Hermes on Android counts hours from 1 to 24, whatever `hourCycle` says.
  return {
    day: `${year.padStart(4, '0')}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

export function dayInZone(at: Timestamp | number, timeZone: string): CalendarDay {
  return wallClock(at, timeZone).day;
}

export function shiftDay(day: CalendarDay, days: number): CalendarDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDay, to: CalendarDay): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** The instant at which that zone's clocks show this day and time. A time that they skip gives the one an hour on. */
export function instantInZone(day: CalendarDay, time: string, timeZone: string): Timestamp {
  const asIfUtc = Date.parse(`${day}T${time}:00Z`);
  const offsetAt = (instant: number): number => {
    const shown = wallClock(instant, timeZone);
    return Math.round((Date.parse(`${shown.day}T${shown.time}:00Z`) - instant) / ZONE_STEP_MS) * ZONE_STEP_MS;
  };
  const [earlier, later] = [offsetAt(asIfUtc - DAY_MS), offsetAt(asIfUtc + DAY_MS)];
  const onlyLaterFits = offsetAt(asIfUtc - earlier) !== earlier && offsetAt(asIfUtc - later) === later;
  return new Date(asIfUtc - (onlyLaterFits ? later : earlier)).toISOString();
}

/** The instants of a range of days in a zone: `start` is inside it and `end` is the first one after it. */
export function rangeInZone(
  from: CalendarDay,
  to: CalendarDay,
  timeZone: string,
): { start: Timestamp; end: Timestamp } {
  return {
    start: instantInZone(from, '00:00', timeZone),
    end: instantInZone(shiftDay(to, 1), '00:00', timeZone),
  };
}

/** When something was observed by the server's clock: the device's clock is trusted only for how long ago it was. */
export function correctForClock(now: Timestamp, observedAt?: Timestamp, sentAt?: Timestamp): Timestamp {
  if (!observedAt) return now;
  const ageMs = Math.max(0, Date.parse(sentAt ?? now) - Date.parse(observedAt));
  return new Date(Math.max(0, Date.parse(now) - ageMs)).toISOString();
}
