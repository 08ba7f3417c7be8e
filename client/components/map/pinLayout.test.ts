import { createProjection } from "@/lib/analysis/projection";
import type { MarkerKind } from "@/lib/domain/records";

import { DEFAULT_ORIGIN, type Offset, toCoordinate } from "../../../dev/fixtures/routes";
import { layOutPins } from "./pinLayout";
import type { MapPin } from "./types";

function createPin(kind: MarkerKind, offset: Offset): MapPin {
  return { type: "marker", id: kind, seq: 1, kind, coordinate: toCoordinate(offset) };
}

function layOutSquare(pins: MapPin[]) {
  const viewport = { topLeft: { x: 0, y: 300 }, pointsPerM: 1 };
  const size = { width: 300, height: 300 };
  return layOutPins(pins, createProjection(DEFAULT_ORIGIN), viewport, size, 1);
}

test("of two overlapping markers, the wound bed keeps its label", () => {
  const pins = [createPin("blood", [100, 100]), createPin("wound", [110, 100])];
  expect(layOutSquare(pins)).toMatchObject([
    { pin: { id: "blood" }, isCollapsed: true },
    { pin: { id: "wound" }, isCollapsed: false },
  ]);
});

test("a pin outside the view is not drawn", () => {
  expect(layOutSquare([createPin("blood", [900, 100])])).toEqual([]);
});
