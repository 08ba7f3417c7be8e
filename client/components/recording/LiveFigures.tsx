import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Figure } from "@/components/FigureRow";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useUnits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatStopwatch } from "@/lib/format/time";
import { getDistanceFigure } from "@/lib/format/units";
import type { LiveRecording } from "@/lib/recording/state";

interface LiveFiguresProps {
  live: LiveRecording;
  figure: Figure;
}

/** Under a second, so that the stopwatch never seems to skip one. */
const STOPWATCH_INTERVAL_MS = 500;

function LiveFigure({ figure, isLarge }: { figure: Figure; isLarge?: boolean }): ReactElement {
  const { label, value, unit } = figure;
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}:`, value, unit].filter(Boolean).join(" ")}
      style={isLarge && styles.largeFigure}
    >
      <AppText
        variant={isLarge ? "live" : "figure"}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {value}
        {unit && (
          <AppText variant={isLarge ? "heading" : "captionStrong"} allowFontScaling={false}>
            {` ${unit}`}
          </AppText>
        )}
      </AppText>
      <AppText
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The figures are large already, and keep their size so that the map stays in view. */
export function LiveFigures({ live, figure }: LiveFiguresProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { start, stop } = live.recording;
  const now = useNow(STOPWATCH_INTERVAL_MS);
  const time = formatStopwatch(((stop?.t ?? now) - start) / MS_PER_SECOND);
  return (
    <View style={styles.row}>
      <LiveFigure
        isLarge
        figure={{ label: "Distance", ...getDistanceFigure(live.distanceM, units) }}
      />
      <View style={[styles.column, { borderColor: colors.border }]}>
        <LiveFigure figure={{ label: "Time", value: time }} />
        <LiveFigure figure={figure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: SPACING.xs },
  largeFigure: { flex: 1 },
  column: { minWidth: 112, gap: 6, paddingLeft: SPACING.md, borderLeftWidth: 1 },
  // Closes the line spacing, so that a label sits nearer to its own value than to the next.
  label: { marginTop: -3 },
});
