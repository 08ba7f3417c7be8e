import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { ListRow, type ListRowProps } from "./ListRow";

interface SplitRowProps extends Omit<ListRowProps, "trailing"> {
  /** A control of its own. Screen readers cannot reach one that is nested in a pressable row. */
  control: ReactNode;
}

export function SplitRow({ control, ...row }: SplitRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow {...row} trailing={null} />
      </View>
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.md },
  main: { flex: 1, marginRight: -SPACING.sm },
});
