import type { ComponentProps, ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useServices } from "@/contexts/ServicesContext";
import { useRecorder, useRecorderState } from "@/hooks/recording/useRecorder";
import { useNow } from "@/hooks/useNow";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { getLiveIssue, type LiveIssue } from "@/lib/recording/liveIssue";
import { getAccessProblem } from "@/lib/recording/locationAccess";

import { AccessNotice } from "./AccessNotice";
import { PauseNotice } from "./PauseNotice";

type NoticeText = ComponentProps<typeof Notice>;

const NOTICES: Record<Exclude<LiveIssue, "no_access" | "paused">, NoticeText> = {
  write_failure: {
    tone: "danger",
    icon: "hard-drive",
    title: "The recording can't be saved",
    message: "The phone's storage may be full. Free some space without closing Spoorline.",
  },
  location_error: {
    tone: "danger",
    title: "Location did not start",
    message: "Nothing is being recorded. Spoorline keeps trying.",
  },
  gps_waiting: {
    tone: "neutral",
    icon: "crosshair",
    title: "Waiting for GPS",
    message: "Stay where you are until it finds you.",
  },
  gps_lost: {
    tone: "danger",
    title: "No GPS signal",
    message: "This stretch is not recorded. Wait, or hold the phone higher.",
  },
  gps_inaccurate: {
    tone: "warning",
    title: "GPS is too weak to record",
    message: "Wait, or hold the phone higher.",
  },
  screen_on_only: {
    tone: "warning",
    icon: "sun",
    message: "Keep the screen on. Recording pauses when the phone locks.",
  },
};

/** The most urgent problem of the recording in progress, if it has one. */
export function LiveNotice(): ReactElement | null {
  const { location } = useServices();
  const recorder = useRecorder();
  const now = useNow(MS_PER_SECOND);
  const issue = useRecorderState((state) => getLiveIssue(state, now));
  const problem = useRecorderState(({ access }) => access && getAccessProblem(access));
  if (issue === null) return null;
  if (issue === "paused") return <PauseNotice />;
  if (issue !== "no_access") return <Notice {...NOTICES[issue]} />;

  async function allowLocation(): Promise<void> {
    await location.requestForegroundAccess();
    await recorder.refresh();
  }
  return problem && <AccessNotice problem={problem} isRecording onAllow={allowLocation} />;
}
