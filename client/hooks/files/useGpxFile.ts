import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { FileError } from "@/lib/files/errors";
import { readGpx } from "@/lib/files/gpx/readGpx";
import type { GpxDocument } from "@/lib/files/gpx/types";
import { assertHasLines } from "@/lib/files/import/lines";

interface GpxFile {
  query: UseQueryResult<GpxDocument>;
  progressFraction: number;
}

function rejectUnopenableFile(cause: unknown): never {
  throw new FileError("The file couldn't be opened. Save it to your phone and choose it again.", {
    cause,
  });
}

/** Reads the GPX file at `uri`. Unmounting cancels the read and frees the result. */
export function useGpxFile(uri: string): GpxFile {
  const { files } = useServices();
  const [progressFraction, setProgressFraction] = useState(0);
  const query = useQuery({
    queryKey: ["gpxFile", uri],
    queryFn: async ({ signal }) => {
      const file = await files.openFile(uri).catch(rejectUnopenableFile);
      const gpx = await readGpx(file, { signal, onProgress: setProgressFraction });
      assertHasLines(gpx);
      return gpx;
    },
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, progressFraction };
}
