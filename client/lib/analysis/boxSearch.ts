import type Flatbush from "flatbush";

import type { PlanarPoint } from "./projection";

const MARGIN_M = 8;

/** Returns the indices of all items within `radiusM` of `point`, and of some further away. */
export type BoxSearch = (point: PlanarPoint, radiusM: number) => readonly number[];

/** Consecutive points of a path are close, so one search with a margin serves several of them. */
export function createBoxSearch(index: Flatbush): BoxSearch {
  let last = { x: 0, y: 0, halfWidthM: -1, indices: [] as number[] };
  return ({ x, y }, radiusM) => {
    const slackM = last.halfWidthM - radiusM;
    const isReusable =
      slackM <= 2 * MARGIN_M && Math.abs(x - last.x) <= slackM && Math.abs(y - last.y) <= slackM;
    if (!isReusable) {
      const halfWidthM = radiusM + MARGIN_M;
      const indices = index.search(x - halfWidthM, y - halfWidthM, x + halfWidthM, y + halfWidthM);
      last = { x, y, halfWidthM, indices };
    }
    return last.indices;
  };
}
