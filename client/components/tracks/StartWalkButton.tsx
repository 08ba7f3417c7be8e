import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useActiveTrackId } from "@/hooks/recording/useActiveTrackId";
import { useRecorderState } from "@/hooks/recording/useRecorder";
import { getRecordingRouteName } from "@/navigation/recordingRoutes";

interface StartWalkButtonProps {
  trackId: string;
}

/** While a walk of the track is being recorded, it leads back to that walk. */
export function StartWalkButton({ trackId }: StartWalkButtonProps): ReactElement {
  const navigation = useNavigation();
  const routeName = useRecorderState(getRecordingRouteName);
  const isActive = useActiveTrackId() === trackId;
  return isActive && routeName ? (
    <Button label="Back to the walk" icon="paw" onPress={() => navigation.navigate(routeName)} />
  ) : (
    <Button
      label="Start walk"
      icon="play"
      onPress={() => navigation.navigate("WalkSetup", { trackId })}
    />
  );
}
