import type { Fix } from "@/lib/domain/geometry";
import type { Services } from "@/lib/services";
import type { LocationAccess, Unsubscribe } from "@/lib/services/location";

import type { RecordingSettings } from "./types";

/** `screen_on` keeps the screen awake, and gets no fixes while the app is out of sight. */
export type LocationMode = "off" | "screen_on" | "background";

export function chooseLocationMode(
  kind: RecordingSettings["kind"],
  access: LocationAccess,
  isForeground: boolean,
): LocationMode {
  if (access.foreground !== "granted") return "off";
  // Also while location is turned off: these updates could not be started again from a pocket.
  if (kind === "walk" && access.background === "granted") return "background";
  return isForeground && access.isEnabled ? "screen_on" : "off";
}

/** Switches the phone's location updates. Calls to `setMode` must not overlap. */
export class LocationSource {
  /** Null until the first call, because background updates outlive the process that started them. */
  private mode: LocationMode | null = null;
  private stopWatching: Unsubscribe | null = null;
  private isKeepingAwake = false;

  constructor(
    private readonly services: Pick<Services, "location" | "lifecycle">,
    private readonly onFix: (fix: Fix) => void,
  ) {}

  async setMode(mode: LocationMode): Promise<void> {
    const { lifecycle } = this.services;
    // Android can neither start its foreground service nor reach the screen from the background.
    const isForeground = lifecycle.isForeground();
    if (mode !== this.mode && (isForeground || mode === "off")) await this.switchUpdates(mode);
    const shouldKeepAwake = mode === "screen_on";
    if (isForeground && shouldKeepAwake !== this.isKeepingAwake) {
      await lifecycle.setKeepAwake(shouldKeepAwake);
      this.isKeepingAwake = shouldKeepAwake;
    }
  }

  private async switchUpdates(mode: LocationMode): Promise<void> {
    const { location } = this.services;
    // If a step below throws, the next call repeats all of them.
    this.mode = null;
    this.stopWatching?.();
    this.stopWatching = null;
    if (mode === "background") await location.startBackgroundUpdates();
    else await location.stopBackgroundUpdates();
    if (mode === "screen_on") this.stopWatching = await location.watchPosition(this.onFix);
    this.mode = mode;
  }
}
