import type { Coordinate, Outline, Point } from "@/lib/domain/geometry";
import { MAX_OUTLINE_VERTICES } from "@/lib/domain/limits";

import { simplifyLines } from "./simplification";
import type { Excursion, LineSegment, PathSegment, WalkSample, WalkSegment } from "./types";
import { createPathProjection, isMovingVertex, measureVertices, type Vertex } from "./vertices";
import type { WalkContext } from "./walkContext";

const MAX_LINE_VERTICES = 2000;

/** Native maps are slow with many short polylines. */
const MAX_SEGMENT_COUNT = 200;

interface Run<Kind> {
  kind: Kind;
  vertices: Vertex[];
}

function getCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat, lon };
}

function getMovingVertices(path: readonly Point[]): Vertex[] {
  return measureVertices(path, createPathProjection(path)).filter(isMovingVertex);
}

function splitIntoRuns<Item extends Vertex, Kind>(
  vertices: readonly Item[],
  getStepKind: (from: Item, to: Item) => Kind,
): Run<Kind>[] {
  const runs: Run<Kind>[] = [];
  for (let index = 1; index < vertices.length; index++) {
    const kind = getStepKind(vertices[index - 1], vertices[index]);
    const run = runs.at(-1);
    if (run?.kind === kind) run.vertices.push(vertices[index]);
    else runs.push({ kind, vertices: [vertices[index - 1], vertices[index]] });
  }
  return runs;
}

/** Merges short runs into the previous one until few enough remain. `keptKind` runs stay. */
function limitRunCount<Kind>(runs: Run<Kind>[], keptKind: Kind): Run<Kind>[] {
  let limited = runs;
  for (let minLengthM = 1; limited.length > MAX_SEGMENT_COUNT; minLengthM *= 2) {
    const merged: Run<Kind>[] = [];
    for (const { kind, vertices } of limited) {
      const previous = merged.at(-1);
      const lengthM = vertices[vertices.length - 1].distanceM - vertices[0].distanceM;
      if (previous && (previous.kind === kind || (kind !== keptKind && lengthM < minLengthM))) {
        for (const vertex of vertices.slice(1)) previous.vertices.push(vertex);
      } else {
        merged.push({ kind, vertices: [...vertices] });
      }
    }
    limited = merged;
  }
  return limited;
}

function simplifyRuns<Kind extends string>(
  runs: Run<Kind>[],
  pinnedVertices: ReadonlySet<Coordinate>,
): LineSegment<Kind>[] {
  const lines = runs.map((run) => run.vertices);
  const kept = new Set(simplifyLines(lines, MAX_LINE_VERTICES - pinnedVertices.size).flat());
  return runs.map(({ kind, vertices }) => ({
    kind,
    coordinates: vertices
      .filter((vertex) => kept.has(vertex) || pinnedVertices.has(vertex))
      .map(getCoordinate),
  }));
}

export function buildOutline(path: readonly Point[]): Outline {
  const [outline] = simplifyLines([getMovingVertices(path)], MAX_OUTLINE_VERTICES);
  return outline.map(({ lat, lon }) => [lat, lon]);
}

/** Returns `path` as one line for drawing, without stationary drift. */
export function simplifyPath(path: readonly Point[]): Coordinate[] {
  const [line] = simplifyLines([getMovingVertices(path)], MAX_LINE_VERTICES);
  return line.map(getCoordinate);
}

/** Splits moving `vertices` at their gaps, for drawing. */
export function buildVertexSegments(vertices: readonly Vertex[]): PathSegment[] {
  const runs = splitIntoRuns(vertices, (_, to) => (to.isAfterGap ? "gap" : "recorded"));
  return simplifyRuns(limitRunCount(runs, "recorded"), new Set());
}

/** Returns `path` for drawing, split at its gaps and without stationary drift. */
export function buildPathSegments(path: readonly Point[]): PathSegment[] {
  return buildVertexSegments(getMovingVertices(path));
}

/** Returns the walk for drawing, with the furthest point of each of the largest excursions. */
export function buildWalkSegments(
  { samples, corridorM }: WalkContext,
  excursions: readonly Excursion[],
): WalkSegment[] {
  const peaks = new Set<WalkSample>(
    [...excursions]
      .sort((left, right) => right.maxDevM - left.maxDevM)
      .slice(0, MAX_SEGMENT_COUNT)
      .map((excursion) => excursion.peak),
  );
  const drawn = samples.filter(
    (sample, index) => isMovingVertex(sample, index, samples) || peaks.has(sample),
  );
  const runs = splitIntoRuns(drawn, (from, to): WalkSegment["kind"] => {
    if (to.isAfterGap) return "gap";
    return from.deviationM > corridorM || to.deviationM > corridorM ? "outside" : "inside";
  });
  return simplifyRuns(limitRunCount(runs, "outside"), peaks);
}
