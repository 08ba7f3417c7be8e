import type { EpochMs } from "@/lib/domain/geometry";

/** A clock that stands still unless it is set running, in which case it follows real time. */
export class SimulatedClock {
  private realTimeAtSet = Date.now();
  private isRunning = false;

  constructor(private timeAtSet: EpochMs) {}

  now = (): EpochMs => this.timeAtSet + (this.isRunning ? Date.now() - this.realTimeAtSet : 0);

  setTime(t: EpochMs): void {
    this.timeAtSet = Math.round(t);
    this.realTimeAtSet = Date.now();
  }

  setRunning(isRunning: boolean): void {
    this.setTime(this.now());
    this.isRunning = isRunning;
  }
}
