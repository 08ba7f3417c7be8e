import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useServices } from "@/contexts/ServicesContext";
import type { AccessProblem } from "@/lib/recording/locationAccess";

interface AccessNoticeProps {
  problem: AccessProblem;
  /** A recording is running, so the problem is urgent and there is little room. */
  isRecording?: boolean;
  onAllow: () => Promise<unknown>;
}

export const ACCESS_TITLES: Record<AccessProblem, string> = {
  undetermined: "Spoorline needs your location",
  denied: "Location is not allowed",
  disabled: "Location is turned off",
  approximate: "Precise location is needed",
};

const EXPLANATIONS: Record<AccessProblem, string> = {
  undetermined: "It draws your route from GPS, and records only between Start and the end.",
  denied: "Spoorline draws your route from GPS. Allow location for it in the phone's settings.",
  disabled: "Spoorline draws your route from GPS. Turn location on in the phone's settings.",
  approximate:
    "An approximate position is too rough for a trail. Turn on precise location for Spoorline.",
};

export function AccessNotice({
  problem,
  isRecording = false,
  onAllow,
}: AccessNoticeProps): ReactElement {
  const { lifecycle } = useServices();
  const canAsk = problem === "undetermined";
  const setupTone = canAsk ? "accent" : "warning";
  return (
    <Notice
      tone={isRecording ? "danger" : setupTone}
      icon="map-pin"
      title={ACCESS_TITLES[problem]}
      message={isRecording ? "Nothing new is being recorded." : EXPLANATIONS[problem]}
      action={
        canAsk
          ? { label: "Allow location", onPress: onAllow }
          : { label: "Open settings", onPress: () => lifecycle.openSettings() }
      }
    />
  );
}
