import * as fc from "fast-check";

import { buildCodeLink, CODE_ALPHABET, formatCode, normalizeCode, parseCodeLink } from "./codes";

const codeArbitrary = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: 8,
  maxLength: 8,
});
const kindArbitrary = fc.constantFrom("friend" as const, "track" as const);

describe("normalizeCode", () => {
  it.each(["k7m29xqp", " K7M2 9XQP\n", "k7m2-9xqp", "K7M2–9XQP", "K7M2\u00A09XQP"])(
    "reads %j as the clean code",
    (text) => {
      expect(normalizeCode(text)).toBe("K7M29XQP");
    },
  );

  it("inverts formatCode", () => {
    fc.assert(
      fc.property(codeArbitrary, (code) => normalizeCode(formatCode(code)) === code),
      { seed: 1 },
    );
  });
});

describe("parseCodeLink", () => {
  it("inverts buildCodeLink", () => {
    fc.assert(
      fc.property(kindArbitrary, codeArbitrary, (kind, code) => {
        expect(parseCodeLink(buildCodeLink({ kind, code }))).toEqual({ kind, code });
      }),
      { seed: 1 },
    );
  });

  it("finds the link inside a message", () => {
    expect(parseCodeLink("Here it is: spoorline://track/K7M29XQP. Good luck!")).toEqual({
      kind: "track",
      code: "K7M29XQP",
    });
  });

  it("ignores case", () => {
    expect(parseCodeLink("Spoorline://FRIEND/k7m2-9xqp")).toEqual({
      kind: "friend",
      code: "K7M29XQP",
    });
  });

  it.each([
    "https://example.com/menu",
    "K7M29XQP",
    "spoorline://walk/K7M29XQP",
    "spoorline://friend/K7M29XQ",
    "spoorline://friend/K7M29XQPP",
    "spoorline://friend/K7M29XQ0",
  ])("returns null for %j", (text) => {
    expect(parseCodeLink(text)).toBeNull();
  });
});
