import { line } from "d3-shape";

const traceLine = line<{ x: number; y: number }>(
  (point) => point.x,
  (point) => point.y,
).digits(2);

/** SVG path data with one subpath for each polyline. */
export function toPathData(polylines: readonly (readonly { x: number; y: number }[])[]): string {
  return polylines.map((polyline) => traceLine(polyline) ?? "").join("");
}
