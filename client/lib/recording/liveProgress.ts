import { bisectRight } from "d3-array";

import { isGap } from "@/lib/analysis/gaps";
import { createLiveTracker, type LiveFigures, type LiveTracker } from "@/lib/analysis/liveTracker";
import type { EpochMs, Fix, Point } from "@/lib/domain/geometry";
import type { Marker } from "@/lib/domain/records";

import { type AutoEndDetector, createAutoEndDetector } from "./autoEnd";
import { LiveLine, type LivePolylines } from "./liveLine";

export interface AutoEndTarget {
  path: readonly Point[];
  corridorM: number;
  lastMarker: Marker;
}

/** What follows from a recording's fixes, kept up to date at a constant cost per fix. */
export class LiveProgress {
  /** The time of the fix that met the auto-end rule. */
  autoEndAt: EpochMs | null = null;
  private readonly tracker: LiveTracker;
  private readonly detectAutoEnd: AutoEndDetector | null;
  private readonly line = new LiveLine();
  private readonly times: EpochMs[] = [];
  private readonly distancesM: number[] = [];
  private previousFix: Fix | null = null;

  constructor(autoEndTarget: AutoEndTarget | null) {
    this.tracker = createLiveTracker(autoEndTarget ?? undefined);
    this.detectAutoEnd = autoEndTarget && createAutoEndDetector(autoEndTarget.lastMarker);
  }

  /** `fixes` must be sorted by time. Those after an auto-end are ignored. */
  addFixes(fixes: readonly Fix[]): void {
    for (const fix of fixes) {
      if (this.autoEndAt !== null) return;
      const confirmedFixes = this.tracker.addFix(fix);
      const figures = this.tracker.getFigures();
      const hasMoved = figures.distanceM !== this.distancesM.at(-1);
      for (const confirmedFix of confirmedFixes) this.addConfirmed(confirmedFix, figures, hasMoved);
    }
  }

  getFigures(): LiveFigures {
    return this.tracker.getFigures();
  }

  getPolylines(): LivePolylines {
    return this.line.polylines;
  }

  getDistanceAtM(t: EpochMs): number {
    return this.distancesM[bisectRight(this.times, t) - 1] ?? 0;
  }

  private addConfirmed(fix: Fix, { distanceM, heldPct }: LiveFigures, hasMoved: boolean): void {
    const isAfterGap = this.previousFix !== null && isGap(this.previousFix, fix);
    // Position drift while standing adds no distance, and so draws no line.
    if (hasMoved || isAfterGap) this.line.extend(fix, isAfterGap);
    if (this.detectAutoEnd?.(fix, heldPct)) this.autoEndAt ??= fix.t;
    this.previousFix = fix;
    this.times.push(fix.t);
    this.distancesM.push(distanceM);
  }
}
