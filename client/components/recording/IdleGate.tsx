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

/** Shows `children` unless another recording was already in progress when the screen opened. */
export function IdleGate({ title, children }: IdleGateProps): ReactElement {
  const navigation = useNavigation();
  const name = useRecorderState(getRecordingRouteName);
  const noun = useRecorderState(({ live }) =>
    live?.recording.settings.kind === "walk" ? "walk" : "trail",
  );
  const [wasRecording] = useState(name !== null);
  if (!wasRecording || !name) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="trail"
        title="One recording at a time"
        message={`Finish the ${noun} that you started before you begin another recording.`}
        action={{
          label: `Back to the ${noun}`,
          onPress: () => navigation.dispatch(replaceRecordingRoutes({ name })),
        }}
      />
    </Screen>
  );
}
