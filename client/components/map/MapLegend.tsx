import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { SPACING } from "@/constants/theme";

import { AppText } from "@/components/AppText";
import { MAX_TEXT_SCALE } from "@/constants/textScale";
import { CasedPath } from "./CasedPath";
import { useLineStyles } from "./lineStyles";
import { MapChip } from "./MapChip";
import type { MapLineKind } from "./types";

export interface LegendItem {
  kind: MapLineKind;
  label: string;
}

interface MapLegendProps {
  items: readonly LegendItem[];
}

export function MapLegend({ items }: MapLegendProps): ReactElement {
  const lineStyles = useLineStyles();
  return (
    <MapChip style={styles.legend}>
      {items.map(({ kind, label }) => (
        <View key={kind} style={styles.item}>
          <Svg aria-hidden width={16} height={6}>
            <CasedPath
              pathData={lineStyles[kind].dash ? "M0 3H16" : "M3 3H13"}
              lineStyle={{ ...lineStyles[kind], casingColor: null }}
            />
          </Svg>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.tight}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </MapChip>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: "wrap", justifyContent: "center" },
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  label: { maxWidth: 140 },
});
