import { useEffect, useEffectEvent, useState } from "react";
import type { PressableProps } from "react-native";

import { type Action, useGuardedAction } from "@/hooks/useGuardedAction";

interface Hold {
  /** From 0 to 1. */
  fraction: number;
  pressableProps: PressableProps;
}

const FRAME_MS = 30;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * Runs `onComplete` after a press of `durationMs`. Unlike `onLongPress`, the press survives the
 * finger moving, which it does while walking. A screen reader's double tap completes it at once.
 */
export function useHold(durationMs: number, onComplete: Action): Hold {
  const { runAction } = useGuardedAction(onComplete);
  const [isHeld, setIsHeld] = useState(false);
  const [fraction, setFraction] = useState(0);
  const completeHold = useEffectEvent(runAction);

  useEffect(() => {
    if (!isHeld) return;
    const start = performance.now();
    const timer = setInterval(() => {
      const elapsedMs = performance.now() - start;
      setFraction(Math.min(1, elapsedMs / durationMs));
      if (elapsedMs < durationMs) return;
      clearInterval(timer);
      void completeHold();
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [isHeld, durationMs]);

  return {
    fraction: isHeld ? fraction : 0,
    pressableProps: {
      role: "button",
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: runAction,
      // iOS reports the double tap here, and lists "activate" only as a custom action.
      onAccessibilityTap: runAction,
      onPressIn: () => {
        setFraction(0);
        setIsHeld(true);
      },
      onPressOut: () => setIsHeld(false),
    },
  };
}
