import { describe, expect, test } from 'vitest';
import { PALETTES, TONES } from './tokens';

/** WCAG 2.2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'surface', 'card', 'raised'];
const INKS = ['ink', 'soft', 'muted', 'link', 'good', 'monitor', 'poor', 'failed'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ...Object.values(TONES).flatMap(({ ink, ground }) => [
    [ink, ground],
    ['ink', ground],
  ]),
  ['onAccent', 'accent'],
];

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const weakerThan = (ratio, pairs) => pairs.filter(([a, b]) => contrast(palette[a], palette[b]) < ratio);

  test('keeps text at a contrast of 4.5', () => {
    expect(weakerThan(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('keeps the edges of controls at a contrast of 3', () => {
    const edges = GROUNDS.flatMap((ground) => [
      ['edge', ground],
      ['accent', ground],
    ]);
    expect(weakerThan(3, edges)).toEqual([]);
  });
});
