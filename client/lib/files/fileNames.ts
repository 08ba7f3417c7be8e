import { format } from "date-fns/format";

import type { EpochMs } from "@/lib/domain/geometry";

/** At 4 bytes a character, this keeps a name well under the file systems' 255 bytes. */
const MAX_TITLE_LENGTH = 48;

/** Separators and the characters that Windows, a zip tool or a file URI treats specially. */
const UNSAFE_CHARACTERS_PATTERN = /[\s\u0000-\u001f\u007f<>:"/\\|?*#%.,'[\]^{}`-]+/g;

/** Returns a name without an extension, such as `2026-05-31-Birch-ridge`. */
export function createFileStem(t: EpochMs, title: string): string {
  const words = title.replace(UNSAFE_CHARACTERS_PATTERN, " ").trim();
  const shortTitle = [...words].slice(0, MAX_TITLE_LENGTH).join("");
  return `${format(t, "yyyy-MM-dd")} ${shortTitle}`.trim().replaceAll(" ", "-");
}
