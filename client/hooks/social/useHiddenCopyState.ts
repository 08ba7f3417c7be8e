import { useSyncExternalStore } from "react";

import { useSession } from "@/contexts/SessionContext";
import { getHiddenCopyState, type HiddenCopyState } from "@/lib/social/hiddenCopies";

/** Reads during render, so that no frame shows a route before the answer is known. */
export function useHiddenCopyState(originId: string): HiddenCopyState {
  const { database } = useSession();
  return useSyncExternalStore(database.writes.subscribe, () =>
    getHiddenCopyState(database, originId),
  );
}
