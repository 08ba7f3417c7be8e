import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import type { ProgressWalk } from "@/lib/analysis/progress";
import { listProgressWalks } from "@/lib/storage/progressWalks";

/** The dog's closed walks in ascending time; with `maxCount`, only the newest of them. */
export function useProgressWalks(dogId: string, maxCount?: number): UseQueryResult<ProgressWalk[]> {
  return useLocalQuery(["progressWalks", dogId, maxCount], (database) =>
    listProgressWalks(database, dogId, maxCount),
  );
}
