import type { EpochMs } from "@/lib/domain/geometry";
import { MAX_TARGET_AGE_H } from "@/lib/domain/limits";
import type { TrackSummary } from "@/lib/domain/records";
import { MS_PER_HOUR } from "@/lib/domain/time";
import { formatDuration } from "@/lib/format/time";

type AgeingTrack = Pick<TrackSummary, "laidStart" | "targetAgeH">;

/** An unwalked track counts as ageing until a day after the longest target age. */
const AGEING_PERIOD_H = MAX_TARGET_AGE_H + 24;

export interface Countdown {
  /** The share of the target age that has passed. */
  fraction: number;
  isReady: boolean;
  label: string;
}

/** The earliest laying time of an ageing track. */
export function getAgeingCutoff(now: EpochMs): EpochMs {
  return now - AGEING_PERIOD_H * MS_PER_HOUR;
}

export function getTrackAgeH({ laidStart }: Pick<TrackSummary, "laidStart">, now: EpochMs): number {
  return Math.max(0, now - laidStart) / MS_PER_HOUR;
}

export function getReadyTime({ laidStart, targetAgeH }: AgeingTrack): EpochMs | null {
  return targetAgeH === null ? null : Math.round(laidStart + targetAgeH * MS_PER_HOUR);
}

/** Null for a track without a target age. */
export function getCountdown(track: AgeingTrack, now: EpochMs): Countdown | null {
  if (track.targetAgeH === null) return null;
  const ageH = getTrackAgeH(track, now);
  const remainingMinutes = Math.ceil((track.targetAgeH - ageH) * 60);
  const isReady = remainingMinutes <= 0;
  return {
    fraction: ageH / track.targetAgeH,
    isReady,
    label: isReady ? "Ready to walk" : `Ready in ${formatDuration(remainingMinutes * 60)}`,
  };
}
