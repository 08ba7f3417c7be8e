import type { Point } from "./geometry";

/**
 * A path as delta-coded integer columns of equal length: the form in SQLite and on the wire.
 * Each value is the difference from the previous non-null value in its column.
 */
export interface EncodedPath {
  /** Microdegrees. */
  lat: number[];
  /** Microdegrees. */
  lon: number[];
  /** Milliseconds. */
  t: number[];
  /** Metres. */
  acc: number[];
  /** Decimetres. Empty when no point has an altitude. */
  alt: (number | null)[];
  /** Centimetres per second. Empty when no point has a speed. */
  speed: (number | null)[];
}

const MICRODEGREES_PER_DEGREE = 1e6;
const DECIMETRES_PER_METRE = 10;
const CENTIMETRES_PER_METRE = 100;

function createDeltaEncoder(scale: number): (value: number) => number {
  let previous = 0;
  return (value) => {
    const current = Math.round(value * scale);
    const delta = current - previous;
    previous = current;
    return delta;
  };
}

function createDeltaDecoder(scale: number): (delta: number) => number {
  let sum = 0;
  return (delta) => {
    sum += delta;
    return sum / scale;
  };
}

function encodeColumn(values: number[], scale: number): number[] {
  return values.map(createDeltaEncoder(scale));
}

function encodeOptionalColumn(values: (number | undefined)[], scale: number): (number | null)[] {
  if (values.every((value) => value === undefined)) return [];
  const encodeValue = createDeltaEncoder(scale);
  return values.map((value) => (value === undefined ? null : encodeValue(value)));
}

function decodeOptionalColumn(deltas: (number | null)[], scale: number): (number | undefined)[] {
  const decodeDelta = createDeltaDecoder(scale);
  return deltas.map((delta) => (delta === null ? undefined : decodeDelta(delta)));
}

export function encodePath(path: readonly Point[]): EncodedPath {
  const getColumn = <Key extends keyof Point>(key: Key): Point[Key][] =>
    path.map((point) => point[key]);
  return {
    lat: encodeColumn(getColumn("lat"), MICRODEGREES_PER_DEGREE),
    lon: encodeColumn(getColumn("lon"), MICRODEGREES_PER_DEGREE),
    t: encodeColumn(getColumn("t"), 1),
    acc: encodeColumn(getColumn("accM"), 1),
    alt: encodeOptionalColumn(getColumn("alt"), DECIMETRES_PER_METRE),
    speed: encodeOptionalColumn(getColumn("speedMps"), CENTIMETRES_PER_METRE),
  };
}

export function decodePath(encoded: EncodedPath): Point[] {
  const lats = encoded.lat.map(createDeltaDecoder(MICRODEGREES_PER_DEGREE));
  const lons = encoded.lon.map(createDeltaDecoder(MICRODEGREES_PER_DEGREE));
  const times = encoded.t.map(createDeltaDecoder(1));
  const accuracies = encoded.acc.map(createDeltaDecoder(1));
  const altitudes = decodeOptionalColumn(encoded.alt, DECIMETRES_PER_METRE);
  const speeds = decodeOptionalColumn(encoded.speed, CENTIMETRES_PER_METRE);
  return times.map((t, index) => {
    const point: Point = { lat: lats[index], lon: lons[index], t, accM: accuracies[index] };
    if (altitudes[index] !== undefined) point.alt = altitudes[index];
    if (speeds[index] !== undefined) point.speedMps = speeds[index];
    return point;
  });
}

/** Rounds `path` to the stored precision, so that every device computes the same metrics. */
export function quantizePath(path: readonly Point[]): Point[] {
  return decodePath(encodePath(path));
}
