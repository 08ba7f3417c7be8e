import { extent, range } from "d3-array";

import type { Outline } from "@/lib/domain/geometry";
import { MAX_OUTLINE_VERTICES, MAX_TRACK_NAME_LENGTH } from "@/lib/domain/limits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatCount } from "@/lib/format/labels";
import { formatDateTime, formatDuration } from "@/lib/format/time";

import { FileError } from "@/lib/files/errors";
import type { GpxDocument, GpxLine } from "@/lib/files/gpx/types";
import { toFieldText } from "./text";

export function assertHasLines({ lines, waypoints }: GpxDocument): void {
  if (lines.length > 0) return;
  throw new FileError(
    waypoints.length > 0
      ? `The file has ${formatCount(waypoints.length, "waypoint")} but no track or route.`
      : "The file has no track or route in it.",
  );
}

export function getLineName(line: GpxLine): string | null {
  const name = toFieldText(line.name, MAX_TRACK_NAME_LENGTH);
  return name && name.replace(/\s*[\t\n]\s*/g, " ");
}

/** What tells `line` apart from the others in its file. */
export function describeLine({ isRoute, points, trackExtension }: GpxLine): string {
  if (trackExtension) return `Laid ${formatDateTime(trackExtension.laidStart)}`;
  const pointCount = formatCount(points.length, "point");
  if (isRoute) return `Planned route · ${pointCount}`;
  const [start = 0, end = 0] = extent(points, (point) => point.t);
  if (start === end) return `No times · ${pointCount}`;
  return `${formatDateTime(start)} · ${formatDuration((end - start) / MS_PER_SECOND)}`;
}

/** Samples `line` evenly for a thumbnail, at a fixed cost. Null for a hidden track. */
export function sampleLineOutline({ points, trackExtension }: GpxLine): Outline | null {
  if (trackExtension?.hidden) return null;
  const stepSize = (points.length - 1) / (MAX_OUTLINE_VERTICES - 1);
  return range(MAX_OUTLINE_VERTICES).map((index) => {
    const { lat, lon } = points[Math.round(index * stepSize)];
    return [lat, lon];
  });
}
