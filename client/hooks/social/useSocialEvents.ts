import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useSession } from "@/contexts/SessionContext";

import { refreshSocialQueries } from "./queries";

/** Refetches what other users can change, on each event about it and after each reconnect. */
export function useSocialEvents(): void {
  const { sync } = useSession();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      sync.events.subscribe((event) => {
        if (event !== "sync") void refreshSocialQueries(queryClient);
      }),
    [sync, queryClient],
  );
}
