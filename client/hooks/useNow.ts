import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { EpochMs } from "@/lib/domain/geometry";

/** The current time, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs: number): EpochMs {
  const { clock, lifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const updateNow = (): void => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = lifecycle.onForegroundChange(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return now;
}
