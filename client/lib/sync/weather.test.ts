import { MS_PER_DAY } from "@/lib/domain/time";

import { coarsenCoordinate, getMissingWeatherState } from "./weather";

test("missing weather is pending for 24 h and unavailable after that", () => {
  expect(getMissingWeatherState(0, MS_PER_DAY - 1)).toBe("pending");
  expect(getMissingWeatherState(0, MS_PER_DAY)).toBe("unavailable");
});

test("a coordinate is rounded to 0.01 degrees", () => {
  expect(coarsenCoordinate({ lat: 59.91673, lon: -10.75221 })).toEqual({ lat: 59.92, lon: -10.75 });
});
