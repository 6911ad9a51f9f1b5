const MB = 1024 * 1024;

/** Past these, the answer is a quick refusal. */
export const LIMITS = {
  assetsPerCircuit: 50_000,
  tableFileBytes: 20 * MB,
  unpackedFileBytes: 100 * MB,
  registerRows: 50_000,
  sectorsPerImport: 200,
  gripRows: 200_000,
  outlineFilePoints: 50_000,
  /** A longer outline is thinned to this when it is read, because every device holds it. */
  storedOutlinePoints: 4_000,
  jsonBodyBytes: 2 * MB,
  textCharacters: 10_000,
  nameCharacters: 200,
  codeCharacters: 64,
  /** Keeps one queued write well under the size of a phone's storage entry. */
  idsPerWrite: 2_000,
  routePointsPerWrite: 5_000,
  mediaBytes: { photo: 25 * MB, video: 200 * MB, audio: 25 * MB, file: 25 * MB },
  videoSeconds: 120,
  audioSeconds: 600,
  photoLongSidePx: 2560,
} as const;
