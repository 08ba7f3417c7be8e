import { differenceInMonths } from "date-fns/differenceInMonths";
import { differenceInWeeks } from "date-fns/differenceInWeeks";
import { parseISO } from "date-fns/parseISO";

import type { EpochMs } from "@/lib/domain/geometry";
import type { Dog } from "@/lib/domain/records";

import { formatCount } from "./labels";

// Handlers give a puppy's age in weeks, and a young dog's in months.
const MAX_AGE_IN_WEEKS = 16;
const MAX_AGE_IN_MONTHS = 23;

function formatDogAge(birthDate: string, now: EpochMs): string {
  const birth = parseISO(birthDate);
  const weeks = Math.max(differenceInWeeks(now, birth), 0);
  if (weeks <= MAX_AGE_IN_WEEKS) return formatCount(weeks, "week");
  const months = differenceInMonths(now, birth);
  if (months <= MAX_AGE_IN_MONTHS) return formatCount(months, "month");
  return formatCount(Math.floor(months / 12), "year");
}

/** "Dachshund · 3 years", or as much of it as is known; empty when nothing is. */
export function describeDog(
  { breed, birthDate }: Pick<Dog, "breed" | "birthDate">,
  now: EpochMs,
): string {
  const age = birthDate && formatDogAge(birthDate, now).replace(" ", "\u00A0");
  return [breed, age].filter(Boolean).join(" · ");
}
