import type { Coordinate } from "@/lib/domain/geometry";

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export interface Projection {
  project(coordinate: Coordinate): PlanarPoint;
  unproject(point: PlanarPoint): Coordinate;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

// WGS 84.
const EQUATORIAL_METRES_PER_DEGREE = 6_378_137 * RADIANS_PER_DEGREE;
const ECCENTRICITY_SQUARED = 0.00669437999014;

/** Maps `angleDeg` to the range from -180 to 180. */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

function getMetresPerDegree(lat: number): PlanarPoint {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const curvature = 1 / (1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine));
  const normalScale = EQUATORIAL_METRES_PER_DEGREE * Math.sqrt(curvature);
  return { x: normalScale * cosine, y: normalScale * curvature * (1 - ECCENTRICITY_SQUARED) };
}

/** An equirectangular projection, accurate to 0.3% within 10 km of `origin` at latitude 60°. */
export function createProjection(origin: Coordinate): Projection {
  const scale = getMetresPerDegree(origin.lat);
  return {
    project: ({ lat, lon }) => ({
      x: wrapDegrees(lon - origin.lon) * scale.x,
      y: (lat - origin.lat) * scale.y,
    }),
    unproject: ({ x, y }) => ({
      lat: origin.lat + y / scale.y,
      lon: wrapDegrees(origin.lon + x / scale.x),
    }),
  };
}

function getOffsetM(from: Coordinate, to: Coordinate): PlanarPoint {
  const scale = getMetresPerDegree((from.lat + to.lat) / 2);
  return { x: wrapDegrees(to.lon - from.lon) * scale.x, y: (to.lat - from.lat) * scale.y };
}

/** A flat-earth distance, accurate to 0.1% up to a few hundred kilometres. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const { x, y } = getOffsetM(from, to);
  return Math.sqrt(x * x + y * y);
}

/** Clockwise from true north, from 0 to 360. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const { x, y } = getOffsetM(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getPlanarDistanceM(from: PlanarPoint, to: PlanarPoint): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  return Math.sqrt(x * x + y * y);
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * fraction),
  };
}
