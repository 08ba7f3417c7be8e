import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import type { Walk } from "@/lib/domain/records";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Icon } from "@/components/icons/Icon";
import { ScreenFooter } from "@/components/ScreenFooter";
import { OutcomePicker } from "./OutcomePicker";
import type { WalkEditing } from "./types";

interface OutcomeFooterProps {
  walk: Pick<Walk, "state" | "outcome">;
  editing: WalkEditing;
}

/** Keeps its layout after closing, so that a second tap on Close lands on nothing. */
export function OutcomeFooter({ walk, editing }: OutcomeFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <OutcomePicker value={walk.outcome} onChange={editing.setOutcome} />
        {walk.state === "review" ? (
          <Button
            label="Close"
            accessibilityLabel="Close walk"
            disabled={walk.outcome === null}
            onPress={editing.closeWalk}
            style={styles.closure}
          />
        ) : (
          <View style={styles.closure}>
            <Icon name="check-circle" size={18} color="success" />
            <AppText variant="captionStrong" color="success">
              Closed
            </AppText>
          </View>
        )}
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  closure: { minWidth: 76, alignItems: "center", paddingHorizontal: SPACING.md },
});
