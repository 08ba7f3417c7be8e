import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { GpsSignal } from "@/lib/recording/gpsQuality";

/** Warms up the receiver while the screen is in view. It keeps the accuracy and no position. */
export function useSignalPreview(): GpsSignal | null {
  const { location, clock } = useServices();
  const isFocused = useIsFocused();
  const [signal, setSignal] = useState<GpsSignal | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const watcher = location
      .watchPosition(({ accM }) => setSignal({ accM, receivedAt: clock.now() }))
      .catch((error: unknown) => console.warn("watchPosition failed for the GPS preview", error));
    return () => void watcher.then((unsubscribe) => unsubscribe?.());
  }, [location, clock, isFocused]);

  return signal;
}
