import * as Location from "expo-location";

import { BRAND } from "@/constants/theme";
import type { LocationAccess, LocationService } from "@/lib/services/location";

import { LOCATION_TASK_NAME } from "./locationTask";
import { toFix } from "./toFix";

// No distance filter: it would give no fixes while the dog stands at a marker.
const SAMPLING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog asks for network location, and declining it would stop GPS too.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...SAMPLING_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, whatever the type's documentation says.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Recording your walk",
    notificationBody: "Location is used until you stop the walk.",
    notificationColor: BRAND.green,
    killServiceOnDestroy: false,
  },
};

async function getAccess(): Promise<LocationAccess> {
  const [isEnabled, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  return {
    isEnabled,
    foreground: foreground.status,
    background: background.status,
    isPrecise: foreground.ios?.accuracy !== "reduced" && foreground.android?.accuracy !== "coarse",
  };
}

export const location: LocationService = {
  getAccess,

  async requestForegroundAccess() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },

  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },

  async watchPosition(onFix) {
    const subscription = await Location.watchPositionAsync(SAMPLING_OPTIONS, (position) =>
      onFix(toFix(position)),
    );
    return () => subscription.remove();
  },

  async watchHeading(onHeading) {
    // True north is negative until the phone has a position to correct magnetic north with.
    const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      onHeading(trueHeading >= 0 ? trueHeading : magHeading),
    );
    return () => subscription.remove();
  },

  startBackgroundUpdates: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_OPTIONS),

  async stopBackgroundUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
