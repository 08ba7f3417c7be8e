import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";

export interface TouchLock {
  isLocked: boolean;
  lock: () => void;
  unlock: () => void;
}

/** While locked, Android's back button does nothing. The end of the recording still navigates. */
export function useTouchLock(): TouchLock {
  const navigation = useNavigation();
  const { feedback } = useServices();
  const [isLocked, setIsLocked] = useState(false);

  usePreventRemove(isLocked, ({ data: { action } }) => {
    if (action.type === "RESET") navigation.dispatch(action);
  });

  return {
    isLocked,
    lock: () => setIsLocked(true),
    unlock: () => {
      feedback.playHaptic("success");
      setIsLocked(false);
    },
  };
}
