import { extent } from "d3-array";
import { type RefObject, useEffect, useRef } from "react";
import type MapView from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import type { MapCamera, MapViewProps } from "@/components/map/types";
import { DEFAULT_POINTS_PER_M, FIT_PADDING } from "@/components/map/viewport";
import type { Size } from "@/hooks/useLayoutSize";
import { createProjection } from "@/lib/analysis/projection";
import type { Coordinate } from "@/lib/domain/geometry";

import { toLatLng } from "./TileMapOverlays";

/** Keeps a short line from being fitted beyond the zoom that the tiles have. */
const MIN_HALF_SPAN_M = 30;

/** The corners of the box that `camera` shows; none when it shows nothing. */
function getCameraCorners(camera: MapCamera, size: Size): Coordinate[] {
  const coordinates = camera.mode === "fit" ? camera.coordinates : [camera.center ?? []].flat();
  if (coordinates.length === 0) return [];
  const { project, unproject } = createProjection(coordinates[0]);
  const points = coordinates.map(project);
  const [minX = 0, maxX = 0] = extent(points, (point) => point.x);
  const [minY = 0, maxY = 0] = extent(points, (point) => point.y);
  const [x, y] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const minHalfWidthM = points.length === 1 ? size.width / DEFAULT_POINTS_PER_M / 2 : 0;
  const halfWidthM = Math.max(maxX - x, minHalfWidthM, MIN_HALF_SPAN_M);
  const halfHeightM = Math.max(maxY - y, MIN_HALF_SPAN_M);
  return [
    unproject({ x: x - halfWidthM, y: y - halfHeightM }),
    unproject({ x: x + halfWidthM, y: y + halfHeightM }),
  ];
}

/** Moves the map to `camera`. `size` must be null until the map is ready and laid out. */
export function useTileCamera(
  mapRef: RefObject<MapView | null>,
  size: Size | null,
  { camera, insets, isDetached }: MapViewProps,
): void {
  const isMotionReduced = useReducedMotion();
  const hasFitted = useRef(false);
  const { top, bottom } = insets;

  useEffect(() => {
    if (size === null || isDetached) return;
    const corners = getCameraCorners(camera, size);
    // Android throws on an empty list.
    if (corners.length === 0) return;
    // Both platforms add this padding to the map's own `mapPadding`.
    mapRef.current?.fitToCoordinates(corners.map(toLatLng), {
      edgePadding: camera.mode === "fit" ? FIT_PADDING : undefined,
      animated: hasFitted.current && !isMotionReduced,
    });
    hasFitted.current = true;
  }, [mapRef, size, camera, top, bottom, isDetached, isMotionReduced]);
}
