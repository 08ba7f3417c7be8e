import { useRef, useState } from "react";

import { useToast } from "@/contexts/ToastContext";

export type Action = () => unknown;

interface GuardedAction {
  runAction: () => Promise<void>;
  isPending: boolean;
}

/** Ignores calls while `action`'s promise is pending, and shows its failure as a toast. */
export function useGuardedAction(action: Action | undefined): GuardedAction {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunning = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setIsPending(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
