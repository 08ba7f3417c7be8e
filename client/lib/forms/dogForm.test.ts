import { dogFormSchema, toDogFormInput } from "./dogForm";

function parseForm(fields) {
  return dogFormSchema.safeParse({ ...toDogFormInput(null), name: "Bella", ...fields });
}

test("only the name is required", () => {
  expect(parseForm({ breed: " " }).data).toEqual({
    name: "Bella",
    breed: null,
    birthDate: null,
    lineLengthM: null,
  });
});

test.each([
  [{ name: "  " }, "Enter the dog's name."],
  [{ name: "x".repeat(41) }, "Use 40 characters or fewer."],
  [{ birthDate: "0021-04-03" }, "Check the year."],
])("%j is refused", (fields, expectedMessage) => {
  expect(parseForm(fields).error.issues[0].message).toBe(expectedMessage);
});
