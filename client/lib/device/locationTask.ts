import type { LocationObject } from "expo-location";
import type { TaskManagerTaskBody } from "expo-task-manager";

import { getRecorder } from "@/lib/recording/recorder";
import type { Services } from "@/lib/services";

import { toFix } from "./toFix";

export const LOCATION_TASK_NAME = "walk-location";

/** iOS may pass an error and no data. */
type LocationEvent = Pick<
  TaskManagerTaskBody<{ locations?: LocationObject[] } | null>,
  "data" | "error"
>;

/** The returned task resolves once the fixes are on disk; the system may then suspend the app. */
export function createLocationTask(services: Services): (event: LocationEvent) => Promise<void> {
  return async ({ data, error }) => {
    if (error) console.warn(`Location task received error ${error.code}: ${error.message}`);
    await getRecorder(services).handleFixes((data?.locations ?? []).map(toFix));
  };
}
