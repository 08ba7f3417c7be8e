import Flatbush from "flatbush";

import type { Point } from "@/lib/domain/geometry";

import { type Coverage, createCoverage } from "./coverage";
import { type LocatedMarker, locateMarkers } from "./markerLocation";
import { getSpeedMps } from "./motion";
import { trimPath } from "./path";
import type { PlanarPoint } from "./projection";
import { buildTrail, type Trail } from "./trail";
import { createTrailLocator } from "./trailLocator";
import { getDirection, indexSegments, type SegmentIndex } from "./trailSegments";
import type { TrackInput, WalkInput, WalkSample } from "./types";
import { measureVertices, type Vertex } from "./vertices";

export interface LocatedSample extends WalkSample, Vertex {
  deviationM: number;
  isBesideTrailGap: boolean;
}

/** The geometry that every part of the analysis reads, computed once. */
export interface WalkContext {
  trail: Trail;
  corridorM: number;
  lineLengthM: number;
  /** The trimmed walk path; `samples` has the same indices. */
  path: Point[];
  samples: LocatedSample[];
  coverage: Coverage;
  /** In `seq` order. */
  markers: LocatedMarker[];
  /** Returns the indices of the samples within `radiusM` of `point`, nearest first. */
  findSamples(point: PlanarPoint, radiusM: number, maxCount?: number): number[];
}

function locateSamples(path: Point[], trail: Trail, segmentIndex: SegmentIndex): LocatedSample[] {
  const locatePoint = createTrailLocator(segmentIndex);
  const vertices = measureVertices(path, trail.projection);
  let heading: PlanarPoint = { x: 0, y: 0 };
  return vertices.map((vertex, index) => {
    const previous = vertices[index - 1] ?? vertex;
    if (vertex.distanceM > previous.distanceM) heading = getDirection(previous, vertex);
    const { trailDistanceM, driftM, isBesideTrailGap } = locatePoint(vertex, heading);
    // The first point has no previous step, so it takes the speed of the next one.
    const speedIndex = index === 0 && path.length > 1 ? 1 : index;
    return {
      lat: vertex.lat,
      lon: vertex.lon,
      x: vertex.x,
      y: vertex.y,
      t: vertex.t,
      distanceM: vertex.distanceM,
      walkDistanceM: vertex.distanceM,
      isAfterGap: vertex.isAfterGap,
      trailDistanceM,
      driftM,
      deviationM: Math.abs(driftM),
      isBesideTrailGap,
      speedMps: getSpeedMps(path[speedIndex - 1] ?? path[0], path[speedIndex]),
      altM: path[index].alt ?? null,
    };
  });
}

function indexSamples(samples: readonly PlanarPoint[]): WalkContext["findSamples"] {
  if (samples.length === 0) return () => [];
  const index = new Flatbush(samples.length);
  for (const { x, y } of samples) index.add(x, y);
  index.finish();
  return ({ x, y }, radiusM, maxCount) => index.neighbors(x, y, maxCount, radiusM);
}

export function buildWalkContext(track: TrackInput, walk: WalkInput): WalkContext {
  const trail = buildTrail(track.path);
  const segmentIndex = indexSegments(trail);
  const path = trimPath(walk.path, walk.trim ?? null);
  const samples = locateSamples(path, trail, segmentIndex);
  const coverage = createCoverage(trail, walk.corridorM);
  for (const sample of samples) coverage.addPoint(sample);
  return {
    trail,
    corridorM: walk.corridorM,
    lineLengthM: walk.lineLengthM,
    path,
    samples,
    coverage,
    markers: locateMarkers(track.markers, trail, segmentIndex),
    findSamples: indexSamples(samples),
  };
}
