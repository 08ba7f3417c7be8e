import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { getRecordingRouteName, replaceRecordingRoutes } from "@/navigation/recordingRoutes";

import { useRecorder } from "./useRecorder";

/**
 * Opens the screen that follows from the recorder's state, at start-up and after each change:
 * recovery, the live screen, the lay summary or a walk's result. Call it once, in the Home route.
 */
export function useRecordingNavigation(): void {
  const navigation = useNavigation();
  const { lifecycle } = useServices();
  const recorder = useRecorder();

  useEffect(() => {
    let isReady = false;
    let isMounted = true;
    let currentName: string | null = null;

    function followState(): void {
      if (!isReady || !isMounted) return;
      const state = recorder.store.getState();
      const name = getRecordingRouteName(state);
      if (name && name !== currentName) navigation.dispatch(replaceRecordingRoutes({ name }));
      currentName = name;

      const walkId = state.unseenWalkId;
      if (walkId === null || !lifecycle.isForeground()) return;
      void recorder.markWalkSeen();
      navigation.dispatch(replaceRecordingRoutes({ name: "WalkResult", params: { walkId } }));
    }

    const unsubscribes = [
      recorder.store.subscribe(followState),
      lifecycle.onForegroundChange(followState),
    ];
    void recorder.open().then(() => {
      isReady = true;
      followState();
    });
    return () => {
      isMounted = false;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation, lifecycle, recorder]);
}
