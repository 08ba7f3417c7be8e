import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { Unsubscribe } from "@/lib/services/location";

/** Runs a position or heading watcher while the screen is in view and `isEnabled`. */
export function useLocationWatcher(
  startWatcher: () => Promise<Unsubscribe>,
  isEnabled = true,
): void {
  const isActive = useIsFocused() && isEnabled;
  const startLatestWatcher = useEffectEvent(startWatcher);

  useEffect(() => {
    if (!isActive) return;
    // A watcher that fails to start delivers no value, which the screens show as waiting.
    const watcher = startLatestWatcher().catch((error: unknown) =>
      console.warn("A location watcher failed to start", error),
    );
    return () => void watcher.then((unsubscribe) => unsubscribe?.());
  }, [isActive]);
}
