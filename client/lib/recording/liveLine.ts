import simplify from "simplify-js";

import {
  createProjection,
  getPlanarDistanceM,
  type PlanarPoint,
  type Projection,
} from "@/lib/analysis/projection";
import type { Coordinate } from "@/lib/domain/geometry";

/** `settled` and `gaps` keep their identity between most fixes, so a map redraws only `tail`. */
export interface LivePolylines {
  start: Coordinate | null;
  settled: readonly Coordinate[][];
  gaps: readonly Coordinate[][];
  tail: readonly Coordinate[];
}

interface Vertex extends PlanarPoint {
  coordinate: Coordinate;
  /** The number of GPS gaps before this vertex. */
  gapCount: number;
}

export const MAX_SETTLED_VERTICES = 800;
export const MAX_TAIL_VERTICES = 24;
const MIN_VERTEX_SPACING_M = 2;
const INITIAL_TOLERANCE_M = 0.5;

/** Simplifies to half the limit, so that the next run is hundreds of vertices away. */
function compactVertices(vertices: Vertex[]): Vertex[] {
  let compacted = vertices;
  for (let toleranceM = INITIAL_TOLERANCE_M; compacted.length > MAX_SETTLED_VERTICES / 2;) {
    compacted = simplify(compacted, toleranceM, true) as Vertex[];
    toleranceM *= 1.5;
  }
  return compacted;
}

function splitAtGaps(vertices: readonly Vertex[]): Pick<LivePolylines, "settled" | "gaps"> {
  const runs = [[vertices[0].coordinate]];
  const gaps: Coordinate[][] = [];
  for (let index = 1; index < vertices.length; index++) {
    const [previous, current] = [vertices[index - 1], vertices[index]];
    if (current.gapCount > previous.gapCount) {
      gaps.push([previous.coordinate, current.coordinate]);
      runs.push([]);
    }
    runs[runs.length - 1].push(current.coordinate);
  }
  return { settled: runs.filter((run) => run.length > 1), gaps };
}

/** The line drawn while recording. Its size is bounded however long the recording runs. */
export class LiveLine {
  polylines: LivePolylines = { start: null, settled: [], gaps: [], tail: [] };
  private projection: Projection | null = null;
  private settled: Vertex[] = [];
  private tail: Vertex[] = [];

  extend(coordinate: Coordinate, isAfterGap: boolean): void {
    this.projection ??= createProjection(coordinate);
    if (!this.polylines.start) this.polylines = { ...this.polylines, start: coordinate };
    const previous = this.tail.at(-1);
    const gapCount = (previous?.gapCount ?? 0) + Number(isAfterGap);
    const vertex = { ...this.projection.project(coordinate), coordinate, gapCount };
    if (previous && !isAfterGap && getPlanarDistanceM(previous, vertex) < MIN_VERTEX_SPACING_M) {
      return;
    }
    this.tail.push(vertex);
    if (isAfterGap || this.tail.length > MAX_TAIL_VERTICES) this.settleTail(vertex);
    else this.polylines = { ...this.polylines, tail: this.tail.map((item) => item.coordinate) };
  }

  private settleTail(lastVertex: Vertex): void {
    // The tail starts on the last settled vertex.
    const vertices = [...this.settled.slice(0, -1), ...this.tail];
    this.settled = vertices.length > MAX_SETTLED_VERTICES ? compactVertices(vertices) : vertices;
    this.tail = [lastVertex];
    this.polylines = {
      ...this.polylines,
      ...splitAtGaps(this.settled),
      tail: [lastVertex.coordinate],
    };
  }
}
