import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with hairlines between them. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="label" color="textSecondary" role="heading" style={styles.caption}>
          {title}
        </AppText>
      )}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={typeof row === "object" && "key" in row ? row.key : index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
});
