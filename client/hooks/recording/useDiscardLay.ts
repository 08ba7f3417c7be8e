import { useNavigation } from "@react-navigation/native";

import { useDialog } from "@/contexts/DialogContext";
import { replaceRecordingRoutes } from "@/navigation/recordingRoutes";

import { useRecorder } from "./useRecorder";

export function useDiscardLay(): () => Promise<void> {
  const navigation = useNavigation();
  const recorder = useRecorder();
  const { confirm } = useDialog();
  return async () => {
    const isConfirmed = await confirm({
      title: "Discard this trail?",
      message: "Its route and markers will be deleted. This can't be undone.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recorder.discard();
    navigation.dispatch(replaceRecordingRoutes());
  };
}
