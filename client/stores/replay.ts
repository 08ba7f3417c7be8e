import { createStore, type StoreApi } from "zustand";
import { clamp } from "@/lib/numbers";

import type { EpochMs, TimeRange } from "@/lib/domain/geometry";

const REPLAY_SPEEDS = [1, 5, 10, 30, 60];
const DEFAULT_REPLAY_SPEED = 10;

interface ReplayState {
  /** The moment that the map and the charts show; null until the user picks one. */
  cursor: EpochMs | null;
  isPlaying: boolean;
  speed: number;
  /** Pauses at `t`, clamped to the walk. */
  seek: (t: EpochMs) => void;
  togglePlayback: () => void;
  pause: () => void;
  cycleSpeed: () => void;
  /** Plays `elapsedMs` of real time. */
  advance: (elapsedMs: number) => void;
}

export type ReplayStore = StoreApi<ReplayState>;

/** The cursor lives outside React's tree, so that moving it renders only its subscribers. */
export function createReplayStore({ start, end }: TimeRange): ReplayStore {
  return createStore<ReplayState>((set) => ({
    cursor: null,
    isPlaying: false,
    speed: DEFAULT_REPLAY_SPEED,
    seek: (t) => set({ cursor: clamp(Math.round(t), start, end), isPlaying: false }),
    togglePlayback: () =>
      set(({ cursor, isPlaying }) => ({
        cursor: cursor === null || cursor >= end ? start : cursor,
        isPlaying: !isPlaying,
      })),
    pause: () => set({ isPlaying: false }),
    cycleSpeed: () =>
      set(({ speed }) => ({
        speed: REPLAY_SPEEDS[(REPLAY_SPEEDS.indexOf(speed) + 1) % REPLAY_SPEEDS.length],
      })),
    advance: (elapsedMs) =>
      set(({ cursor, speed }) => {
        const t = Math.min(end, (cursor ?? start) + Math.round(elapsedMs * speed));
        return { cursor: t, isPlaying: t < end };
      }),
  }));
}
