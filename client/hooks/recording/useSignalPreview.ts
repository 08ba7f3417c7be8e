import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useLocationWatcher } from "@/hooks/useLocationWatcher";
import type { GpsSignal } from "@/lib/recording/gpsQuality";

/** Warms up the receiver while the screen is in view. It keeps the accuracy and no position. */
export function useSignalPreview(): GpsSignal | null {
  const { location, clock } = useServices();
  const [signal, setSignal] = useState<GpsSignal | null>(null);

  useLocationWatcher(() =>
    location.watchPosition(({ accM }) => setSignal({ accM, receivedAt: clock.now() })),
  );

  return signal;
}
