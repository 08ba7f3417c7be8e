import type { Fix } from "@/lib/domain/geometry";
import type { LocationAccess, LocationService } from "@/lib/services/location";

import { answerPrompt, type DeviceState } from "./deviceState";
import type { SimulatedProcess } from "./simulatedProcess";

const POOR_ACCURACY_M = 45;
const APPROXIMATE_ACCURACY_M = 2000;

/** Returns `fix` as the receiver reports it in `state`, or null if the app gets no location. */
export function receiveFix(fix: Fix, state: DeviceState): Fix | null {
  if (!state.isLocationEnabled || state.foregroundAccess !== "granted") return null;
  if (state.gpsQuality === "none") return null;
  if (!state.isPrecise) return { ...fix, accM: APPROXIMATE_ACCURACY_M };
  return state.gpsQuality === "poor" ? { ...fix, accM: POOR_ACCURACY_M } : fix;
}

export function createLocationService(process: SimulatedProcess): LocationService {
  const { store } = process;

  async function getAccess(): Promise<LocationAccess> {
    const state = store.getState();
    return {
      isEnabled: state.isLocationEnabled,
      foreground: state.foregroundAccess,
      background: state.backgroundAccess,
      isPrecise: state.isPrecise,
    };
  }

  function assertForegroundAccess(): void {
    const { foregroundAccess } = store.getState();
    if (foregroundAccess !== "granted") {
      throw new Error(`Location needs foregroundAccess "granted", got "${foregroundAccess}"`);
    }
  }

  function updateWatcherCount(): void {
    process.updateState(() => ({ positionWatcherCount: process.fixes.listenerCount }));
  }

  return {
    getAccess,
    async requestForegroundAccess() {
      answerPrompt(store, "foreground");
      return getAccess();
    },
    async requestBackgroundAccess() {
      if (store.getState().foregroundAccess === "granted") answerPrompt(store, "background");
      return getAccess();
    },
    async watchPosition(onFix) {
      assertForegroundAccess();
      const unsubscribe = process.fixes.subscribe(onFix);
      updateWatcherCount();
      return () => {
        unsubscribe();
        updateWatcherCount();
      };
    },
    async watchHeading(onHeading) {
      assertForegroundAccess();
      onHeading(store.getState().headingDeg);
      return process.watchState("headingDeg", onHeading);
    },
    async startBackgroundUpdates() {
      assertForegroundAccess();
      if (!store.getState().isForeground) {
        throw new Error("Background updates can be started only while isForeground is true");
      }
      process.updateState(() => ({ isBackgroundUpdating: true }));
    },
    async stopBackgroundUpdates() {
      process.updateState(() => ({ isBackgroundUpdating: false }));
    },
  };
}
