import type { TrackSummary } from "@/lib/domain/records";
import { formatAge } from "@/lib/format/time";
import type { LocalNotification, Services } from "@/lib/services";

import { getReadyTime } from "./ageing";

const REMINDER_ID_PREFIX = "track-ready-";

export type ReminderTrack = Pick<TrackSummary, "id" | "name" | "laidStart" | "targetAgeH">;

/** The track that `notificationId` reminds of, or null for another kind of notification. */
export function parseReminderTrackId(notificationId: string): string | null {
  return notificationId.startsWith(REMINDER_ID_PREFIX)
    ? notificationId.slice(REMINDER_ID_PREFIX.length)
    : null;
}

function createReminder(track: ReminderTrack): LocalNotification {
  return {
    id: REMINDER_ID_PREFIX + track.id,
    title: "Your trail is ready",
    body: `${track.name} is ${formatAge(track.targetAgeH ?? 0)} old.`,
    t: getReadyTime(track),
  };
}

/**
 * Makes the scheduled reminders match `unwalkedTracks`. Deriving them from the stored tracks
 * also covers a track that was walked, edited or deleted on another phone, and a friend's copy.
 */
export async function updateReminders(
  { notifications, clock }: Pick<Services, "notifications" | "clock">,
  unwalkedTracks: readonly ReminderTrack[],
): Promise<void> {
  const reminders = unwalkedTracks
    .map(createReminder)
    .filter(({ t }) => t !== null && t > clock.now());
  const scheduledIds = await notifications.listScheduledIds();
  if (reminders.some(({ id }) => !scheduledIds.includes(id))) await notifications.requestAccess();
  const obsoleteIds = scheduledIds.filter(
    (id) => parseReminderTrackId(id) !== null && !reminders.some((reminder) => reminder.id === id),
  );
  await Promise.all([
    ...obsoleteIds.map((id) => notifications.cancel(id)),
    ...reminders.map((reminder) => notifications.schedule(reminder)),
  ]);
}
