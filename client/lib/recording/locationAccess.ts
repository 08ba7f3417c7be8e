import type { LocationAccess, LocationService } from "@/lib/services/location";

import type { RecordingSettings } from "./types";

/** A reason why no usable fix can arrive. */
export type AccessProblem = "undetermined" | "denied" | "disabled" | "approximate";

export function getAccessProblem(access: LocationAccess): AccessProblem | null {
  if (!access.isEnabled) return "disabled";
  if (access.foreground !== "granted") return access.foreground;
  return access.isPrecise ? null : "approximate";
}

/** Shows the system's prompts that a recording of `kind` needs and that are still unanswered. */
export async function requestAccess(
  location: LocationService,
  kind: RecordingSettings["kind"],
): Promise<LocationAccess> {
  const access = await location.requestForegroundAccess();
  const needsBackground = kind === "walk" && access.background === "undetermined";
  if (getAccessProblem(access) || !needsBackground) return access;
  return location.requestBackgroundAccess();
}
