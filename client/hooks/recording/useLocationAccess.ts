import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import {
  type AccessProblem,
  getAccessProblem,
  requestAccess,
} from "@/lib/recording/locationAccess";
import type { RecordingSettings } from "@/lib/recording/types";
import type { LocationAccess } from "@/lib/services/location";

interface LocationAccessState {
  /** Undefined until the phone has answered. */
  access: LocationAccess | undefined;
  problem: AccessProblem | null;
  /** Shows the system's prompts, and resolves to the problem that remains. */
  request: () => Promise<AccessProblem | null>;
}

/** Location can be turned on from the phone's quick settings, of which the app hears nothing. */
const POLL_INTERVAL_MS = 3000;

export function useLocationAccess(kind: RecordingSettings["kind"]): LocationAccessState {
  const { location, lifecycle } = useServices();
  const { data: access, refetch } = useQuery({
    queryKey: ["locationAccess"],
    queryFn: () => location.getAccess(),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  useEffect(() => lifecycle.onForegroundChange(() => void refetch()), [lifecycle, refetch]);

  async function request(): Promise<AccessProblem | null> {
    const newAccess = await requestAccess(location, kind);
    await refetch();
    return getAccessProblem(newAccess);
  }

  return { access, problem: access ? getAccessProblem(access) : null, request };
}
