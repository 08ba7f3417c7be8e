import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/icons/Icon";
import { ProgressBar } from "@/components/ProgressBar";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { SPACING } from "@/constants/theme";
import { useUnits } from "@/hooks/useUnits";
import type { Units } from "@/lib/domain/records";
import { formatCount } from "@/lib/format/labels";
import { formatShortDistance, getShortDistanceFigure } from "@/lib/format/units";
import type { ChecklistItem } from "@/lib/templates/checklist";

interface ChecklistProps {
  items: readonly ChecklistItem[];
}

function describeItem({ target, actual, expected }: ChecklistItem, units: Units): string {
  if (target === "lengthM")
    return `${getShortDistanceFigure(actual, units).value}/${formatShortDistance(expected, units)}`;
  return `${actual}/${formatCount(expected, target === "cornerCount" ? "corner" : "bed")}`;
}

const TARGET_LABELS = { lengthM: "Length", cornerCount: "Corners", woundBedCount: "Wound beds" };

/** Progress towards a template's targets, in one row. */
export function Checklist({ items }: ChecklistProps): ReactElement {
  const units = useUnits();
  return (
    <View role="group" aria-label="Checklist" style={styles.row}>
      {items.map((item) => {
        const color = item.isMet ? "success" : "action";
        return (
          <View key={item.target} style={styles.item}>
            <View style={styles.caption}>
              {item.isMet && <Icon name="check" size={14} color={color} />}
              <AppText
                variant="captionStrong"
                color={item.isMet ? color : "text"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
              >
                {describeItem(item, units)}
              </AppText>
            </View>
            <ProgressBar
              label={TARGET_LABELS[item.target]}
              fraction={item.actual / item.expected}
              color={color}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  item: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  caption: { flexDirection: "row", alignItems: "center", gap: 2 },
});
