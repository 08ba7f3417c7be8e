import Flatbush from "flatbush";
import { clamp } from "@/lib/numbers";

import { createBoxSearch } from "./boxSearch";
import type { PlanarPoint } from "./projection";
import { interpolateSegment, type Trail } from "./trail";

const RESOLUTION_M = 1;

/** Bounds memory on an imported trail of over 100 km, at a coarser resolution. */
const MAX_SAMPLE_COUNT = 100_000;

/** Consecutive samples share one index entry. */
const SAMPLES_PER_BLOCK = 16;
const INDEX_NODE_SIZE = 8;

interface TrailSample extends PlanarPoint {
  isHeld: boolean;
}

export interface Coverage {
  /** Marks the trail within the corridor's width of `point` as held. */
  addPoint(point: PlanarPoint): void;
  getHeldPct(): number;
  getHeldPctBetween(startM: number, endM: number): number;
}

function sampleTrail({ vertices, lengthM }: Trail): TrailSample[] {
  const count = clamp(Math.round(lengthM / RESOLUTION_M), 1, MAX_SAMPLE_COUNT);
  const samples: TrailSample[] = [];
  let endIndex = 1;
  for (let index = 0; index < count; index++) {
    const distanceM = ((index + 0.5) * lengthM) / count;
    while (vertices[endIndex].distanceM < distanceM) endIndex++;
    const { x, y } = interpolateSegment(vertices[endIndex - 1], vertices[endIndex], distanceM);
    samples.push({ x, y, isHeld: false });
  }
  return samples;
}

function indexBlocks(blocks: readonly TrailSample[][]): Flatbush {
  const index = new Flatbush(blocks.length, INDEX_NODE_SIZE);
  for (const block of blocks) {
    const xs = block.map((sample) => sample.x);
    const ys = block.map((sample) => sample.y);
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();
  return index;
}

/** Accumulates the held share of `trail`. The cost of a point does not depend on earlier points. */
export function createCoverage(trail: Trail, corridorM: number): Coverage {
  const samples = sampleTrail(trail);
  const unheldByBlock: TrailSample[][] = [];
  for (let start = 0; start < samples.length; start += SAMPLES_PER_BLOCK) {
    unheldByBlock.push(samples.slice(start, start + SAMPLES_PER_BLOCK));
  }
  const findBlocks = createBoxSearch(indexBlocks(unheldByBlock));
  let heldCount = 0;

  return {
    addPoint(point) {
      const { x, y } = point;
      for (const block of findBlocks(point, corridorM)) {
        const unheld = unheldByBlock[block];
        if (unheld.length === 0) continue;
        unheldByBlock[block] = unheld.filter((sample) => {
          const offsetX = sample.x - x;
          const offsetY = sample.y - y;
          sample.isHeld = offsetX * offsetX + offsetY * offsetY <= corridorM * corridorM;
          return !sample.isHeld;
        });
        heldCount += unheld.length - unheldByBlock[block].length;
      }
    },
    getHeldPct: () => (100 * heldCount) / samples.length,
    getHeldPctBetween(startM, endM) {
      const getIndex = (distanceM: number): number =>
        Math.round((distanceM / trail.lengthM) * samples.length);
      const section = samples.slice(getIndex(startM), getIndex(endM));
      return (100 * section.filter((sample) => sample.isHeld).length) / (section.length || 1);
    },
  };
}
