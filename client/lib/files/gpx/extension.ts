import { z } from "zod";

import { MAX_BLOOD_ML, MAX_TARGET_AGE_H } from "@/lib/domain/limits";
import { MARKER_KINDS, TRACK_TYPES } from "@/lib/domain/records";

import { FileError } from "@/lib/files/errors";
import { GpxValueError } from "./values";

export const EXTENSION_NAMESPACE = "urn:spoorline:gpx";
export const EXTENSION_PREFIX = "spoorline";

/** Incremented only when an older reader would misread a file: unknown attributes are ignored. */
export const EXTENSION_VERSION = 1;

const timeSchema = z.iso.datetime().transform(Date.parse).pipe(z.number().positive());

export const trackExtensionSchema = z.object({
  id: z.guid(),
  originId: z.guid(),
  type: z.enum(TRACK_TYPES),
  hidden: z.stringbool(),
  laidStart: timeSchema,
  laidEnd: timeSchema,
  bloodMl: z.coerce.number().int().min(0).max(MAX_BLOOD_ML).optional(),
  targetAgeH: z.coerce.number().positive().max(MAX_TARGET_AGE_H).optional(),
  templateId: z.string().max(40).optional(),
  startNote: z.string().optional(),
});

export type TrackExtension = z.infer<typeof trackExtensionSchema>;

export const weatherExtensionSchema = z.object({
  t: timeSchema,
  tempC: z.coerce.number().min(-100).max(100),
  windMs: z.coerce.number().min(0).max(150),
  windDirDeg: z.coerce.number().min(0).max(360),
  precipMm: z.coerce.number().min(0).max(1000),
  humidityPct: z.coerce.number().min(0).max(100),
  source: z.string().min(1).max(60),
});

export const markerExtensionSchema = z.object({ kind: z.enum(MARKER_KINDS) });

export function assertSupportedVersion(attributes: Record<string, string>): void {
  if (Number(attributes.version) > EXTENSION_VERSION) {
    throw new FileError("The file comes from a newer Spoorline. Update the app to open it.");
  }
}

export function parseExtension<Output>(
  schema: z.ZodType<Output>,
  attributes: Record<string, string>,
): Output {
  const result = schema.safeParse(attributes);
  if (result.success) return result.data;
  const attributeName = result.error.issues[0].path.join(".");
  throw new GpxValueError(`a missing or damaged Spoorline detail (${attributeName})`);
}
