import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { getSampleAtTime } from "@/lib/analysis/cursor";
import type { WalkSample } from "@/lib/analysis/types";
import type { TimeRange } from "@/lib/domain/geometry";
import { createReplayStore, type ReplayStore } from "@/stores/replay";

const FRAME_INTERVAL_MS = 40;

/** A replay of `range`, which pauses when its screen is covered. */
export function useReplayStore({ start, end }: TimeRange): ReplayStore {
  const replay = useMemo(() => createReplayStore({ start, end }), [start, end]);
  useFocusEffect(useCallback(() => replay.getState().pause, [replay]));
  return replay;
}

/** Advances `replay` while it is playing. */
export function usePlayback(replay: ReplayStore): void {
  const isPlaying = useStore(replay, (state) => state.isPlaying);
  useEffect(() => {
    if (!isPlaying) return;
    let previousTime = performance.now();
    const timer = setInterval(() => {
      const time = performance.now();
      replay.getState().advance(time - previousTime);
      previousTime = time;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [replay, isPlaying]);
}

export function useCursorSample(
  replay: ReplayStore,
  samples: readonly WalkSample[],
): WalkSample | null {
  const cursor = useStore(replay, (state) => state.cursor);
  return cursor === null ? null : getSampleAtTime(samples, cursor);
}
