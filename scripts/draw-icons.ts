// npx tsx scripts/draw-icons.ts    redraws assets/ from the emblem and the palette
import sharp from 'sharp';
import { EMBLEM } from '../src/theme/emblem';
import { PALETTES } from '../src/theme/tokens';

const { page, accent, good } = PALETTES.night;

/** `margin` is in units of the emblem's grid of 100. Android may crop a third of an adaptive icon. */
const FILES = [
  { name: 'icon', px: 1024, margin: 18, opaque: true },
  { name: 'emblem', px: 1024, margin: 50, opaque: false },
  { name: 'favicon', px: 96, margin: 4, opaque: true },
];

for (const { name, px, margin, opaque } of FILES) {
  const { cx, cy, r } = EMBLEM.pin;
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <path d="${EMBLEM.lap}" fill="none" stroke="${accent}" stroke-width="${EMBLEM.lapWidth}"/>
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${good}" stroke="${page}" stroke-width="${EMBLEM.pinRing}"/>
  </svg>`;
  void sharp(Buffer.from(svg))
    .flatten(opaque && { background: page })
    .toFile(`assets/${name}.png`);
}
