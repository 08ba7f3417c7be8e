import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { useServices } from "@/contexts/ServicesContext";
import { useLocationAccess } from "@/hooks/recording/useLocationAccess";
import { useSignalPreview } from "@/hooks/recording/useSignalPreview";
import { UserFacingError } from "@/lib/errors";
import type { RecordingSettings } from "@/lib/recording/types";

import { ACCESS_TITLES, AccessNotice } from "./AccessNotice";
import { GpsPill } from "./GpsPill";

interface SetupScreenProps {
  kind: RecordingSettings["kind"];
  title: string;
  startLabel: string;
  /** `requireAccess` shows the system's prompts, and rejects if location cannot be used. */
  onStart: (requireAccess: () => Promise<void>) => Promise<void>;
  children: ReactNode;
}

function PreviewPill(): ReactElement {
  return <GpsPill signal={useSignalPreview()} />;
}

/** What Lay setup and Walk setup share: GPS quality, location access and Start. */
export function SetupScreen({
  kind,
  title,
  startLabel,
  onStart,
  children,
}: SetupScreenProps): ReactElement {
  const { lifecycle } = useServices();
  const { access, problem, request } = useLocationAccess(kind);
  const isUsable = access !== undefined && problem === null;
  const backgroundAccess = isUsable && kind === "walk" ? access.background : null;

  async function requireAccess(): Promise<void> {
    const remainingProblem = await request();
    if (remainingProblem) throw new UserFacingError(`${ACCESS_TITLES[remainingProblem]}.`);
  }

  return (
    <Screen
      title={title}
      headerRight={isUsable && <PreviewPill />}
      footer={
        <Button
          label={startLabel}
          icon="play"
          size="large"
          onPress={() => onStart(requireAccess)}
        />
      }
    >
      {problem && <AccessNotice problem={problem} onAllow={request} />}
      {backgroundAccess === "undetermined" && (
        <Notice
          icon="smartphone"
          title="Record from your pocket"
          message="Choose “always” when the phone asks, and the walk records with the screen off. Location stops when the walk ends."
        />
      )}
      {backgroundAccess === "denied" && (
        <Notice
          tone="warning"
          icon="sun"
          title="The screen must stay on"
          message="Without “always” location, recording pauses when the phone locks."
          action={{ label: "Open settings", onPress: () => lifecycle.openSettings() }}
        />
      )}
      {children}
    </Screen>
  );
}
