import type { EpochMs } from "@/lib/domain/geometry";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from "@/lib/domain/time";

import { formatCount } from "./labels";
import { formatNumber, formatQuantity, type Quantity } from "./units";

/** Trails are aged and talked about in hours ("the 40-hour trail") up to this age. */
const MAX_AGE_IN_HOURS = 100;
/** Below this age, half an hour matters to the scent. */
const MAX_FRACTIONAL_AGE_H = 10;
const MAX_RELATIVE_DAYS = 7;

/** Returns a formatter in the phone's locale. It is built on first use, which is slow on Hermes. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (t: EpochMs) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (t) => {
    format ??= new Intl.DateTimeFormat(undefined, options);
    return format.format(t);
  };
}

export const formatDate = createDateFormatter({ day: "numeric", month: "short", year: "numeric" });
export const formatShortDate = createDateFormatter({ day: "numeric", month: "short" });
export const formatMonth = createDateFormatter({ month: "long" });
export const formatClockTime = createDateFormatter({ hour: "numeric", minute: "2-digit" });

export function formatDateTime(t: EpochMs): string {
  return `${formatDate(t)}, ${formatClockTime(t)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "4:05" or "1:04:05". */
export function formatStopwatch(durationS: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "12 s", "16 min" or "1 h 5 min". */
export function formatDuration(durationS: number): string {
  if (Math.round(durationS) < 60) return `${Math.round(durationS)}\u00A0s`;
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes}\u00A0min`;
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h ${minutes}\u00A0min`;
}

export function getAgeFigure(ageH: number): Quantity {
  const minutes = Math.max(0, Math.round(ageH * 60));
  if (minutes < 60) return { value: formatNumber(minutes), unit: "min" };
  if (ageH >= MAX_AGE_IN_HOURS) return { value: formatNumber(Math.floor(ageH / 24)), unit: "days" };
  return { value: formatNumber(ageH, ageH < MAX_FRACTIONAL_AGE_H ? 1 : 0), unit: "h" };
}

/** "35 min", "2.5 h", "20 h" or "12 days". */
export function formatAge(ageH: number): string {
  return formatQuantity(getAgeFigure(ageH));
}

export function formatTimeAgo(t: EpochMs, now: EpochMs): string {
  const elapsedMs = now - t;
  if (elapsedMs < MS_PER_MINUTE) return "Just now";
  if (elapsedMs < MS_PER_HOUR) return `${Math.floor(elapsedMs / MS_PER_MINUTE)} min ago`;
  if (elapsedMs < MS_PER_DAY) return `${Math.floor(elapsedMs / MS_PER_HOUR)} h ago`;
  const days = Math.floor(elapsedMs / MS_PER_DAY);
  return days < MAX_RELATIVE_DAYS ? `${formatCount(days, "day")} ago` : formatDate(t);
}
