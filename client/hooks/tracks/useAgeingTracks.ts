import type { UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { listAgeingTracks, type TrackListItem } from "@/lib/storage/trackLists";
import { getAgeingCutoff } from "@/lib/tracks/ageing";

/** Recently laid tracks that no dog has walked, newest first. */
export function useAgeingTracks(): UseQueryResult<TrackListItem[]> {
  const { clock } = useServices();
  return useLocalQuery(["ageingTracks"], (database) =>
    listAgeingTracks(database, getAgeingCutoff(clock.now())),
  );
}
