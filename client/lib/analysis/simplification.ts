import { sum } from "d3-array";
import simplify from "simplify-js";

import type { PlanarPoint } from "./projection";

// The first tolerance grows with the excess of vertices, which saves passes on a long path.
const MIN_INITIAL_TOLERANCE_M = 0.5;
const MAX_INITIAL_TOLERANCE_M = 2.5;
const TOLERANCE_GROWTH = 1.5;

/** Douglas-Peucker is quadratic and deeply recursive on zigzags, so it runs on bounded chunks. */
const CHUNK_SIZE = 256;

function countVertices(lines: readonly PlanarPoint[][]): number {
  return sum(lines, (line) => line.length);
}

/** Keeps both ends of `line`, and returns the original vertex objects. */
export function simplifyLine<Item extends PlanarPoint>(line: Item[], toleranceM: number): Item[] {
  const kept = line.slice(0, 1);
  for (let start = 0; start < line.length - 1; start += CHUNK_SIZE) {
    const chunk = simplify(line.slice(start, start + CHUNK_SIZE + 1), toleranceM, true) as Item[];
    kept.push(...chunk.slice(1));
  }
  return kept;
}

/**
 * Raises the tolerance until `lines` have at most `maxVertexCount` vertices in all.
 * `maxVertexCount` is at least twice the number of lines.
 */
export function simplifyLines<Item extends PlanarPoint>(
  lines: Item[][],
  maxVertexCount: number,
): Item[][] {
  const excessRatio = Math.max(countVertices(lines) / maxVertexCount, 1);
  let toleranceM = Math.min(MIN_INITIAL_TOLERANCE_M * excessRatio, MAX_INITIAL_TOLERANCE_M);
  let simplified = lines;
  do {
    simplified = simplified.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= TOLERANCE_GROWTH;
  } while (countVertices(simplified) > maxVertexCount);
  return simplified;
}
