import type { EpochMs } from "@/lib/domain/geometry";
import { formatShortDate } from "@/lib/format/time";
import type { TrackFormValues } from "@/lib/forms/trackForm";

function getDayPart(hour: number): string {
  if (hour < 5 || hour >= 22) return "Night";
  if (hour < 12) return "Morning";
  return hour < 17 ? "Afternoon" : "Evening";
}

/** A form that can be started without typing, with a name such as "Morning trail, 12 Sept". */
export function getDefaultLayValues(now: EpochMs): TrackFormValues {
  return {
    name: `${getDayPart(new Date(now).getHours())} trail, ${formatShortDate(now)}`,
    type: "blood",
    bloodMl: null,
    dogId: null,
    targetAgeH: null,
    startNote: null,
    notes: null,
  };
}
