import { createOptionalNumber, createOptionalText, createRequiredText } from "./fields";

const bloodSchema = createOptionalNumber({ min: 0, max: 1000, unit: "ml" });

function getErrorMessage(schema: typeof bloodSchema, text: string) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe("number fields", () => {
  test.each([
    ["250", 250],
    [" 250 ", 250],
    ["2,5", 2.5],
    ["2.5", 2.5],
    [",5", 0.5],
    ["1 000", 1000],
    ["250 mL", 250],
    ["0,125", 0.125],
  ])("reads %j as %d", (text, expected) => {
    expect(bloodSchema.parse(text)).toBe(expected);
  });

  test("reads blank text as no value", () => {
    expect(bloodSchema.parse("  ")).toBeNull();
  });

  test.each(["1,000", "1.000"])("refuses the ambiguous %j", (text) => {
    expect(getErrorMessage(bloodSchema, text)).toContain("can be read two ways");
  });

  test.each(["lots", "1e3", "2,5,0", "0x10", "2 dl", "ml"])(
    "refuses %j as not a number",
    (text) => {
      expect(getErrorMessage(bloodSchema, text)).toContain("Enter a number");
    },
  );

  test.each(["-1", "1001"])("names the range for %j", (text) => {
    expect(getErrorMessage(bloodSchema, text)).toMatch(/^Enter 0 to 1.000 ml\.$/);
  });
});

describe("text fields", () => {
  test("trims stray spaces", () => {
    expect(createRequiredText(10, "Missing").parse("  Bella ")).toBe("Bella");
  });

  test("treats spaces alone as missing", () => {
    expect(createRequiredText(10, "Missing").safeParse("  ").error?.issues[0].message).toBe(
      "Missing",
    );
  });

  test("counts an emoji as one character", () => {
    expect(createRequiredText(2, "Missing").parse("🐕🦌")).toBe("🐕🦌");
  });

  test("refuses text over the limit", () => {
    expect(createOptionalText(2).safeParse("abc").success).toBe(false);
  });

  test("removes NUL and unpaired surrogates", () => {
    expect(createOptionalText(10).parse("a\0b\uD83D")).toBe("ab");
  });

  test("stores CRLF as a line feed", () => {
    expect(createOptionalText(10).parse("a\r\nb")).toBe("a\nb");
  });
});
