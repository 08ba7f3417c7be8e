import type { Marker, MarkerKind, Outcome, TrackType } from "@/lib/domain/records";

import { formatNumber } from "./units";

export const TRACK_TYPE_LABELS: Record<TrackType, string> = {
  blood: "Blood trail",
  drag: "Drag trail",
  hoof: "Hoof track",
};

export const MARKER_KIND_LABELS: Record<MarkerKind, string> = {
  wound: "Wound bed",
  blood: "Blood",
  corner: "Corner",
  stop: "Stopping point",
  other: "Other",
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  found: "Found",
  not_found: "Not found",
  broken_off: "Broken off",
};

const COMPASS_POINTS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

/** "1 walk" or "3 walks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** "3. Wound bed". */
export function formatMarkerTitle({ seq, kind }: Pick<Marker, "seq" | "kind">): string {
  return `${seq}. ${MARKER_KIND_LABELS[kind]}`;
}

/** "Found" or "Found, put back twice". */
export function formatOutcome(outcome: Outcome, putBackCount: number): string {
  if (putBackCount === 0) return OUTCOME_LABELS[outcome];
  const times = ["once", "twice"][putBackCount - 1] ?? `${putBackCount} times`;
  return `${OUTCOME_LABELS[outcome]}, put back ${times}`;
}

/** Names the nearest of eight directions for `bearingDeg` from 0 to 360. */
export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}
