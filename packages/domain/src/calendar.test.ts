import { afterEach, expect, test, vi } from 'vitest';
import { instantInZone, isTimeZone, wallClock } from './calendar';

const RealFormat = Intl.DateTimeFormat;

/** Formatters are cached by zone, so each test takes zones of its own. */
function asOnHermes(alter: (options: Intl.DateTimeFormatOptions) => Intl.DateTimeFormatOptions) {
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options = {}) {
    return new RealFormat(locale, alter(options));
  });
}

afterEach(() => vi.restoreAllMocks());

test('the hour after midnight is hour 0 on Android too, which calls it 24', () => {
  asOnHermes((options) => ({ ...options, hourCycle: 'h24' }));
  expect(wallClock('2027-06-30T22:10:00Z', 'Europe/Rome')).toEqual({ day: '2027-07-01', time: '00:10' });
  expect(instantInZone('2027-07-01', '00:00', 'Europe/London')).toBe('2027-06-30T23:00:00.000Z');
});

test('a zone that the phone lists under its other name still tells the time', () => {
  asOnHermes((options) => {
    if (['Asia/Kolkata', 'America/Indianapolis'].includes(options.timeZone!)) throw new RangeError();
    return options;
  });
  expect(wallClock('2027-03-01T09:00:00Z', 'Asia/Kolkata').time).toBe('14:30');
  expect(wallClock('2027-03-01T09:00:00Z', 'America/Indianapolis').time).toBe('04:00');
  expect(isTimeZone('Asia/Nowhere')).toBe(false);
});
