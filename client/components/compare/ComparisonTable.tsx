import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { ListGroup } from "@/components/ListGroup";
import { SPACING } from "@/constants/theme";
import type { ComparisonRow, ComparisonSection } from "@/lib/compare/comparison";

interface ComparisonTableProps {
  section: ComparisonSection;
}

function Row({ label, values, betterIndex }: ComparisonRow): ReactElement {
  const spokenValues = values.map((value, index) =>
    index === betterIndex ? `${value} (better)` : value,
  );
  const renderValue = (index: number): ReactElement => (
    <View style={[styles.value, index === 1 && styles.secondValue]}>
      <AppText
        variant="bodyStrong"
        color={index === betterIndex ? "success" : "text"}
        align={index === 0 ? "left" : "right"}
        style={styles.valueText}
      >
        {values[index]}
      </AppText>
      {index === betterIndex && <Icon name="check-circle" size={16} color="success" />}
    </View>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spokenValues.join(" against ")}`}
      style={styles.row}
    >
      {renderValue(0)}
      <AppText variant="caption" color="textSecondary" align="center" style={styles.label}>
        {label}
      </AppText>
      {renderValue(1)}
    </View>
  );
}

export function ComparisonTable({ section }: ComparisonTableProps): ReactElement {
  return (
    <ListGroup title={section.title}>
      {section.rows.map((row) => (
        <Row key={row.label} {...row} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  value: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  secondValue: { flexDirection: "row-reverse" },
  valueText: { flexShrink: 1 },
  label: { flex: 1 },
});
