import { type ApiClient, readData } from "@/lib/api/client";
import type { Coordinate, EpochMs } from "@/lib/domain/geometry";
import type { Weather } from "@/lib/domain/records";
import { MS_PER_DAY } from "@/lib/domain/time";

export type MissingWeatherState = "pending" | "unavailable";

/** About a kilometre: enough for a weather model, and too coarse to give a trail away. */
const STEPS_PER_DEGREE = 100;

/** What to show in place of the weather of a record that was saved at `createdAt`. */
export function getMissingWeatherState(createdAt: EpochMs, now: EpochMs): MissingWeatherState {
  return now - createdAt < MS_PER_DAY ? "pending" : "unavailable";
}

export function coarsenCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lon: Math.round(lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  };
}

export function fetchWeather(api: ApiClient, coordinate: Coordinate, t: EpochMs): Promise<Weather> {
  const query = { ...coarsenCoordinate(coordinate), t: Math.round(t) };
  return readData(api.GET("/weather", { params: { query } }));
}
