import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useSession } from "@/contexts/SessionContext";
import { useNow } from "@/hooks/useNow";
import type { Coordinate, EpochMs } from "@/lib/domain/geometry";
import type { Weather } from "@/lib/domain/records";
import { MS_PER_MINUTE } from "@/lib/domain/time";
import {
  coarsenCoordinate,
  fetchWeather,
  getMissingWeatherState,
  type MissingWeatherState,
} from "@/lib/sync/weather";

/** The weather for a trail that is not saved yet. If this fails, the server adds it after the save. */
export function useWeatherPreview(
  coordinate: Coordinate | null,
  t: EpochMs,
): UseQueryResult<Weather> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["weather", coordinate && coarsenCoordinate(coordinate), t],
    queryFn: coordinate ? () => fetchWeather(api, coordinate, t) : skipToken,
    staleTime: Infinity,
    retry: 1,
  });
}

export function useMissingWeatherState(createdAt: EpochMs): MissingWeatherState {
  return getMissingWeatherState(createdAt, useNow(MS_PER_MINUTE));
}
