import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { useDialog } from "@/contexts/DialogContext";

export function useConfirmDiscard(): () => Promise<boolean> {
  const { confirm } = useDialog();
  return () =>
    confirm({
      title: "Discard your changes?",
      message: "What you typed here has not been saved.",
      confirmLabel: "Discard changes",
      cancelLabel: "Keep editing",
      isDestructive: true,
    });
}

/**
 * Asks before the screen closes while `isDirty`, by button, swipe or Android's back.
 * Returns a function to call after a save, which lets the next navigation through.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
