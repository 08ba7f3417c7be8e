import type { ReactElement } from "react";

import { useUnits } from "@/hooks/useUnits";
import type { AgeingWeather } from "@/lib/domain/records";
import { formatAge } from "@/lib/format/time";
import { formatPrecipitation, formatTemperature } from "@/lib/format/units";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FigureRow } from "@/components/FigureRow";
import { WeatherCard } from "@/components/WeatherCard";
import { WeatherCredit } from "@/components/WeatherCredit";

interface AgeingWeatherCardProps {
  weather: AgeingWeather | null;
  ageH: number;
  /** Whether missing weather may still arrive. */
  isPending: boolean;
}

export function AgeingWeatherCard({
  weather,
  ageH,
  isPending,
}: AgeingWeatherCardProps): ReactElement {
  const units = useUnits();
  const title = `While it aged, ${formatAge(ageH)}`;
  if (!weather) return <WeatherCard title={title} weather={null} isPending={isPending} />;
  return (
    <Card role="group" aria-label={title}>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      <FigureRow
        valueVariant="bodyStrong"
        figures={[
          { label: "Rain", value: formatPrecipitation(weather.precipMm, units) },
          { label: "Low", value: formatTemperature(weather.minTempC, units) },
          { label: "High", value: formatTemperature(weather.maxTempC, units) },
        ]}
      />
      <WeatherCredit source={weather.source} />
    </Card>
  );
}
