import type { EpochMs } from "@/lib/domain/geometry";
import { MAX_RECORDING_MS } from "@/lib/domain/limits";
import { getTrackSummary } from "@/lib/storage/tracks";

import type { Alerts } from "./alerts";
import { formatAnnouncement, getDueAnnouncementM } from "./announcements";
import type { RecordingSession } from "./session";
import type { Recording, RecordingStop } from "./types";

export function hasReachedTimeLimit({ start }: Recording, now: EpochMs): boolean {
  return now >= start + MAX_RECORDING_MS;
}

function findAutomaticStop(
  { recording, fixLog }: RecordingSession,
  now: EpochMs,
): (RecordingStop & { reason: "auto_end" | "time_limit" }) | null {
  const { autoEndAt } = fixLog.progress;
  if (autoEndAt !== null) return { t: autoEndAt, reason: "auto_end" };
  if (!hasReachedTimeLimit(recording, now)) return null;
  return { t: recording.start + MAX_RECORDING_MS, reason: "time_limit" };
}

/** Stops the recording if auto-end or the time limit is due, and returns whether it did. */
export function applyAutomaticStop(
  session: RecordingSession,
  alerts: Alerts,
  now: EpochMs,
): boolean {
  const stop = session.recording.stop ? null : findAutomaticStop(session, now);
  if (!stop) return false;
  session.update({ stop });
  alerts.raise(stop.reason);
  return true;
}

export function announceDistance(session: RecordingSession, alerts: Alerts): void {
  const { settings, announcedM } = session.recording;
  if (settings.kind !== "walk" || settings.voiceEveryM === null) return;
  const { distanceM } = session.fixLog.progress.getFigures();
  const dueM = getDueAnnouncementM(distanceM, settings.voiceEveryM, announcedM);
  if (dueM === null) return;
  session.update({ announcedM: dueM });
  alerts.speak(formatAnnouncement(dueM, settings.units));
}

/** Notes when a blind walk's track was first shown, from whichever screen. */
export function recordReveal(session: RecordingSession, now: EpochMs): void {
  const { settings, revealedAt } = session.recording;
  if (settings.kind !== "walk" || !settings.wasHidden || revealedAt !== null) return;
  const track = getTrackSummary(session.database, settings.trackId);
  if (track && !track.hidden) session.update({ revealedAt: now });
}
