import type { Fix } from "@/lib/domain/geometry";
import type { Services } from "@/lib/services";

import { chooseLocationMode, type LocationMode, LocationSource } from "./locationSource";
import type { RecorderStore } from "./state";

/** Keeps location updates in step with the recorder's state. Calls must not overlap. */
export class LocationControl {
  private readonly source: LocationSource;

  constructor(
    private readonly services: Pick<Services, "location" | "lifecycle">,
    private readonly store: RecorderStore,
    onFix: (fix: Fix) => void,
  ) {
    this.source = new LocationSource(services, onFix);
  }

  /** Never rejects: a failure shows as `hasLocationError`, and the next call tries again. */
  async update(): Promise<void> {
    const { live, isInterrupted } = this.store.getState();
    const isRunning = live !== null && live.recording.stop === null;
    // The background updates of an interrupted walk may still be running, and must go on.
    if (isRunning && isInterrupted) return;
    try {
      const mode = isRunning ? await this.chooseMode(live.recording.settings.kind) : "off";
      await this.source.setMode(mode);
      this.store.setState({ locationMode: mode, hasLocationError: false });
    } catch (error) {
      console.warn("Location updates could not be started or stopped", error);
      this.store.setState({ locationMode: "off", hasLocationError: true });
    }
  }

  private async chooseMode(kind: "lay" | "walk"): Promise<LocationMode> {
    const access = await this.services.location.getAccess();
    const mode = chooseLocationMode(kind, access, this.services.lifecycle.isForeground());
    const { live, locationMode, pausedAt } = this.store.getState();
    const isPausing = mode === "off" && locationMode !== "off";
    this.store.setState({ access, pausedAt: isPausing ? (live?.position ?? null) : pausedAt });
    return mode;
  }
}
