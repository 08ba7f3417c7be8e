import { type ReactElement, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/icons/Icon";
import { MapThumbnail } from "@/components/map/MapThumbnail";
import { RADIUS, SPACING } from "@/constants/theme";
import { useListContentStyle } from "@/hooks/useListContentStyle";
import type { GpxLine } from "@/lib/files/gpx/types";
import { describeLine, getLineName, sampleLineOutline } from "@/lib/files/import/lines";
import { formatCount } from "@/lib/format/labels";

interface LineListProps {
  lines: GpxLine[];
  importedLines: GpxLine[];
  onSelect: (line: GpxLine) => void;
}

interface LineCardProps {
  line: GpxLine;
  position: number;
  isImported: boolean;
  onPress: () => void;
}

function LineCard({ line, position, isImported, onPress }: LineCardProps): ReactElement {
  const outline = useMemo(() => sampleLineOutline(line), [line]);
  return (
    <Card onPress={onPress} style={styles.card}>
      <MapThumbnail trackOutline={outline} style={styles.map} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getLineName(line) ?? `Track ${position}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeLine(line)}
        </AppText>
        {isImported && <Badge label="Imported" icon="check" tone="success" />}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}

export function LineList({ lines, importedLines, onSelect }: LineListProps): ReactElement {
  const contentStyle = useListContentStyle();
  return (
    <FlatList
      data={lines}
      extraData={importedLines}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <AppText color="textSecondary">
          This file holds {formatCount(lines.length, "track")}. Choose the one to import.
        </AppText>
      }
      renderItem={({ item, index }) => (
        <LineCard
          line={item}
          position={index + 1}
          isImported={importedLines.includes(item)}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  map: { width: 72, height: 72, borderRadius: RADIUS.input },
  text: { flex: 1, gap: SPACING.xs },
});
