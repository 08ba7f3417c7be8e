import { createStore } from "zustand/vanilla";

import type { Fix } from "@/lib/domain/geometry";
import type { Marker } from "@/lib/domain/records";
import { MS_PER_SECOND } from "@/lib/domain/time";

import type { SimulatedDevice } from "../../device/simulatedDevice";

export interface Route {
  fixes: Fix[];
  /** Playback waits at each, so that it can be placed in the app. */
  markers: Pick<Marker, "kind" | "t">[];
}

interface PlayerState {
  route: Route;
  /** The time within the route. */
  t: number;
  speed: number;
  isPlaying: boolean;
  reachedMarker: Route["markers"][number] | null;
}

const STANDING_SPEED_MPS = 0.05;

/** Moves a phone along a route. While paused, the phone stands where it is and reports that. */
export class RoutePlayer {
  readonly store;
  private lastStandingTime = 0;

  constructor(route: Route) {
    this.store = createStore<PlayerState>(() => ({
      route,
      t: route.fixes[0].t,
      speed: 15,
      isPlaying: false,
      reachedMarker: null,
    }));
  }

  moveToStart(route: Route): void {
    this.store.setState({ route, t: route.fixes[0].t, isPlaying: false, reachedMarker: null });
  }

  setPlaying(isPlaying: boolean): void {
    this.store.setState({ isPlaying, reachedMarker: null });
  }

  async advance(device: SimulatedDevice, realElapsedMs: number): Promise<void> {
    const { route, t, speed, isPlaying } = this.store.getState();
    if (!isPlaying) return this.deliverStandingFix(device);

    const endTime = route.fixes[route.fixes.length - 1].t;
    const targetTime = Math.min(t + realElapsedMs * speed, endTime);
    const reachedMarker = route.markers.find((marker) => marker.t > t && marker.t <= targetTime);
    const nextTime = reachedMarker?.t ?? targetTime;
    this.store.setState({
      t: nextTime,
      reachedMarker: reachedMarker ?? null,
      isPlaying: !reachedMarker && nextTime < endTime,
    });

    // The phone's clock has already run for `realElapsedMs`.
    device.advanceClock(Math.max(0, nextTime - t - realElapsedMs));
    const shiftMs = device.getTime() - nextTime;
    const dueFixes = route.fixes.filter((fix) => fix.t > t && fix.t <= nextTime);
    await device.deliverFixes(dueFixes.map((fix) => ({ ...fix, t: fix.t + shiftMs })));
  }

  private async deliverStandingFix(device: SimulatedDevice): Promise<void> {
    const now = device.getTime();
    if (Math.abs(now - this.lastStandingTime) < MS_PER_SECOND) return;
    this.lastStandingTime = now;
    const { route, t } = this.store.getState();
    const position = route.fixes.findLast((fix) => fix.t <= t) ?? route.fixes[0];
    await device.deliverFixes([{ ...position, t: now, speedMps: STANDING_SPEED_MPS }]);
  }
}
