import type { WalkAnalysis } from "@/lib/analysis/types";
import type { Track, Walk } from "@/lib/domain/records";

export interface AnalyzedWalk {
  walk: Walk;
  track: Track;
  dogName: string;
  analysis: WalkAnalysis;
}
