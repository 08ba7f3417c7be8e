import type { ReactElement } from "react";

import { useMissingWeatherState } from "@/hooks/data/useWeather";
import { hasUsableFixes } from "@/lib/result/recordingFaults";

import { WeatherCard } from "@/components/WeatherCard";
import { AgeingWeatherCard } from "./AgeingWeatherCard";
import { LegList } from "./LegList";
import type { ResultProps } from "./types";

export function ConditionsSegment(props: ResultProps): ReactElement {
  const { track, walk, analysis } = props;
  const isLayPending = useMissingWeatherState(track.createdAt) === "pending";
  const isWalkPending = useMissingWeatherState(walk.createdAt) === "pending";
  return (
    <>
      <WeatherCard title="When walked" weather={walk.walkWeather} isPending={isWalkPending} />
      {hasUsableFixes(analysis) && <LegList {...props} />}
      <AgeingWeatherCard
        weather={walk.ageingWeather}
        ageH={walk.metrics.ageH}
        isPending={isWalkPending}
      />
      <WeatherCard
        title={walk.relaidAt === null ? "When laid" : "When first laid"}
        weather={track.layWeather}
        isPending={isLayPending}
      />
    </>
  );
}
