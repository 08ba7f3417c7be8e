import type { Coordinate, EpochMs, Point } from "@/lib/domain/geometry";
import type { Marker, Track, Walk } from "@/lib/domain/records";
import { getOriginId } from "@/lib/domain/trackFacts";
import { MARKER_KIND_LABELS } from "@/lib/format/labels";

import { EXTENSION_NAMESPACE, EXTENSION_PREFIX, EXTENSION_VERSION } from "./extension";
import { formatElement, formatTextElement, joinLines } from "./xml";

const COORDINATE_DECIMALS = 6;

function formatTime(t: EpochMs): string {
  return new Date(t).toISOString();
}

function getCoordinateAttributes({ lat, lon }: Coordinate): Record<string, string> {
  return { lat: lat.toFixed(COORDINATE_DECIMALS), lon: lon.toFixed(COORDINATE_DECIMALS) };
}

function formatPoint(point: Point): string {
  const { accM, speedMps } = point;
  const content = [
    point.alt === undefined ? "" : `<ele>${point.alt.toFixed(1)}</ele>`,
    `<time>${formatTime(point.t)}</time>`,
    `<extensions>${formatElement(`${EXTENSION_PREFIX}:fix`, { accM, speedMps })}</extensions>`,
  ];
  return formatElement("trkpt", getCoordinateAttributes(point), content.join(""));
}

function formatMarker(marker: Marker): string {
  const extension = formatElement(`${EXTENSION_PREFIX}:marker`, { kind: marker.kind });
  const content = [
    formatTextElement("time", formatTime(marker.t)),
    formatTextElement("name", `${marker.seq} ${MARKER_KIND_LABELS[marker.kind]}`),
    formatTextElement("desc", marker.note),
    formatElement("extensions", {}, extension),
  ];
  return formatElement("wpt", getCoordinateAttributes(marker), content.join(""));
}

function formatLine(
  line: { name: string; notes: string | null; path: Point[] },
  extensions: string[],
): string {
  const children = [
    formatTextElement("name", line.name),
    formatTextElement("desc", line.notes),
    formatElement("extensions", {}, joinLines(extensions)),
    formatElement("trkseg", {}, joinLines(line.path.map(formatPoint))),
  ];
  return formatElement("trk", {}, joinLines(children));
}

function formatDocument(children: string[]): string {
  const attributes = {
    version: "1.1",
    creator: "Spoorline",
    xmlns: "http://www.topografix.com/GPX/1/1",
    [`xmlns:${EXTENSION_PREFIX}`]: EXTENSION_NAMESPACE,
  };
  const root = formatElement("gpx", attributes, joinLines(children));
  return `<?xml version="1.0" encoding="UTF-8"?>\n${root}\n`;
}

export function formatTrackGpx(track: Track): string {
  const { layWeather } = track;
  const extensions = [
    formatElement(`${EXTENSION_PREFIX}:track`, {
      version: EXTENSION_VERSION,
      id: track.id,
      originId: getOriginId(track),
      type: track.type,
      hidden: track.hidden,
      laidStart: formatTime(track.laidStart),
      laidEnd: formatTime(track.laidEnd),
      bloodMl: track.bloodMl,
      targetAgeH: track.targetAgeH,
      templateId: track.templateId,
      startNote: track.startNote,
    }),
    layWeather
      ? formatElement(`${EXTENSION_PREFIX}:weather`, { ...layWeather, t: formatTime(layWeather.t) })
      : "",
  ];
  return formatDocument([...track.markers.map(formatMarker), formatLine(track, extensions)]);
}

/** Writes `walk.path` as it is: the caller applies the trim, or keeps the whole recording. */
export function formatWalkGpx(walk: Pick<Walk, "notes" | "path">, name: string): string {
  const extension = formatElement(`${EXTENSION_PREFIX}:walk`, { version: EXTENSION_VERSION });
  return formatDocument([formatLine({ ...walk, name }, [extension])]);
}
