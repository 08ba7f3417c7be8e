import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { PermissionStatus } from "@/lib/services/location";

interface CameraAccess {
  query: UseQueryResult<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Asks for the camera on mount, and again when the user returns from `openSettings`. */
export function useCameraAccess(): CameraAccess {
  const { camera, lifecycle } = useServices();
  const query = useQuery({
    queryKey: ["cameraAccess"],
    queryFn: () => camera.requestAccess(),
    retry: false,
    gcTime: 0,
  });
  const { refetch } = query;
  // Android's permission dialog also ends with a return to the foreground, which must not ask again.
  const hasOpenedSettings = useRef(false);

  useEffect(
    () =>
      lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground || !hasOpenedSettings.current) return;
        hasOpenedSettings.current = false;
        void refetch();
      }),
    [lifecycle, refetch],
  );

  function openSettings(): Promise<void> {
    hasOpenedSettings.current = true;
    return lifecycle.openSettings();
  }

  return { query, openSettings };
}
