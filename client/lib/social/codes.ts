export type CodeKind = "friend" | "track";

/** The content of a QR code or a spoorline:// link. */
export interface CodeLink {
  kind: CodeKind;
  code: string;
}

export const CODE_LENGTH = 8;
/** Digits and capitals without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const GROUP_LENGTH = CODE_LENGTH / 2;
// U+200B is the zero-width space; U+2010 to U+2015 are the dashes that keyboards put for a hyphen.
const SEPARATORS = /[\s\u200B\u2010-\u2015-]/g;
const LINK_PATTERN = /spoorline:\/\/(friend|track)\/([a-z0-9-]+)/i;

export function normalizeCode(text: string): string {
  return text.replace(SEPARATORS, "").toUpperCase();
}

/** Returns the first character of `code` that is not in `CODE_ALPHABET`, if any. */
export function findInvalidCharacter(code: string): string | undefined {
  return [...code].find((character) => !CODE_ALPHABET.includes(character));
}

/** Splits `code` into two groups for reading aloud: "K7M2-9XQP". */
export function formatCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function buildCodeLink({ kind, code }: CodeLink): string {
  return `spoorline://${kind}/${code}`;
}

/** Finds the first Spoorline link in `text`, which may be a whole pasted message. */
export function parseCodeLink(text: string): CodeLink | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) return null;
  const code = normalizeCode(match[2]);
  if (code.length !== CODE_LENGTH || findInvalidCharacter(code)) return null;
  return { kind: match[1].toLowerCase() === "friend" ? "friend" : "track", code };
}
