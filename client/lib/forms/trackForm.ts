import { z } from "zod";

import {
  MAX_BLOOD_ML,
  MAX_NOTES_LENGTH,
  MAX_TARGET_AGE_H,
  MAX_TRACK_NAME_LENGTH,
} from "@/lib/domain/limits";
import { TRACK_TYPES, type TrackSummary, type TrackType, type Units } from "@/lib/domain/records";
import { fromVolume, getVolumeUnit, toVolume } from "@/lib/format/units";

import {
  createOptionalNumber,
  createOptionalText,
  createRequiredText,
  toNumberInput,
} from "./fields";

const MIN_TARGET_AGE_H = 0.1;

/** The editable fields of a track. */
export type TrackFormValues = Pick<
  TrackSummary,
  "name" | "type" | "bloodMl" | "dogId" | "targetAgeH" | "startNote" | "notes"
>;

/** The same fields as typed. `bloodMl` is in the user's volume unit. */
export interface TrackFormInput {
  name: string;
  type: TrackType;
  bloodMl: string;
  dogId: string | null;
  targetAgeH: string;
  startNote: string;
  notes: string;
}

export function createTrackFormSchema(units: Units): z.ZodType<TrackFormValues, TrackFormInput> {
  const bloodRange = { min: 0, max: toVolume(MAX_BLOOD_ML, units), unit: getVolumeUnit(units) };
  return z.object({
    name: createRequiredText(MAX_TRACK_NAME_LENGTH, "Give the trail a name."),
    type: z.enum(TRACK_TYPES),
    bloodMl: createOptionalNumber(bloodRange).transform((volume) =>
      volume === null ? null : Math.round(fromVolume(volume, units)),
    ),
    dogId: z.string().nullable(),
    targetAgeH: createOptionalNumber({
      min: MIN_TARGET_AGE_H,
      max: MAX_TARGET_AGE_H,
      unit: "h",
    }),
    startNote: createOptionalText(MAX_NOTES_LENGTH),
    notes: createOptionalText(MAX_NOTES_LENGTH),
  });
}

export function toTrackFormInput(values: TrackFormValues, units: Units): TrackFormInput {
  return {
    name: values.name,
    type: values.type,
    bloodMl: toNumberInput(values.bloodMl === null ? null : toVolume(values.bloodMl, units)),
    dogId: values.dogId,
    targetAgeH: toNumberInput(values.targetAgeH),
    startNote: values.startNote ?? "",
    notes: values.notes ?? "",
  };
}
