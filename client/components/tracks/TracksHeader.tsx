import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { addMonths } from "date-fns/addMonths";
import { startOfMonth } from "date-fns/startOfMonth";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FigureRow } from "@/components/FigureRow";
import { BrandMark } from "@/components/icons/BrandMark";
import { BRAND, RADIUS, SPACING } from "@/constants/theme";
import { FixedTheme } from "@/contexts/ThemeContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useUnits } from "@/hooks/useUnits";
import type { EpochMs, TimeRange } from "@/lib/domain/geometry";
import { formatMonth } from "@/lib/format/time";
import { formatDistance, formatNumber, getPercentFigure } from "@/lib/format/units";
import { getPeriodTotals } from "@/lib/storage/periodTotals";

import { ContourLines } from "@/components/icons/ContourLines";

interface TracksHeaderProps {
  now: EpochMs;
  /** A new account has no figures worth the space. */
  hasFigures: boolean;
  onImport: () => void;
}

function getMonthRange(t: EpochMs): TimeRange {
  const start = startOfMonth(t);
  return { start: start.getTime(), end: addMonths(start, 1).getTime() };
}

function MonthFigures({ now }: Pick<TracksHeaderProps, "now">): ReactElement {
  const units = useUnits();
  const month = getMonthRange(now);
  const { data: totals } = useLocalQuery(["periodTotals", month], (database) =>
    getPeriodTotals(database, month),
  );

  return (
    <View style={styles.month}>
      <AppText variant="smallStrong" color="action">
        {formatMonth(now)}
        {totals?.distanceM ? ` · ${formatDistance(totals.distanceM, units)} tracked` : ""}
      </AppText>
      <FigureRow
        valueVariant="title"
        figures={[
          { label: "Walks", value: formatNumber(totals?.walkCount ?? 0) },
          { label: "Found", value: formatNumber(totals?.foundCount ?? 0) },
          { label: "Mean held", ...getPercentFigure(totals?.meanHeldPct ?? null) },
        ]}
      />
    </View>
  );
}

export function TracksHeader({ now, hasFigures, onImport }: TracksHeaderProps): ReactElement {
  return (
    <FixedTheme scheme="dark">
      <View style={styles.header}>
        <ContourLines />
        <View style={styles.titleRow}>
          <BrandMark size={30} />
          <AppText variant="title" role="heading" allowFontScaling={false} style={styles.title}>
            Spoorline
          </AppText>
          <Button
            label="Import"
            icon="download"
            variant="outline"
            size="small"
            onPress={onImport}
          />
        </View>
        {hasFigures && <MonthFigures now={now} />}
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.lg,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: BRAND.green,
    overflow: "hidden",
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  month: { gap: SPACING.xs },
});
