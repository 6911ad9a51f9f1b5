/** The app's mark, on a grid of 100: a lap with one asset on it. The icon files are drawn from it too. */
export const EMBLEM = {
  lap: 'M24 84C12 84 9 74 13 64L28 24C33 11 50 12 52 25L53 35C54 44 63 46 69 41C79 33 92 41 89 54L85 72C83 80 78 84 70 84Z',
  lapWidth: 10,
  pin: { cx: 52, cy: 84, r: 11 },
  pinRing: 4,
};
