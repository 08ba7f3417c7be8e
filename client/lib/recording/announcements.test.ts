import { formatAnnouncement } from "./announcements";

it.each([
  [300, "three hundred metres"],
  [50, "50 metres"],
  [250, "250 metres"],
  [1200, "1200 metres"],
])("speaks %d m as %s", (distanceM, expected) => {
  expect(formatAnnouncement(distanceM, "km")).toBe(expected);
});
