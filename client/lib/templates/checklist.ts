import type { Marker, MarkerKind } from "@/lib/domain/records";

import type { LayTargets } from "./templates";

export interface ChecklistItem {
  target: keyof LayTargets;
  actual: number;
  expected: number;
  isMet: boolean;
}

export function buildChecklist(
  targets: LayTargets,
  lengthM: number,
  markers: readonly Pick<Marker, "kind">[],
): ChecklistItem[] {
  const countMarkers = (kind: MarkerKind): number =>
    markers.filter((marker) => marker.kind === kind).length;
  const createItem = (target: keyof LayTargets, actual: number): ChecklistItem => ({
    target,
    actual,
    expected: targets[target],
    // Lengths are shown in whole metres, so 599.6 of 600 must count as met.
    isMet: Math.round(actual) >= Math.round(targets[target]),
  });
  return [
    createItem("lengthM", lengthM),
    createItem("cornerCount", countMarkers("corner")),
    createItem("woundBedCount", countMarkers("wound")),
  ].filter((item) => item.expected > 0);
}
