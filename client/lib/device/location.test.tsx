import * as Location from "expo-location";

import { location } from "./location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

test.each([
  [{ ios: { accuracy: "full" } }, true],
  [{ ios: { accuracy: "reduced" } }, false],
  [{ android: { accuracy: "fine" } }, true],
  [{ android: { accuracy: "coarse" } }, false],
])("a permission with %j has isPrecise %s", async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...details });
  expect(await location.getAccess()).toMatchObject({ foreground: "granted", isPrecise });
});

test("background updates go on while the handler stands still", async () => {
  await location.startBackgroundUpdates();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
  );
});

test("stopping updates that are not running does nothing", async () => {
  await location.stopBackgroundUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
