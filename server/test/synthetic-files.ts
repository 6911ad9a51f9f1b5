/** Well-formed files of any size, for the tests of the limits and for the benchmarks. */

const LAP_M = 5_000;

/** On a circle of about 5 km. */
function positionAt(share: number): { lat: string; lng: string } {
  const angle = share * 2 * Math.PI;
  return {
    lat: (52 + 0.00715 * Math.cos(angle)).toFixed(7),
    lng: (-1 + 0.0116 * Math.sin(angle)).toFixed(7),
  };
}

function linesOf(count: number, line: (index: number, at: { lat: string; lng: string }) => string): string[] {
  return Array.from({ length: count }, (_, index) => line(index, positionAt(index / count)));
}

/** Every asset is in the sector T1. */
export function registerFile(rows: number): Buffer {
  const lines = linesOf(rows, (index, { lat, lng }) => {
    const condition = index % 9 === 0 ? 'monitor' : 'good';
    return `TW-${index},tyre_wall,T1,${lat},${lng},2019-04-01,${condition},"Four rows, belted"`;
  });
  return Buffer.from(['code,type,sector,lat,lng,installed_on,condition,notes', ...lines].join('\n'));
}

export function gripFile(rows: number): Buffer {
  const lines = linesOf(
    rows,
    (index, { lat, lng }) => `${((index / rows) * LAP_M).toFixed(2)},${lat},${lng},0.${40 + (index % 37)}`,
  );
  return Buffer.from(['distance_m,lat,lng,mu', ...lines].join('\n'));
}

export const OUTLINE_FILES = {
  geojson: (points: number) =>
    Buffer.from(
      `{"type":"LineString","coordinates":[${linesOf(points, (_, { lat, lng }) => `[${lng},${lat}]`)}]}`,
    ),
  gpx: (points: number) => {
    const lines = linesOf(points, (_, { lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`);
    return Buffer.from(`<gpx><trk><trkseg>${lines.join('')}</trkseg></trk></gpx>`);
  },
  kml: (points: number) => {
    const line = linesOf(points, (_, { lat, lng }) => `${lng},${lat},0`).join(' ');
    return Buffer.from(
      `<kml><Placemark><LineString><coordinates>${line}</coordinates></LineString></Placemark></kml>`,
    );
  },
};
