import { cleanText } from "@/lib/forms/fields";

/** Fits `text` from a file to a field of `maxLength` code points. Blank text becomes null. */
export function toFieldText(text: string | undefined, maxLength: number): string | null {
  // A code point takes at most two code units, so this bounds the work on a very long text.
  const leadingText = cleanText(text ?? "").slice(0, 2 * maxLength);
  return cleanText([...leadingText].slice(0, maxLength).join("")) || null;
}
