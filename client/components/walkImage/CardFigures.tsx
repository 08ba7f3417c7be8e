import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Figure } from "@/components/FigureRow";
import { Icon } from "@/components/icons/Icon";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { WalkRecords } from "@/hooks/result/useWalkRecords";
import { useUnits } from "@/hooks/useUnits";
import type { Weather } from "@/lib/domain/records";
import { formatCompassPoint } from "@/lib/format/labels";
import { formatStopwatch, getAgeFigure } from "@/lib/format/time";
import {
  formatTemperature,
  formatWindSpeed,
  getDistanceFigure,
  getShortDistanceFigure,
  NO_VALUE,
} from "@/lib/format/units";

import { CardText } from "./CardText";

interface CardFiguresProps extends Pick<WalkRecords, "walk" | "track"> {
  isScored: boolean;
}

function WeatherLine({ weather }: { weather: Weather }): ReactElement {
  const units = useUnits();
  return (
    <View style={styles.weather}>
      <Icon name="thermometer" size={12} color="textSecondary" />
      <CardText variant="caption" style={styles.reading}>
        {formatTemperature(weather.tempC, units)}
      </CardText>
      <Icon name="wind" size={12} color="textSecondary" />
      <CardText variant="caption" style={styles.reading}>
        {formatWindSpeed(weather.windMs, units)} from {formatCompassPoint(weather.windDirDeg)}
      </CardText>
      <CardText variant="caption" color="textSecondary" align="right" style={styles.credit}>
        Weather data by {weather.source}
      </CardText>
    </View>
  );
}

export function CardFigures({ walk, track, isScored }: CardFiguresProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { ageH, durationS, maxDevM } = walk.metrics;
  const figures: Figure[] = [
    { label: "Trail", ...getDistanceFigure(track.lengthM, units) },
    { label: "Age", ...getAgeFigure(ageH) },
    { label: "Time", value: formatStopwatch(durationS) },
    {
      label: "Max off",
      ...(isScored ? getShortDistanceFigure(maxDevM, units) : { value: NO_VALUE }),
    },
  ];
  return (
    <>
      <View style={[styles.figures, { borderColor: colors.border }]}>
        {figures.map(({ label, value, unit }) => (
          <View key={label}>
            <CardText variant="figure">
              {value}
              {unit && <CardText variant="captionStrong"> {unit}</CardText>}
            </CardText>
            <CardText variant="label" color="textSecondary" style={styles.label}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
      {walk.walkWeather && <WeatherLine weather={walk.walkWeather} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  label: { fontSize: 10, lineHeight: 14 },
  weather: { flexDirection: "row", alignItems: "center", gap: 3 },
  reading: { marginRight: SPACING.xs, fontSize: 9.5 },
  credit: { flex: 1, fontSize: 6.5 },
});
