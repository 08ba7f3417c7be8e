import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import { getRecordingRouteName, replaceRecordingRoutes } from "@/navigation/recordingRoutes";

interface IdleGateProps {
  title: string;
  children: ReactElement;
}

const TEXTS = {
  lay: {
    message: "The trail that you are laying isn't saved yet. Save or discard it first.",
    actionLabel: "Back to the new trail",
  },
  walk: {
    message: "A walk is still being recorded. Stop it first.",
    actionLabel: "Back to the walk",
  },
};

/** Shows `children` unless another recording was already in progress when the screen opened. */
export function IdleGate({ title, children }: IdleGateProps): ReactElement {
  const navigation = useNavigation();
  const name = useRecorderState(getRecordingRouteName);
  const kind = useRecorderState(({ live }) => live?.recording.settings.kind ?? "lay");
  const [wasRecording] = useState(name !== null);
  if (!wasRecording || !name) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="trail"
        title="One recording at a time"
        message={TEXTS[kind].message}
        action={{
          label: TEXTS[kind].actionLabel,
          onPress: () => navigation.dispatch(replaceRecordingRoutes({ name })),
        }}
      />
    </Screen>
  );
}
