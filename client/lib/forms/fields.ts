import { z } from "zod";

import { formatNumber } from "@/lib/format/units";

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0-\x08\x0B-\x1F\x7F\uD800-\uDFFF]/gu;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is one in Germany and a thousand in Britain. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface NumberRange {
  min: number;
  max: number;
  unit: string;
}

/** Trims `text` and removes the characters that the server and XML cannot store. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "").trim();
}

/** Counts code points, as the server does. */
function createText(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(cleanText)
    .refine(
      (text) => [...text].length <= maxLength,
      `Use ${formatNumber(maxLength)} characters or fewer.`,
    );
}

export function createRequiredText(
  maxLength: number,
  missingMessage: string,
): z.ZodType<string, string> {
  return createText(maxLength).refine((text) => text !== "", missingMessage);
}

/** Blank text becomes null. */
export function createOptionalText(maxLength: number): z.ZodType<string | null, string> {
  return createText(maxLength).transform((text) => (text === "" ? null : text));
}

/** Removes spaces, and `unit` where it ends `text`. */
function removeUnit(text: string, unit: string): string {
  const [compactText, suffix] = [text, unit].map((part) => part.replace(/\s/g, "").toLowerCase());
  return compactText.endsWith(suffix) ? compactText.slice(0, -suffix.length) : compactText;
}

/** Accepts spaces, a decimal comma and a trailing `unit`. Blank text becomes null. */
export function createOptionalNumber({
  min,
  max,
  unit,
}: NumberRange): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    function rejectInput(message: string): never {
      context.addIssue({ code: "custom", message });
      return z.NEVER;
    }

    if (text.trim() === "") return null;
    const digits = removeUnit(text, unit);
    if (!DECIMAL_NUMBER.test(digits)) return rejectInput(`Enter a number, such as 20 ${unit}.`);
    if (AMBIGUOUS_NUMBER.test(digits)) {
      return rejectInput(`“${digits}” can be read two ways. Leave out the thousands separator.`);
    }
    const value = Number(digits.replace(",", "."));
    if (value < min || value > max) {
      return rejectInput(`Enter ${formatNumber(min, 1)} to ${formatNumber(max, 1)} ${unit}.`);
    }
    return value;
  });
}

/** The text that a number field starts with. */
export function toNumberInput(value: number | null): string {
  return value === null ? "" : String(Math.round(value * 10) / 10);
}
