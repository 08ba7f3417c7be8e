import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { Action } from "@/hooks/useGuardedAction";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./icons/Icon";

export interface TileAction {
  label: string;
  icon: IconName;
  onPress: Action;
}

interface ActionTileRowProps {
  actions: readonly TileAction[];
}

export function ActionTileRow({ actions }: ActionTileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }, index) => (
        <Card key={index} aria-label={label} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} color="action" />
          <AppText variant="captionStrong" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
