import { z } from "zod";

import { MARKER_KINDS } from "@/lib/domain/records";

const BYTE_ORDER_MARK = /^\uFEFF/;

const timeSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

const optionalNumberSchema = z
  .number()
  .nullish()
  .transform((value) => value ?? undefined);

const fixSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accM: z.number(),
  t: timeSchema,
  alt: optionalNumberSchema,
  speedMps: optionalNumberSchema,
});

const markerSchema = z.object({
  id: z.string(),
  seq: z.number(),
  kind: z.enum(MARKER_KINDS),
  lat: z.number(),
  lon: z.number(),
  t: timeSchema,
});

const caseSchema = z.object({
  track: z.object({
    laidStart: timeSchema,
    markers: z.array(markerSchema).min(1),
    fixes: z.array(fixSchema),
  }),
  walk: z.object({
    start: timeSchema,
    corridorM: z.number().positive(),
    lineLengthM: z.number().nonnegative(),
    autoEnd: z.boolean(),
    voiceEveryM: z.number().positive().nullable(),
    fixes: z.array(fixSchema),
  }),
});

/** The raw fixes of one lay and one walk, in the order of their delivery. */
export type RecordingCase = z.infer<typeof caseSchema>;

export function parseCase(json: string): RecordingCase {
  const result = caseSchema.safeParse(JSON.parse(json.replace(BYTE_ORDER_MARK, "")));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
