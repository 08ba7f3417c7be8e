import { createCodeFormSchema } from "./codeForm";

const schema = createCodeFormSchema("track");

describe("createCodeFormSchema", () => {
  it("outputs a typed code in normalized form", () => {
    expect(schema.parse({ code: " k7m2-9xqp " })).toEqual({ code: "K7M29XQP" });
  });

  it("outputs the code of a pasted link", () => {
    expect(schema.parse({ code: "spoorline://track/K7M29XQP" })).toEqual({ code: "K7M29XQP" });
  });

  it.each([
    ["  ", "Type the 8-character code."],
    ["K7M2", "this one has 4"],
    ["K7M2-9XQO", "never contain “O”"],
    ["K7M2-9XQ🐕", "never contain “🐕”"],
    ["spoorline://friend/K7M29XQP", "for adding a friend"],
    ["https://example.com", "no Spoorline code"],
  ])("names the cause when it refuses %j", (code, expectedMessage) => {
    expect(schema.safeParse({ code }).error?.issues[0].message).toContain(expectedMessage);
  });
});
