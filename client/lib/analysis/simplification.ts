import { sum } from "d3-array";
import simplify from "simplify-js";

import type { PlanarPoint } from "./projection";

const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_GROWTH = 1.5;

/** Douglas-Peucker is quadratic and deeply recursive on zigzags, so it runs on bounded chunks. */
const CHUNK_SIZE = 512;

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
  let simplified = lines;
  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    simplified = simplified.map((line) => simplifyLine(line, toleranceM));
    toleranceM *= TOLERANCE_GROWTH;
  } while (sum(simplified, (line) => line.length) > maxVertexCount);
  return simplified;
}
