import { cleanCode, emailFormSchema } from "./forms";

test("case and stray spaces in an address do not matter", () => {
  expect(emailFormSchema.parse({ email: " Kari@Example.COM\n" }).email).toBe("kari@example.com");
});

test.each(["", "kari", "kari@example", "kari hansen@example.com", "a@b@example.com"])(
  "%j is not an address",
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

test.each(["123456", " 123 456 ", "123-456", "Your code is 123456."])(
  "%j is the code 123456",
  (text) => {
    expect(cleanCode(text)).toBe("123456");
  },
);
