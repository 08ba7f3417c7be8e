import { z } from "zod";

import { MAX_BREED_LENGTH, MAX_DOG_NAME_LENGTH, MAX_LINE_LENGTH_M } from "@/lib/domain/limits";
import type { Dog, Units } from "@/lib/domain/records";
import { fromShortDistance, getShortDistanceUnit, toShortDistance } from "@/lib/format/units";

import {
  createOptionalNumber,
  createOptionalText,
  createRequiredText,
  toNumberInput,
} from "./fields";

const EARLIEST_BIRTH_DATE = "1970-01-01";

export interface DogFormValues extends Pick<Dog, "name" | "breed" | "birthDate" | "lineLengthM"> {
  /** The JPEG as base64 when a photo was picked, null when it was removed, else undefined. */
  photo?: string | null;
}

/** The same fields as typed. `lineLengthM` is in the user's short distance unit. */
export interface DogFormInput extends Pick<DogFormValues, "birthDate" | "photo"> {
  name: string;
  breed: string;
  lineLengthM: string;
}

export function createDogFormSchema(units: Units): z.ZodType<DogFormValues, DogFormInput> {
  const lineRange = {
    min: 0,
    max: Math.floor(toShortDistance(MAX_LINE_LENGTH_M, units)),
    unit: getShortDistanceUnit(units),
  };
  return z.object({
    name: createRequiredText(MAX_DOG_NAME_LENGTH, "Enter the dog's name."),
    breed: createOptionalText(MAX_BREED_LENGTH),
    birthDate: z
      .string()
      .refine((date) => date >= EARLIEST_BIRTH_DATE, "Check the year.")
      .nullable(),
    lineLengthM: createOptionalNumber(lineRange).transform((length) =>
      length === null ? null : fromShortDistance(length, units),
    ),
    photo: z.string().nullable().optional(),
  });
}

/** `dog` is null for a new dog. */
export function toDogFormInput(dog: Dog | null, units: Units): DogFormInput {
  const lineLengthM = dog?.lineLengthM ?? null;
  return {
    name: dog?.name ?? "",
    breed: dog?.breed ?? "",
    birthDate: dog?.birthDate ?? null,
    lineLengthM: toNumberInput(lineLengthM === null ? null : toShortDistance(lineLengthM, units)),
    photo: undefined,
  };
}
