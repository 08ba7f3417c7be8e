import { z } from "zod";

import {
  CODE_LENGTH,
  findInvalidCharacter,
  normalizeCode,
  parseCodeLink,
  type CodeKind,
} from "./codes";

type CodeFormSchema = z.ZodType<{ code: string }, { code: string }>;

const WRONG_KIND_MESSAGES: Record<CodeKind, string> = {
  friend: "This link is for a trail. Use Import code on the Tracks tab.",
  track: "This link is for adding a friend. Use Add friend on the Friends tab.",
};

function findCodeError(text: string, kind: CodeKind): string | null {
  const link = parseCodeLink(text);
  if (link) return link.kind === kind ? null : WRONG_KIND_MESSAGES[kind];
  if (text.includes("://")) return "This link holds no Spoorline code. Type the code instead.";

  const code = normalizeCode(text);
  const characterCount = [...code].length;
  if (characterCount === 0) return `Type the ${CODE_LENGTH}-character code.`;
  if (characterCount !== CODE_LENGTH) {
    return `A code has ${CODE_LENGTH} characters, and this one has ${characterCount}.`;
  }
  const invalidCharacter = findInvalidCharacter(code);
  return invalidCharacter
    ? `Codes never contain “${invalidCharacter}”. Check that character.`
    : null;
}

/** Accepts a typed code or a pasted link of `kind`, and outputs the normalized code. */
export function createCodeFormSchema(kind: CodeKind): CodeFormSchema {
  return z.object({
    code: z
      .string()
      .superRefine((text, context) => {
        const message = findCodeError(text, kind);
        if (message) context.addIssue({ code: "custom", message });
      })
      .transform((text) => parseCodeLink(text)?.code ?? normalizeCode(text)),
  });
}
