import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { RADIUS, SPACING } from "@/constants/theme";
import { type Tone, TONE_COLORS } from "@/constants/tones";
import { useTheme } from "@/contexts/ThemeContext";
import { useNow } from "@/hooks/useNow";
import { useUnits } from "@/hooks/useUnits";
import { MS_PER_SECOND } from "@/lib/domain/time";
import { formatShortDistance } from "@/lib/format/units";
import { getGpsQuality, type GpsQuality, type GpsSignal } from "@/lib/recording/gpsQuality";

interface GpsPillProps {
  signal: GpsSignal | null;
}

const APPEARANCES: Record<GpsQuality, { label: string; tone: Tone; barCount: number }> = {
  waiting: { label: "GPS waiting", tone: "neutral", barCount: 0 },
  good: { label: "GPS good", tone: "success", barCount: 3 },
  poor: { label: "GPS poor", tone: "warning", barCount: 1 },
  lost: { label: "GPS lost", tone: "danger", barCount: 0 },
};

const BAR_HEIGHTS = [5, 8, 11];
const EMPTY_BAR_OPACITY = 0.3;

export function GpsPill({ signal }: GpsPillProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { label, tone, barCount } = APPEARANCES[getGpsQuality(signal, useNow(MS_PER_SECOND))];
  const { content, fill } = TONE_COLORS[tone];
  const accuracy = signal && barCount > 0 ? formatShortDistance(signal.accM, units) : null;
  return (
    <View
      accessible
      role="group"
      aria-label={accuracy ? `${label}, within ${accuracy}` : label}
      style={[styles.pill, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: colors[content] },
              index >= barCount && { opacity: EMPTY_BAR_OPACITY },
            ]}
          />
        ))}
      </View>
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs / 2 },
  bar: { width: 3, borderRadius: 1 },
});
