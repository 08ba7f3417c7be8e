import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { MapViewProps } from "@/components/map/types";
import { panViewport, type Viewport, zoomViewport } from "@/components/map/viewport";

interface MapGesture {
  gesture: ComposedGesture;
  viewport: Viewport;
}

const DOUBLE_TAP_ZOOM = 2;

/** Pan, pinch and double tap, which start from `cameraViewport` and replace it while detached. */
export function useMapGesture(
  cameraViewport: Viewport,
  {
    isInteractive,
    isDetached,
    onDetach,
  }: Pick<MapViewProps, "isInteractive" | "isDetached" | "onDetach">,
): MapGesture {
  const [userViewport, setUserViewport] = useState(cameraViewport);

  function detachCamera(): void {
    if (isDetached) return;
    setUserViewport(cameraViewport);
    onDetach?.();
  }

  const pan = Gesture.Pan()
    .onStart(detachCamera)
    .onChange(({ changeX: x, changeY: y }) =>
      setUserViewport((viewport) => panViewport(viewport, { x, y })),
    );
  const pinch = Gesture.Pinch()
    .onStart(detachCamera)
    .onChange(({ focalX: x, focalY: y, scaleChange }) =>
      setUserViewport((viewport) => zoomViewport(viewport, { x, y }, scaleChange)),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      detachCamera();
      setUserViewport((viewport) => zoomViewport(viewport, { x, y }, DOUBLE_TAP_ZOOM));
    });

  return {
    gesture: Gesture.Simultaneous(
      ...[pan, pinch, doubleTap].map((gesture) => gesture.enabled(isInteractive).runOnJS(true)),
    ),
    viewport: isDetached ? userViewport : cameraViewport,
  };
}
