import { z } from "zod";

import { MAX_BREED_LENGTH, MAX_DOG_NAME_LENGTH } from "@/lib/domain/limits";
import type { Dog } from "@/lib/domain/records";

import { createOptionalText, createRequiredText } from "./fields";

const EARLIEST_BIRTH_DATE = "1970-01-01";

export const dogFormSchema = z.object({
  name: createRequiredText(MAX_DOG_NAME_LENGTH, "Enter the dog's name."),
  breed: createOptionalText(MAX_BREED_LENGTH),
  birthDate: z
    .string()
    .refine((date) => date >= EARLIEST_BIRTH_DATE, "Check the year.")
    .nullable(),
  lineLengthM: z.number().nullable(),
  /** The JPEG as base64 when a photo was picked, null when it was removed, else undefined. */
  photo: z.string().nullable().optional(),
});

export type DogFormInput = z.input<typeof dogFormSchema>;
export type DogFormValues = z.output<typeof dogFormSchema>;

/** `dog` is null for a new dog. */
export function toDogFormInput(dog: Dog | null): DogFormInput {
  return {
    name: dog?.name ?? "",
    breed: dog?.breed ?? "",
    birthDate: dog?.birthDate ?? null,
    lineLengthM: dog?.lineLengthM ?? null,
    photo: undefined,
  };
}
