import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import type { Units, Weather } from "@/lib/domain/records";
import { formatCompassPoint } from "@/lib/format/labels";
import {
  formatPercent,
  formatPrecipitation,
  formatTemperature,
  formatWindSpeed,
} from "@/lib/format/units";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./icons/Icon";
import { WeatherCredit } from "./WeatherCredit";

interface WeatherCardProps {
  title: string;
  weather: Weather | null;
  /** Whether missing weather may still arrive. */
  isPending: boolean;
}

interface Reading {
  icon: IconName;
  value: string;
  label: string;
}

function listReadings(weather: Weather, units: Units): Reading[] {
  return [
    { icon: "thermometer", value: formatTemperature(weather.tempC, units), label: "Temperature" },
    {
      icon: "wind",
      value: formatWindSpeed(weather.windMs, units),
      label: `From ${formatCompassPoint(weather.windDirDeg)}`,
    },
    {
      icon: "cloud-rain",
      value: formatPrecipitation(weather.precipMm, units),
      label: "Rain that hour",
    },
    { icon: "droplet", value: formatPercent(weather.humidityPct), label: "Humidity" },
  ];
}

export function WeatherCard({ title, weather, isPending }: WeatherCardProps): ReactElement {
  const units = useUnits();
  return (
    <Card role="group" aria-label={title}>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      {weather ? (
        <>
          <View style={styles.readings}>
            {listReadings(weather, units).map(({ icon, value, label }) => (
              <View key={icon} accessible style={[styles.row, styles.reading]}>
                <Icon name={icon} color="action" />
                <View style={styles.text}>
                  <AppText variant="bodyStrong">{value}</AppText>
                  <AppText variant="caption" color="textSecondary">
                    {label}
                  </AppText>
                </View>
              </View>
            ))}
          </View>
          <WeatherCredit source={weather.source} />
        </>
      ) : (
        <View style={styles.row}>
          <Icon name={isPending ? "cloud" : "cloud-off"} color="textSecondary" />
          <AppText variant="small" color="textSecondary" style={styles.text}>
            {isPending ? "Waiting for the weather. It is added by itself." : "Weather unavailable"}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readings: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  reading: { width: "50%" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
