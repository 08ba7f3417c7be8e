import { z } from "zod";

import { MAX_DISPLAY_NAME_LENGTH } from "@/lib/domain/limits";
import { createRequiredText } from "@/lib/forms/fields";

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = "Enter an email address like name@example.com.";

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, "Enter your email address.")
    .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, EMAIL_MESSAGE),
});

export const profileFormSchema = z.object({
  displayName: createRequiredText(MAX_DISPLAY_NAME_LENGTH, "Enter a name."),
});

/** Keeps the digits of a typed or pasted code. */
export function cleanCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
