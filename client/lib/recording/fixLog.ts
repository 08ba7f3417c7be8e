import { sort } from "d3-array";

import { isUsableFix } from "@/lib/analysis/fixFilter";
import type { EpochMs, Fix } from "@/lib/domain/geometry";

import { type AutoEndTarget, LiveProgress } from "./liveProgress";

/**
 * Late fixes take effect by replaying the whole recording. One replay per this share of late
 * fixes keeps the average cost of a fix constant.
 */
const LATE_SHARE_PER_REPLAY = 1 / 500;

/** A recording's usable fixes, one per time, and the progress that they add up to. */
export class FixLog {
  progress: LiveProgress;
  newestTime: EpochMs;
  private readonly fixesByTime = new Map<EpochMs, Fix>();
  private lateFixCount = 0;

  constructor(
    private readonly start: EpochMs,
    private readonly autoEndTarget: AutoEndTarget | null,
  ) {
    this.progress = new LiveProgress(autoEndTarget);
    this.newestTime = start;
  }

  /** Takes fixes in any order and returns those that are usable and new, sorted by time. */
  add(fixes: readonly Fix[]): Fix[] {
    const newFixes: Fix[] = [];
    for (const fix of sort(fixes, (item) => item.t)) {
      if (!isUsableFix(fix, this.start) || this.fixesByTime.has(fix.t)) continue;
      if (fix.t < this.newestTime) this.lateFixCount += 1;
      else this.newestTime = fix.t;
      this.fixesByTime.set(fix.t, fix);
      newFixes.push(fix);
    }
    if (this.lateFixCount > this.fixesByTime.size * LATE_SHARE_PER_REPLAY) this.replay();
    else this.progress.addFixes(newFixes);
    return newFixes;
  }

  list(): Fix[] {
    return sort(this.fixesByTime.values(), (fix) => fix.t);
  }

  private replay(): void {
    this.lateFixCount = 0;
    this.progress = new LiveProgress(this.autoEndTarget);
    this.progress.addFixes(this.list());
  }
}
