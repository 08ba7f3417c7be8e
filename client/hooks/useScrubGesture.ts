import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

/**
 * Reports the x position of a tap or a horizontal drag. A vertical drag is left to the scroll view.
 * `onTouch` reports where the finger landed, before any `onScrub` of that touch.
 */
export function useScrubGesture(
  onScrub: ((x: number) => void) | undefined,
  onTouch?: (x: number) => void,
): ComposedGesture {
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(({ x }) => onTouch?.(x))
    .onStart(({ x }) => onScrub?.(x))
    .onUpdate(({ x }) => onScrub?.(x));
  const tap = Gesture.Tap()
    .maxDistance(SCROLL_DISTANCE)
    .onStart(({ x }) => onScrub?.(x));
  return Gesture.Race(
    ...[pan, tap].map((gesture) => gesture.enabled(onScrub !== undefined).runOnJS(true)),
  );
}
