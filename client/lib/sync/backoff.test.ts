import { getBackoffMs } from "./backoff";

afterEach(() => jest.restoreAllMocks());

test("the delay doubles with each attempt, up to five minutes", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  expect([1, 2, 3, 5000].map((count) => getBackoffMs(count))).toEqual([2000, 4000, 8000, 300_000]);
});

test("jitter shortens the delay by up to half", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);
  expect(getBackoffMs(3)).toBe(4000);
});
