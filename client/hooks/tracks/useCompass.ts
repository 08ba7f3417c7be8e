import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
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
  const isActive = useIsFocused() && isAllowed;
  const [position, setPosition] = useState<Compass["position"]>(null);
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return;
    // A watcher that fails to start leaves its value null, which the screen explains.
    const watchers = Promise.allSettled([
      location.watchPosition((fix) => {
        if (fix.accM >= 0) setPosition({ ...fix, receivedAt: clock.now() });
      }),
      location.watchHeading((degrees) => setHeadingDeg(Math.round(degrees))),
    ]);
    return () => {
      void watchers.then((results) => {
        for (const result of results) if (result.status === "fulfilled") result.value();
      });
    };
  }, [location, clock, isActive]);

  return { position, headingDeg };
}
