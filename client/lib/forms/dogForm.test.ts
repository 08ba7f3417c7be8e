import { createDogFormSchema, toDogFormInput } from "./dogForm";

function parseForm(fields, units = "km") {
  const input = { ...toDogFormInput(null, units), name: "Bella", ...fields };
  return createDogFormSchema(units).safeParse(input);
}

test("blank optional fields become null", () => {
  expect(parseForm({ breed: " " }).data).toMatchObject({ breed: null, lineLengthM: null });
});

test("a line length typed in yards is stored in metres", () => {
  expect(parseForm({ lineLengthM: "10" }, "mi").data.lineLengthM).toBeCloseTo(9.144);
});

test.each([
  [{ name: "  " }, "Enter the dog's name."],
  [{ lineLengthM: "21" }, "Enter 0 to 20 m."],
  [{ birthDate: "0021-04-03" }, "Check the year."],
])("%j is refused", (fields, expectedMessage) => {
  expect(parseForm(fields).error.issues[0].message).toBe(expectedMessage);
});
