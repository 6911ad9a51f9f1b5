import {
  counted,
  dayInZone,
  daysBetween,
  groupDigits,
  wallClock,
  type CalendarDay,
  type LapRange,
  type Timestamp,
} from '@racetrack/domain';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "Mar 2025". */
function showMonth(day: CalendarDay): string {
  return `${MONTHS[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;
}

/** "12 Mar 2025". A calendar day is read as text, so no time zone can shift it. */
export function showDay(day: CalendarDay): string {
  return `${Number(day.slice(8))} ${showMonth(day)}`;
}

/** "Today, 08:40", "4 Jan, 09:12" or "19 Jun 2026, 14:05", by the clocks of that zone. */
export function showMoment(at: Timestamp, timeZone: string, now: number = Date.now()): string {
  const { day, time } = wallClock(at, timeZone);
  const today = dayInZone(now, timeZone);
  if (day === today) return `Today, ${time}`;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return `${isThisYear ? showDay(day).slice(0, -5) : showDay(day)}, ${time}`;
}

/** "3 days", "5 months", "2 years". */
export function showSpan(days: number): string {
  if (days < 60) return counted(days, 'day');
  return days < 730 ? counted(Math.floor(days / 30.4), 'month') : counted(Math.floor(days / 365), 'year');
}

/** "today", "yesterday" or "3 days ago", counted in the calendar days of that zone. */
export function showAge(at: Timestamp, timeZone: string, now: number = Date.now()): string {
  const days = daysBetween(dayInZone(at, timeZone), dayInZone(now, timeZone));
  if (days <= 0) return 'today';
  return days === 1 ? 'yesterday' : `${showSpan(days)} ago`;
}

/** "1,012 m". */
export function showMetres(metres: number): string {
  return `${groupDigits(metres)} m`;
}

/** "982 to 1,308 m". */
export function showStretch({ startM, endM }: LapRange): string {
  return `${groupDigits(startM)} to ${showMetres(endM)}`;
}

/** "Tyre wall · T1 · 1,012 m", without the parts that are absent. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
