import { CommonActions, type NavigationState } from "@react-navigation/native";

import type { RecorderState } from "@/lib/recording/state";

import type { AppStackParams } from "./types";

type RecordingRouteName = "LayLive" | "LaySummary" | "WalkLive" | "RecordingRecovery";

type Destination = {
  [Name in keyof AppStackParams]: { name: Name; params?: AppStackParams[Name] };
}[keyof AppStackParams];

const TRANSIENT_ROUTE_NAMES: readonly string[] = [
  "LaySetup",
  "LayLive",
  "LaySummary",
  "WalkSetup",
  "WalkLive",
  "RecordingRecovery",
] satisfies (keyof AppStackParams)[];

/** The screen that belongs to the recorder's state, or null when nothing is recording. */
export function getRecordingRouteName({
  live,
  isInterrupted,
}: RecorderState): RecordingRouteName | null {
  if (!live) return null;
  const { settings, stop } = live.recording;
  if (settings.kind === "lay" && stop) return "LaySummary";
  if (isInterrupted) return "RecordingRecovery";
  return settings.kind === "lay" ? "LayLive" : "WalkLive";
}

/** An action that removes the recording screens, so that Back never leads into them. */
export function replaceRecordingRoutes(
  destination?: Destination,
): (state: NavigationState) => CommonActions.Action {
  return (state) => {
    const keptRoutes = state.routes.filter(({ name }) => !TRANSIENT_ROUTE_NAMES.includes(name));
    const routes = destination ? [...keptRoutes, destination] : keptRoutes;
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 } as NavigationState);
  };
}
