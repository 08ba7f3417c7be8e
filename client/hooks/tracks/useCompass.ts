import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useLocationWatcher } from "@/hooks/useLocationWatcher";
import type { Fix } from "@/lib/domain/geometry";
import type { GpsSignal } from "@/lib/recording/gpsQuality";

interface Compass {
  position: (Fix & GpsSignal) | null;
  /** Null on a phone without a compass. */
  headingDeg: number | null;
}

/** Follows the position and heading while the screen is in view. Neither is stored. */
export function useCompass(isAllowed: boolean): Compass {
  const { location, clock } = useServices();
  const [position, setPosition] = useState<Compass["position"]>(null);
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  function handleFix(fix: Fix): void {
    if (fix.accM >= 0) setPosition({ ...fix, receivedAt: clock.now() });
  }

  useLocationWatcher(() => location.watchPosition(handleFix), isAllowed);
  useLocationWatcher(
    () => location.watchHeading((degrees) => setHeadingDeg(Math.round(degrees))),
    isAllowed,
  );

  return { position, headingDeg };
}
