import { useMemo } from "react";

import type { TrackInput, WalkAnalysis, WalkInput } from "@/lib/analysis/types";
import { analyzeWalk } from "@/lib/analysis/walkAnalysis";

/** Analyses again only when an input of the analysis changes, and not for notes or corrections. */
export function useWalkAnalysis(
  { path: trackPath, markers, laidStart }: TrackInput,
  { path, start, corridorM, lineLengthM, trim, relaidAt, walkWeather }: WalkInput,
): WalkAnalysis {
  const track = useMemo(
    () => ({ path: trackPath, markers, laidStart }),
    [trackPath, markers, laidStart],
  );
  return useMemo(
    () => analyzeWalk(track, { path, start, corridorM, lineLengthM, trim, relaidAt, walkWeather }),
    [track, path, start, corridorM, lineLengthM, trim, relaidAt, walkWeather],
  );
}
