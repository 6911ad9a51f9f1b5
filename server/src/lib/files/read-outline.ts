import { groupDigits, LIMITS, Refusal, type LngLat } from '@racetrack/domain';
import type { Shape } from '@racetrack/domain/files';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, type Document } from '@xmldom/xmldom';
import { decodeText, isZip } from './text';
import { unzipParts } from './unzip';

const FORMATS = 'GeoJSON, GPX or KML';
/** A point takes up to three elements and attributes, and each of those most of a kilobyte once parsed. */
const MOST_MARKUP = 3.2 * LIMITS.outlineFilePoints;
/** The height, time and pulse inside a GPX point would take five times the memory of its position. */
const POINT_DETAILS = /(<(trkpt|rtept)\s[^<>]*[^/<>]>)[^]{0,2000}?(?=<\/\2>)/g;
const DEEPEST_NESTING = 10;

const badFile = (message: string) => new Refusal('bad_file', message);
const badPoint = () => badFile('A line in the file has a point that is not a pair of numbers.');

function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toLine(coordinates: unknown): LngLat[] {
  return listOf(coordinates).map((position) => {
    const [lng, lat] = listOf(position);
    if (typeof lng === 'number' && typeof lat === 'number') return [lng, lat];
    throw badPoint();
  });
}

function shapesIn(node: unknown, depth = 0): Shape[] {
  if (!node || typeof node !== 'object' || depth > DEEPEST_NESTING) return [];
  const { type, coordinates, geometry, geometries, features } = node as Record<string, unknown>;
  const area = (rings: unknown): Shape => ({ parts: [toLine(listOf(rings)[0])], isArea: true });
  switch (type) {
    case 'LineString':
      return [{ parts: [toLine(coordinates)], isArea: false }];
    case 'MultiLineString':
      return [{ parts: listOf(coordinates).map(toLine), isArea: false }];
    case 'Polygon':
      return [area(coordinates)];
    case 'MultiPolygon':
      return listOf(coordinates).map(area);
    default:
      return listOf(Array.isArray(node) ? node : (features ?? geometries ?? [geometry])).flatMap((child) =>
        shapesIn(child, depth + 1),
      );
  }
}

/** Counted in the text, so that a file with far too many points is refused before it is built in memory. */
function checkMarkup(text: string, opener: RegExp, most = MOST_MARKUP): void {
  for (let count = 0; opener.test(text);) {
    if (++count > most) {
      throw new Refusal(
        'too_large',
        `The file holds too much. Use one lap of at most ${groupDigits(LIMITS.outlineFilePoints)} points.`,
      );
    }
  }
}

function fromJson(text: string): unknown {
  checkMarkup(text, /[[{]/g);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw badFile(`The GeoJSON file is damaged or cut short: ${(error as Error).message}.`);
  }
}

/** The library would pass over a point that it cannot read, and so cut a corner unseen. */
function checkGpxPoints(document: Document): void {
  for (const tag of ['trkpt', 'rtept']) {
    for (const point of Array.from(document.getElementsByTagName(tag))) {
      if (!['lat', 'lon'].every((name) => Number.isFinite(Number(point.getAttribute(name) || NaN))))
        throw badPoint();
    }
  }
}

function fromXml(whole: string): unknown {
  checkMarkup(whole, /<(?:trkpt|rtept)\s/g, LIMITS.outlineFilePoints);
  const text = whole.replace(POINT_DETAILS, '$1');
  checkMarkup(text, /<[^/]|=["']|\d,[-\d.]+\s/g);
  try {
    // Slips that leave the points whole, such as a bare & in a name, are passed over. Fatal ones throw.
    const document = new DOMParser({ onError() {} }).parseFromString(text, 'text/xml');
    if (document.documentElement?.localName !== 'gpx') return kml(document);
    checkGpxPoints(document);
    return gpx(document);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : badFile('The GPX or KML file is damaged or cut short. Save it again.');
  }
}

/** Google Earth saves KML zipped, as KMZ. */
function kmlIn(archive: Buffer): Buffer {
  const [first] = unzipParts(archive, (name) => /\.kml$/i.test(name)).values();
  if (!first) throw badFile(`This archive holds no KML file. Use ${FORMATS}.`);
  if (first.length > LIMITS.tableFileBytes)
    throw new Refusal('too_large', 'The KML file in this archive is too large.');
  return first;
}

/** The lines and areas of a GeoJSON, GPX, KML or KMZ file, whichever the content is. */
export async function readShapes(bytes: Buffer): Promise<Shape[]> {
  const text = (await decodeText(isZip(bytes) ? kmlIn(bytes) : bytes, FORMATS)).trim();
  if (/^[[{]/.test(text)) return shapesIn(fromJson(text));
  if (text.startsWith('<')) return shapesIn(fromXml(text));
  throw badFile(`This is not a ${FORMATS} file.`);
}
