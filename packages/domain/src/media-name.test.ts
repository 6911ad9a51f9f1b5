import { expect, test } from 'vitest';
import { mediaFileName } from './media-name';

const id = '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed';

test.each([
  ['photo', null, 'image/jpeg', 'photo-1b9d6bcd.jpg'],
  ['video', null, 'video/webm;codecs=vp8', 'video-1b9d6bcd.webm'],
  ['audio', null, 'audio/mp4', 'audio-1b9d6bcd.m4a'],
  ['file', 'Prüfbericht Südkehre.pdf', 'application/pdf', 'Prüfbericht Südkehre.pdf'],
  ['file', '../../100% #1\r\n.pdf', 'application/pdf', '_.._100_ _1__.pdf'],
  ['file', 'Survey [2] m^2.pdf', 'application/pdf', 'Survey _2_ m_2.pdf'],
  ['file', '..', 'application/octet-stream', 'file-1b9d6bcd.bin'],
] as const)('a %s called %j', (kind, name, mime, expected) => {
  expect(mediaFileName({ id, kind, name, mime })).toBe(expected);
});

test('a long name keeps its extension, and fits a file system', () => {
  const name = mediaFileName({ id, kind: 'file', name: `${'🏁'.repeat(98)}.pdf`, mime: 'application/pdf' });
  expect(name).toMatch(/^(🏁)+\.pdf$/u);
  expect(Buffer.byteLength(name)).toBeLessThan(255);
});
